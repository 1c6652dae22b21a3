from django.urls import path

from speech import views

urlpatterns = [
    path("recordings", views.RecordingListView.as_view()),
    path("recordings/<uuid:audio_key>", views.RecordingView.as_view()),
    path("attempts", views.AttemptListView.as_view()),
    path("sounds", views.WeakPhonemeListView.as_view()),
    path("sounds/<str:phoneme>/drill", views.DrillView.as_view()),
]
