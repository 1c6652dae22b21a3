from django.urls import path

from content import views

urlpatterns = [
    path("content/courses", views.CourseListView.as_view()),
    path("missions/<slug:id>", views.MissionView.as_view()),
    path("lessons/<slug:id>", views.LessonView.as_view()),
    path("roleplays/<slug:id>", views.RoleplayView.as_view()),
    path("concepts", views.ConceptListView.as_view()),
    path("tips", views.TipListView.as_view()),
    path("badges", views.BadgeListView.as_view()),
]
