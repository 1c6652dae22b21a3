from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/email/request", views.EmailRequestView.as_view()),
    path("auth/email/verify", views.EmailVerifyView.as_view()),
    path("auth/apple", views.AppleSignInView.as_view()),
    path("auth/google", views.GoogleSignInView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
]
