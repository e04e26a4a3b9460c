"""The App Store Server API's transaction endpoint, with a certificate chain shaped like Apple's."""

from base64 import b64encode
from datetime import timedelta

import httpx
import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from ojaiki.core.clock import get_current_time
from ojaiki.reference_data.membership import MEMBERSHIP_SKU

BUNDLE_ID = "com.ojaiki.app"
ENVIRONMENT_BY_HOST = {"api.storekit.apple.com": "Production", "api.storekit-sandbox.apple.com": "Sandbox"}
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


def generate_key():
    return ec.generate_private_key(ec.SECP256R1())


def issue_certificate(name, key, *, issuer_name, issuer_key, is_authority, marker_oid=None):
    key_usage = x509.KeyUsage(True, False, False, False, False, is_authority, is_authority, False, False)
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_current_time() - timedelta(days=1))
        .not_valid_after(get_current_time() + timedelta(days=365))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()), critical=False)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256()).public_bytes(serialization.Encoding.DER)


class CertificateChain:
    def __init__(self):
        root_key, intermediate_key, self.leaf_key = generate_key(), generate_key(), generate_key()
        self.root = issue_certificate("Root", root_key, issuer_name="Root", issuer_key=root_key, is_authority=True)
        intermediate = issue_certificate(
            "Intermediate",
            intermediate_key,
            issuer_name="Root",
            issuer_key=root_key,
            is_authority=True,
            marker_oid=INTERMEDIATE_OID,
        )
        leaf = issue_certificate(
            "Leaf",
            self.leaf_key,
            issuer_name="Intermediate",
            issuer_key=intermediate_key,
            is_authority=False,
            marker_oid=LEAF_OID,
        )
        self.x5c = [b64encode(certificate).decode() for certificate in [leaf, intermediate, self.root]]


class FakeAppStore:
    def __init__(self):
        self.api_key = generate_key()
        self.chain = CertificateChain()
        self.transactions = {}
        self.status_codes_by_environment = {}

    def create_transaction(self, **fields):
        """Create an ordinary transaction with `fields` in place of its defaults, and return the app's receipt."""
        transaction_id = str(2_000_000_000 + len(self.transactions))
        self.transactions[transaction_id] = {
            "transactionId": transaction_id,
            "originalTransactionId": transaction_id,
            "bundleId": BUNDLE_ID,
            "productId": MEMBERSHIP_SKU,
            "type": "Non-Consumable",
            "inAppOwnershipType": "PURCHASED",
            "environment": "Production",
            "price": 1_000_000,
            "signedDate": int(get_current_time().timestamp() * 1000),
        } | fields
        return {"store": "app_store", "transactionId": transaction_id}

    def handle_request(self, request, transaction_id):
        environment = ENVIRONMENT_BY_HOST[request.url.host]
        if status_code := self.status_codes_by_environment.get(environment):
            return httpx.Response(status_code, text="Unauthenticated")
        bearer_token = request.headers["Authorization"].removeprefix("Bearer ")
        claims = jwt.decode(
            bearer_token, jwt.Key.load(self.api_key.public_key(), "ES256"), ["ES256"], audience="appstoreconnect-v1"
        )
        assert claims["bid"] == BUNDLE_ID
        transaction = self.transactions.get(transaction_id)
        if transaction is None or transaction["environment"] != environment:
            return httpx.Response(404, json={"errorCode": 4040010, "errorMessage": "Transaction id not found."})
        signed_transaction = jwt.encode(
            transaction, jwt.Key.load(self.chain.leaf_key, "ES256"), "ES256", headers={"x5c": self.chain.x5c}
        )
        return httpx.Response(200, json={"signedTransactionInfo": signed_transaction})
