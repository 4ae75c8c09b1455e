"""Loopback servers that follow the subscription APIs of the App Store and Google Play."""

import json
from dataclasses import dataclass
from datetime import timedelta
from functools import cache

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from django.utils import timezone
from flask import Flask, request

APP_ID = "com.example.plinth"
PURCHASE_TOKEN = "2000000123456789"


@dataclass
class StoredPurchase:
    """`state` is active, grace_period, cancelled, on_hold, expired or refunded."""

    studio_id: object
    state: str = "active"
    plan: str = "pro"
    remaining_days: int = 30
    is_acknowledged: bool = False

    def __post_init__(self):
        self.expires_at = timezone.now().replace(microsecond=0) + timedelta(days=self.remaining_days)


@cache
def generate_rsa_key():
    return rsa.generate_private_key(public_exponent=65_537, key_size=2048)


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


class Store:
    """While `failure` holds a `(body, status)`, it is the response to every request for a purchase."""

    def __init__(self):
        self.purchases = {}
        self.failure = None
        self.app = Flask(__name__)

    def add_purchase(self, studio, token=PURCHASE_TOKEN, **fields):
        self.purchases[token] = StoredPurchase(studio.id, **fields)
        return self.purchases[token]

    def submit_purchase(self, client, token=PURCHASE_TOKEN):
        return client.post("/billing/purchases", {"store": self.name, "purchaseToken": token})


class AppStore(Store):
    name = "app_store"
    STATUS_BY_STATE = {
        "active": 1,
        "cancelled": 1,
        "expired": 2,
        "on_hold": 3,
        "grace_period": 4,
        "refunded": 5,
    }

    def __init__(self):
        super().__init__()
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.app.get("/inApps/v1/subscriptions/<token>")(self.get_statuses)

    def build_settings(self, url):
        return {
            "APP_STORE_URL": url,
            "APP_STORE_PRIVATE_KEY": encode_private_key(self.key),
            "APP_STORE_KEY_ID": "KEY1",
            "APP_STORE_ISSUER_ID": "issuer",
            "APP_STORE_BUNDLE_ID": APP_ID,
        }

    def is_authorized(self):
        token = jwt.decode_complete(
            request.authorization.token,
            jwt.Key.load(self.key.public_key(), "ES256"),
            ["ES256"],
            audience="appstoreconnect-v1",
            issuer="issuer",
            options={"require": ["iat", "exp"]},
        )
        return (token["header"]["kid"], token["payload"]["bid"]) == ("KEY1", APP_ID)

    def get_statuses(self, token):
        if not self.is_authorized():
            return "", 401
        if self.failure:
            return self.failure
        if token not in self.purchases:
            return {"errorCode": 4040010, "errorMessage": "Transaction id not found."}, 404
        purchase = self.purchases[token]
        transaction = {
            "originalTransactionId": token,
            "productId": f"plinth.{purchase.plan}.monthly",
            "appAccountToken": str(purchase.studio_id),
            "expiresDate": int(purchase.expires_at.timestamp() * 1000),
        }
        renewal = {"autoRenewStatus": int(purchase.state != "cancelled")}
        if purchase.state == "grace_period":
            renewal["gracePeriodExpiresDate"] = transaction["expiresDate"]
            transaction["expiresDate"] = int((timezone.now() - timedelta(days=1)).timestamp() * 1000)
        has_run_out = purchase.state == "cancelled" and purchase.expires_at <= timezone.now()
        item = {
            "originalTransactionId": token,
            "status": self.STATUS_BY_STATE["expired" if has_run_out else purchase.state],
            "signedTransactionInfo": jwt.encode(transaction, jwt.Key.load(self.key, "ES256"), "ES256"),
            "signedRenewalInfo": jwt.encode(renewal, jwt.Key.load(self.key, "ES256"), "ES256"),
        }
        return {
            "bundleId": APP_ID,
            "data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [item]}],
        }


class PlayStore(Store):
    name = "play_store"
    SUFFIX_BY_STATE = {
        "active": "ACTIVE",
        "grace_period": "IN_GRACE_PERIOD",
        "cancelled": "CANCELED",
        "on_hold": "ON_HOLD",
        "expired": "EXPIRED",
        "refunded": "EXPIRED",
    }

    def __init__(self):
        super().__init__()
        self.acknowledgement_status = 200
        prefix = f"/androidpublisher/v3/applications/{APP_ID}/purchases"
        self.app.post("/token")(self.issue_access_token)
        self.app.get(f"{prefix}/subscriptionsv2/tokens/<token>")(self.get_subscription)
        self.app.post(f"{prefix}/subscriptions/<product_id>/tokens/<token>:acknowledge")(self.acknowledge)

    def build_settings(self, url):
        service_account = {
            "client_email": "billing@example.com",
            "private_key": encode_private_key(generate_rsa_key()),
            "token_uri": f"{url}/token",
        }
        return {
            "PLAY_STORE_URL": url,
            "PLAY_STORE_SERVICE_ACCOUNT": json.dumps(service_account),
            "PLAY_STORE_PACKAGE_NAME": APP_ID,
        }

    def issue_access_token(self):
        public_key = jwt.Key.load(generate_rsa_key().public_key(), "RS256")
        claims = jwt.decode(request.form["assertion"], public_key, ["RS256"], options={"verify_aud": False})
        if claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            return {"error": "invalid_scope"}, 400
        return {"access_token": "access-token", "expires_in": 3600}

    def get_subscription(self, token):
        if request.authorization.token != "access-token":
            return {"error": {"code": 401}}, 401
        if self.failure:
            return self.failure
        if token not in self.purchases:
            return {"error": {"code": 400, "message": "Invalid Value"}}, 400
        purchase = self.purchases[token]
        acknowledgement = "ACKNOWLEDGED" if purchase.is_acknowledged else "PENDING"
        line_item = {
            "productId": f"plinth.{purchase.plan}.monthly",
            "expiryTime": purchase.expires_at.strftime("%Y-%m-%dT%H:%M:%S.000Z"),
        }
        return {
            "subscriptionState": f"SUBSCRIPTION_STATE_{self.SUFFIX_BY_STATE[purchase.state]}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(purchase.studio_id)},
            "lineItems": [line_item],
        }

    def acknowledge(self, product_id, token):
        self.purchases[token].is_acknowledged = self.acknowledgement_status == 200
        return "", self.acknowledgement_status
