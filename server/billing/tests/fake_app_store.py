"""Signs payloads as the App Store does, with a locally generated certificate chain."""

import base64
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from django.conf import settings
from django.utils import timezone

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


def get_timestamp(days=0):
    return int((timezone.now() + timedelta(days=days)).timestamp() * 1000)


def build_certificate(name, key, issuer_name, issuer_key, marker_oid=None):
    is_authority = marker_oid != LEAF_OID
    key_usage = x509.KeyUsage(
        digital_signature=True,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    issuer_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2100, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(issuer_id, critical=False)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256()).public_bytes(serialization.Encoding.DER)


class FakeAppStore:
    def __init__(self):
        root_key, middle_key, self.key = [ec.generate_private_key(ec.SECP256R1()) for _ in range(3)]
        self.root_certificate = build_certificate("Root", root_key, "Root", root_key)
        self.chain = [
            build_certificate("Leaf", self.key, "Intermediate", middle_key, LEAF_OID),
            build_certificate("Intermediate", middle_key, "Root", root_key, INTERMEDIATE_OID),
            self.root_certificate,
        ]

    def sign_payload(self, payload):
        chain = [base64.b64encode(certificate).decode() for certificate in self.chain]
        defaults = {"signedDate": get_timestamp(), "environment": "Production"}
        return jwt.encode(defaults | payload, self.key, "ES256", {"x5c": chain})

    def sign_transaction(self, **fields):
        defaults = {
            "bundleId": settings.APP_STORE["BUNDLE_ID"],
            "originalTransactionId": "1000",
            "productId": "deskspeak.pro.monthly",
            "purchaseDate": get_timestamp(-20),
            "expiresDate": get_timestamp(10),
        }
        return self.sign_payload(defaults | fields)

    def sign_notification(self, notification_type, **data):
        defaults = {
            "bundleId": settings.APP_STORE["BUNDLE_ID"],
            "appAppleId": settings.APP_STORE["APP_ID"],
            "environment": "Production",
        }
        return self.sign_payload({"notificationType": notification_type, "data": defaults | data})
