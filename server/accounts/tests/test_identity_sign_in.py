import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from accounts.models import User
from accounts.tests.factories import create_client, create_user, get_error_code, run_in_parallel
from accounts.tests.fake_identity_provider import KEY_ID, REFUSED_AUTHORIZATION_CODE
from accounts.tests.identities import build_sign_in_body, sign_in

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("identity_provider")]

for_each_provider = pytest.mark.parametrize("provider", ["apple", "google"])


@for_each_provider
def test_valid_token_gives_working_session(provider):
    session = sign_in(provider).json()

    assert session["user"]["email"] == "learner@gmail.com"
    assert create_client(token=session["token"]).get("/state").status_code == 200


@for_each_provider
def test_same_subject_returns_to_its_account_after_an_address_change(provider):
    first_user = sign_in(provider).json()["user"]

    assert sign_in(provider, email="new@gmail.com").json()["user"] == first_user


@for_each_provider
@pytest.mark.parametrize(
    "claims", [{"aud": "another-app"}, {"iss": "https://example.com"}, {"exp": 1}], ids=str
)
def test_wrong_claim_is_refused(provider, claims):
    assert get_error_code(sign_in(provider, **claims)) == "invalid_identity_token"


@for_each_provider
def test_token_signed_by_another_key_is_refused(provider):
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    assert get_error_code(sign_in(provider, key=key)) == "invalid_identity_token"


@for_each_provider
@pytest.mark.parametrize(
    "token",
    [
        "not-a-jwt",
        jwt.encode({}, "k" * 32, "HS256", {"kid": KEY_ID}),
        jwt.encode({}, None, "none", {"kid": KEY_ID}),
    ],
    ids=["malformed", "HS256", "unsigned"],
)
def test_token_without_rsa_signature_is_refused(provider, token):
    body = build_sign_in_body(provider) | {"identityToken": token, "idToken": token}

    assert get_error_code(sign_in(provider, body)) == "invalid_identity_token"


@for_each_provider
def test_wrong_nonce_is_refused(provider):
    body = build_sign_in_body(provider) | {"nonce": "another"}

    assert get_error_code(sign_in(provider, body)) == "invalid_identity_token"


@for_each_provider
def test_replayed_token_is_refused(provider):
    body = build_sign_in_body(provider)
    sign_in(provider, body)

    assert get_error_code(sign_in(provider, body)) == "invalid_identity_token"


@for_each_provider
def test_provider_outage_answers_503(provider, identity_provider):
    identity_provider.is_available = False

    response = sign_in(provider)

    assert (response.status_code, get_error_code(response)) == (503, "provider_unavailable")


def test_refused_apple_authorization_code_creates_no_account():
    body = build_sign_in_body("apple") | {"authorizationCode": REFUSED_AUTHORIZATION_CODE}

    assert get_error_code(sign_in("apple", body)) == "invalid_identity_token"
    assert not User.objects.exists()


@pytest.mark.parametrize(
    ("provider", "claims", "is_linked"),
    [
        ("apple", {"email": "ana@example.com"}, True),
        ("apple", {"email": "ana@example.com", "email_verified": "false"}, False),
        ("google", {"email": "Ana@gmail.com"}, True),
        ("google", {"email": "ana@example.com", "hd": "example.com"}, True),
        ("google", {"email": "ana@example.com"}, False),
        ("google", {"email": "ana@gmail.com", "email_verified": False}, False),
    ],
)
def test_account_is_linked_only_by_an_address_that_the_provider_vouches_for(
    provider, claims, is_linked
):
    user = create_user(claims["email"].lower())

    assert (sign_in(provider, **claims).json()["user"]["id"] == str(user.id)) == is_linked


def test_untrusted_address_is_not_reserved_by_the_new_account():
    sign_in("google", email="ana@example.com")

    assert User.objects.get().email is None


@pytest.mark.django_db(transaction=True)
def test_parallel_first_sign_ins_create_one_account():
    bodies = [build_sign_in_body("google", email="ana@example.com") for _ in range(4)]

    statuses = run_in_parallel(lambda body: sign_in("google", body).status_code, bodies)

    assert statuses == [200] * 4
    assert User.objects.count() == 1
