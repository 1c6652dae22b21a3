import base64
import json

import pytest
import requests
from rest_framework.test import APIClient

from accounts.tests.factories import create_client, create_user, get_error_code
from accounts.tests.fake_identity_provider import sign_identity_token
from billing.tests.factories import is_pro


def verify(client, token="token-1"):
    return client.post("/entitlement/verify", {"platform": "android", "receipt": token})


def notify(kind="subscriptionNotification", **claims):
    defaults = {"aud": "deskspeak-notifications", "email": "push@example.com"}
    data = base64.b64encode(json.dumps({kind: {"purchaseToken": "token-1"}}).encode()).decode()
    return APIClient().post(
        "/notifications/google-play",
        {"message": {"data": data}},
        format="json",
        HTTP_AUTHORIZATION=f"Bearer {sign_identity_token('google', **defaults | claims)}",
    )


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_paid_subscription_grants_pro(api_client, google_play, state):
    google_play.set_subscription("token-1", state, remaining_days=10)

    assert verify(api_client).json()["pro"]


@pytest.mark.parametrize(
    ("state", "remaining_days"),
    [("CANCELED", -1), ("EXPIRED", -1), ("ON_HOLD", 10), ("PAUSED", 10), ("PENDING", 10)],
)
def test_unpaid_subscription_grants_nothing(api_client, google_play, state, remaining_days):
    google_play.set_subscription("token-1", state, remaining_days=remaining_days)

    assert get_error_code(verify(api_client)) == "invalid_receipt"
    assert not is_pro(api_client)


def test_unknown_token_is_refused(api_client, google_play):
    google_play.set_reply("token-1", status=400)

    assert get_error_code(verify(api_client)) == "invalid_receipt"


def test_token_stays_one_path_segment(api_client, google_play):
    google_play.set_reply("a%2Fb%3Fc", status=400)

    assert get_error_code(verify(api_client, "a/b?c")) == "invalid_receipt"


@pytest.mark.parametrize(("state", "expected_count"), [("PENDING", 1), ("ACKNOWLEDGED", 0)])
def test_purchase_is_acknowledged_once(api_client, google_play, state, expected_count):
    google_play.set_subscription("token-1", acknowledgementState=f"ACKNOWLEDGEMENT_STATE_{state}")

    verify(api_client)

    assert google_play.acknowledgement.call_count == expected_count


def test_purchase_for_another_account_is_refused(api_client, google_play):
    account_ids = {"obfuscatedExternalAccountId": str(create_user().id)}
    google_play.set_subscription("token-1", externalAccountIdentifiers=account_ids)

    assert get_error_code(verify(api_client)) == "receipt_in_use"


def test_new_purchase_invalidates_its_linked_token(api_client, google_play):
    previous_holder = create_client(create_user())
    google_play.set_subscription("token-1")
    google_play.set_subscription("token-2", linkedPurchaseToken="token-1")
    verify(previous_holder)

    verify(api_client, "token-2")

    assert get_error_code(verify(previous_holder)) == "invalid_receipt"
    assert (is_pro(previous_holder), is_pro(api_client)) == (False, True)


@pytest.mark.parametrize("reply", [{"status": 500}, {"status": 403}, {"body": requests.Timeout()}])
def test_outage_answers_503_and_keeps_pro(api_client, google_play, reply):
    google_play.set_subscription("token-1")
    verify(api_client)
    google_play.set_reply("token-1", **reply)

    response = verify(api_client)

    assert (response.status_code, get_error_code(response)) == (503, "store_unavailable")
    assert is_pro(api_client)


@pytest.mark.parametrize("kind", ["subscriptionNotification", "voidedPurchaseNotification"])
def test_notification_reads_the_subscription_again(api_client, google_play, kind):
    google_play.set_subscription("token-1")
    verify(api_client)
    google_play.set_subscription("token-1", "EXPIRED", remaining_days=0)

    assert notify(kind).status_code == 204
    assert not is_pro(api_client)


def test_notification_during_an_outage_asks_for_redelivery(db, google_play):
    google_play.set_reply("token-1", status=500)

    assert notify().status_code == 503


def test_test_notification_is_acknowledged(db, google_play):
    assert notify("testNotification").status_code == 204


@pytest.mark.parametrize("claims", [{"aud": "other"}, {"email": "other@example.com"}, {"exp": 1}])
def test_notification_from_another_sender_is_refused(db, google_play, claims):
    assert notify(**claims).status_code == 403
