import pytest

from accounts.models import User
from accounts.tests.factories import create_user
from config.compiled_query import CompiledQuery, build_parameter

pytestmark = pytest.mark.django_db

USERS_BY_EMAIL = User.objects.filter(email=build_parameter("email"))


def test_each_call_binds_its_own_arguments():
    first_user, second_user = create_user(), create_user()
    query = CompiledQuery(USERS_BY_EMAIL.values_list("id"))

    assert query.fetch_rows(email=first_user.email) == [(first_user.id,)]
    assert query.fetch_rows(email=second_user.email) == [(second_user.id,)]


def test_constant_filters_apply_beside_parameters(user):
    query = CompiledQuery(USERS_BY_EMAIL.exclude(id=user.id).values_list("id"))

    assert query.fetch_rows(email=user.email) == []


def test_argument_with_quotes_is_compared_as_a_value():
    user = create_user("o'brien%s@example.com")

    assert CompiledQuery(USERS_BY_EMAIL).fetch_instance(email=user.email) == user


def test_missing_instance_is_none():
    assert CompiledQuery(USERS_BY_EMAIL).fetch_instance(email="nobody@example.com") is None
