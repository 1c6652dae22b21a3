from django.urls import path

from progress import views

urlpatterns = [
    path("sync", views.SyncView.as_view()),
    path("state", views.StateView.as_view()),
    path("profile", views.ProfileView.as_view()),
    path("lessons/<slug:lesson_id>/start", views.LessonStartView.as_view()),
]
