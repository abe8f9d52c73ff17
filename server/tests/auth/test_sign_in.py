import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from tallyport.mail import MailError
from tallyport.models.auth import SignInCode

EMAIL = "seller@example.org"


@pytest.fixture
def request_code(client, mailer):
    def send_request(email=EMAIL):
        assert client.post("/auth/request-code", json={"email": email}).status_code == 204
        return re.search(r"\d{6}", mailer.sent_mails[-1].body)[0]

    return send_request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def fail_verification(client, failure_count):
    for _ in range(failure_count):
        assert verify_code(client, "wrong").json()["code"] == "invalid_code"


def build_headers(verify_response):
    return {"Authorization": f"Bearer {verify_response.json()['token']}"}


def test_mailed_code_creates_an_owner_without_a_tier(client, request_code):
    headers = build_headers(verify_code(client, request_code()))

    account = client.get("/sync", headers=headers).json()["account"]

    assert (account["email"], account["role"], account["tier"]) == (EMAIL, "owner", "none")


def test_email_is_case_insensitive(client, request_code):
    assert verify_code(client, request_code(" Seller@Example.ORG")).status_code == 200


def test_code_is_stored_only_as_a_hash(database, request_code):
    code = request_code()

    with database.read() as session:
        assert code not in session.scalars(select(SignInCode.code_hash)).one()


def test_code_works_once(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code).json()["code"] == "invalid_code"


def test_code_expires_after_ten_minutes(client, clock, request_code):
    code = request_code()
    clock.advance_by(timedelta(minutes=10))

    assert verify_code(client, code).json()["code"] == "invalid_code"


def test_code_is_bound_to_its_email(client, request_code):
    assert verify_code(client, request_code(), "other@example.org").status_code == 400


def test_new_code_replaces_the_previous_one(client, services, request_code):
    codes = iter(["111111", "222222"])
    services.generate_sign_in_code = lambda _email: next(codes)
    request_code()
    request_code()

    assert verify_code(client, "111111").status_code == 400


def test_four_failures_do_not_lock(client, request_code):
    code = request_code()
    fail_verification(client, 4)

    assert verify_code(client, code).status_code == 200


def test_five_failures_lock_even_the_correct_code(client, request_code):
    code = request_code()
    fail_verification(client, 5)

    response = verify_code(client, code)

    assert (response.status_code, response.json()["code"]) == (429, "email_locked")
    assert response.headers["Retry-After"] == "900"


def test_new_code_does_not_reset_the_failure_count(client, request_code):
    request_code()
    fail_verification(client, 4)
    code = request_code()
    fail_verification(client, 1)

    assert verify_code(client, code).json()["code"] == "email_locked"


def test_lockout_ends_after_fifteen_minutes(client, clock, request_code):
    fail_verification(client, 5)
    clock.advance_by(timedelta(minutes=15))

    assert verify_code(client, request_code()).status_code == 200


def test_code_requests_are_limited_per_email(client, request_code):
    for _ in range(5):
        request_code()

    response = client.post("/auth/request-code", json={"email": EMAIL})

    assert response.json()["code"] == "too_many_code_requests"


def test_code_requests_are_limited_per_client_address(client, settings, request_code):
    settings.code_requests_per_address = 2
    request_code("first@example.org")
    request_code("second@example.org")

    assert client.post("/auth/request-code", json={"email": EMAIL}).status_code == 429


@pytest.mark.parametrize("email", ["", "seller", "a@example.org\nBcc: b@example.org", "a b@c.org"])
def test_invalid_email_is_a_field_error(client, email):
    response = client.post("/auth/request-code", json={"email": email})

    assert [error["field"] for error in response.json()["field_errors"]] == ["email"]


def test_mail_outage_is_reported(client, mailer):
    mailer.error = MailError("connection refused")

    response = client.post("/auth/request-code", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


@pytest.mark.parametrize(("is_everywhere", "expected_status"), [(False, 200), (True, 401)])
def test_sign_out_revokes_other_sessions_only_on_request(
    client, request_code, is_everywhere, expected_status
):
    phone_headers = build_headers(verify_code(client, request_code()))
    web_headers = build_headers(verify_code(client, request_code()))

    client.post("/auth/sign-out", json={"is_everywhere": is_everywhere}, headers=phone_headers)

    assert client.get("/sync", headers=phone_headers).status_code == 401
    assert client.get("/sync", headers=web_headers).status_code == expected_status


def test_session_expires(owner, clock):
    clock.advance_by(timedelta(days=180))

    assert owner.client.get("/sync").status_code == 401
