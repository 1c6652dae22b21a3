from datetime import timedelta
from unittest.mock import patch

import pytest
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from rest_framework.test import APIClient

from accounts.tests.factories import create_client, create_user, get_error_code, run_in_parallel
from billing.tests.factories import is_pro
from billing.tests.fake_app_store import FakeAppStore, get_timestamp


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2026-03-18T12:00:00Z", tick=False)


def verify(client, receipt):
    return client.post("/entitlement/verify", {"platform": "ios", "receipt": receipt})


def notify(store, notification_type, transaction=None, **data):
    payload = store.sign_notification(notification_type, signedTransactionInfo=transaction, **data)
    return APIClient().post("/notifications/app-store", {"signedPayload": payload}, format="json")


def test_learner_without_a_purchase_is_not_pro(api_client):
    entitlement = api_client.get("/state").json()["entitlement"]

    assert entitlement == {"pro": False, "productId": None, "expiresAt": None}


def test_valid_transaction_grants_pro(api_client, app_store):
    assert verify(api_client, app_store.sign_transaction()).json() == {
        "pro": True,
        "productId": "deskspeak.pro.monthly",
        "expiresAt": "2026-03-28T12:00:00Z",
    }


def test_restore_on_a_second_device_gives_pro(user, api_client, app_store):
    receipt = app_store.sign_transaction(appAccountToken=str(user.id))
    verify(api_client, receipt)

    assert verify(create_client(user), receipt).json()["pro"]


def test_pro_ends_at_expiry(api_client, app_store, time_machine):
    verify(api_client, app_store.sign_transaction())

    time_machine.shift(timedelta(days=10))

    assert not is_pro(api_client)


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other.product"},
        {"environment": "Xcode"},
        {"environment": "Sandbox"},
        {"expiresDate": 1000},
        {"expiresDate": None},
        {"revocationDate": 1000},
    ],
    ids=str,
)
def test_unusable_transaction_grants_nothing(api_client, app_store, fields):
    response = verify(api_client, app_store.sign_transaction(**fields))

    assert get_error_code(response) == "invalid_receipt"
    assert not is_pro(api_client)


def test_sandbox_transaction_is_accepted_if_configured(api_client, app_store, settings):
    settings.APP_STORE = settings.APP_STORE | {"ACCEPT_SANDBOX": True}

    assert verify(api_client, app_store.sign_transaction(environment="Sandbox")).json()["pro"]


def test_transaction_from_another_certificate_chain_is_refused(api_client, app_store):
    response = verify(api_client, FakeAppStore().sign_transaction())

    assert get_error_code(response) == "invalid_receipt"


def test_development_receipt_is_refused(api_client, app_store):
    assert get_error_code(verify(api_client, "dev:deskspeak.pro.yearly:1")) == "invalid_receipt"


def test_revocation_check_outage_answers_503_and_keeps_pro(api_client, app_store):
    verify(api_client, app_store.sign_transaction())
    outage = VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)

    with patch.object(
        SignedDataVerifier, "verify_and_decode_signed_transaction", side_effect=outage
    ):
        response = verify(api_client, app_store.sign_transaction())

    assert (response.status_code, get_error_code(response)) == (503, "store_unavailable")
    assert is_pro(api_client)


def test_receipt_held_by_another_account_is_refused(api_client, app_store):
    holder = create_client(create_user())
    verify(holder, app_store.sign_transaction())

    response = verify(api_client, app_store.sign_transaction())

    assert get_error_code(response) == "receipt_in_use"
    assert (is_pro(holder), is_pro(api_client)) == (True, False)


def test_receipt_bought_for_another_account_is_refused(api_client, app_store):
    receipt = app_store.sign_transaction(appAccountToken=str(create_user().id))

    assert get_error_code(verify(api_client, receipt)) == "receipt_in_use"


def test_receipt_of_a_deleted_account_can_be_restored(api_client, app_store):
    previous_user = create_user()
    receipt = app_store.sign_transaction(appAccountToken=str(previous_user.id))
    verify(create_client(previous_user), receipt)
    create_client(previous_user).delete("/account")

    assert verify(api_client, receipt).json()["pro"]


@pytest.mark.django_db(transaction=True)
def test_parallel_claims_give_one_account_pro(app_store):
    clients = [create_client(create_user()) for _ in range(4)]
    receipt = app_store.sign_transaction()

    statuses = run_in_parallel(lambda client: verify(client, receipt).status_code, clients)

    assert sorted(statuses) == [200, 409, 409, 409]


def test_renewal_extends_pro(api_client, app_store, time_machine):
    verify(api_client, app_store.sign_transaction())
    time_machine.shift(timedelta(days=11))

    notify(app_store, "DID_RENEW", app_store.sign_transaction())

    assert is_pro(api_client)


def test_notification_grants_pro_to_the_buyer(user, api_client, app_store):
    notify(app_store, "SUBSCRIBED", app_store.sign_transaction(appAccountToken=str(user.id)))

    assert is_pro(api_client)


def test_receipt_saved_before_a_refund_grants_nothing(api_client, app_store, time_machine):
    receipt = app_store.sign_transaction()
    verify(api_client, receipt)
    purchase_date = get_timestamp(-20)
    time_machine.shift(timedelta(hours=1))
    refund = app_store.sign_transaction(purchaseDate=purchase_date, revocationDate=get_timestamp())

    notify(app_store, "REFUND", refund)

    assert get_error_code(verify(api_client, receipt)) == "invalid_receipt"
    assert not is_pro(api_client)


def test_refund_of_an_earlier_period_keeps_the_current_one(api_client, app_store, time_machine):
    verify(api_client, app_store.sign_transaction())
    time_machine.shift(timedelta(hours=1))
    refund = app_store.sign_transaction(
        purchaseDate=get_timestamp(-50),
        expiresDate=get_timestamp(-20),
        revocationDate=get_timestamp(),
    )

    notify(app_store, "REFUND", refund)

    assert is_pro(api_client)


def test_billing_grace_period_keeps_pro(user, api_client, app_store):
    receipt = app_store.sign_transaction(
        expiresDate=get_timestamp(-1), appAccountToken=str(user.id)
    )
    renewal = app_store.sign_payload({"gracePeriodExpiresDate": get_timestamp(5)})

    notify(app_store, "DID_FAIL_TO_RENEW", receipt, signedRenewalInfo=renewal)

    assert verify(api_client, receipt).json()["expiresAt"] == "2026-03-23T12:00:00Z"


def test_forged_notification_is_refused(user, api_client, app_store):
    transaction = app_store.sign_transaction(appAccountToken=str(user.id))

    assert notify(FakeAppStore(), "SUBSCRIBED", transaction).status_code == 400
    assert not is_pro(api_client)


def test_notification_without_a_transaction_is_acknowledged(db, app_store):
    assert notify(app_store, "TEST").status_code == 204


def test_devices_are_told_only_when_the_entitlement_changes(api_client, app_store):
    with patch("billing.entitlements.notify_user") as notify_user:
        verify(api_client, app_store.sign_transaction())
        verify(api_client, app_store.sign_transaction())

    assert [call.kwargs["update_type"] for call in notify_user.mock_calls] == ["entitlementChanged"]
