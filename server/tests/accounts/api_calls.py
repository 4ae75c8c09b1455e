from tests.api_client import ApiClient
from tests.factories import PASSWORD


def sign_in(email, password=PASSWORD, address="127.0.0.1", **fields):
    body = {"method": "password", "email": email, "password": password, **fields}
    return ApiClient().post("/auth/session", body, REMOTE_ADDR=address)


def create_session_client(token_response):
    return ApiClient(headers={"Authorization": f"Bearer {token_response.data['token']}"})


def get_user(token_response):
    return create_session_client(token_response).get("/me").data["user"]


def get_error(response):
    return response.status_code, response.data["code"]
