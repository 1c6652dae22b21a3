from django.urls import path

from billing import views

urlpatterns = [
    path("entitlement/verify", views.VerifyReceiptView.as_view()),
    path("notifications/app-store", views.AppStoreNotificationView.as_view()),
    path("notifications/google-play", views.GooglePlayNotificationView.as_view()),
]
