from django.urls import path

from library import views

urlpatterns = [
    path("reads", views.ReadListView.as_view()),
    path("reads/<slug:id>", views.ReadView.as_view()),
    path("templates", views.TemplateListView.as_view()),
    path("templates/<slug:id>", views.TemplateView.as_view()),
]
