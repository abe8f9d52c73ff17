"""Six-digit codes that prove control of an email address."""

import hashlib
import hmac
import math
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from tallyport.errors import ApiError, ServiceUnavailableError, TooManyRequestsError
from tallyport.mail import Mail, MailError
from tallyport.models.auth import SignInCode, SignInLockout
from tallyport.models.sql import build_upsert
from tallyport.services import Services

CODE_LIFETIME = timedelta(minutes=10)
LOCKOUT_DURATION = timedelta(minutes=15)
RATE_LIMIT_WINDOW = timedelta(minutes=15)
MAX_FAILURE_COUNT = 5


def send_code(services: Services, email: str, client_address: str) -> None:
    """Mail a new code to `email`. Earlier codes for that address stop working."""
    settings = services.settings
    now = services.clock.get_time()
    code = services.generate_sign_in_code(email)
    with services.database.write() as session:
        _lock_email(session, email, now)
        _enforce_rate_limit(
            session, SignInCode.email == email, settings.code_requests_per_email, now
        )
        _enforce_rate_limit(
            session,
            SignInCode.client_address == client_address,
            settings.code_requests_per_address,
            now,
        )
        _invalidate_codes(session, email)
        session.add(
            SignInCode(
                email=email,
                client_address=client_address,
                code_hash=_hash_code(services, email, code),
                created_at=now,
                expires_at=now + CODE_LIFETIME,
            )
        )
    try:
        services.mailer.send_mail(_build_mail(email, code))
    except MailError as error:
        raise ServiceUnavailableError("mail_unavailable", str(error)) from error


def consume_code(services: Services, email: str, code: str) -> None:
    """Use up the code of `email`, or count a failure and raise.

    Opens its own transaction, so that the failure count is committed although the request fails.
    """
    now = services.clock.get_time()
    with services.database.write() as session:
        lockout = _lock_email(session, email, now)
        code_hash = session.scalar(
            select(SignInCode.code_hash).where(
                SignInCode.email == email, ~SignInCode.is_used, SignInCode.expires_at > now
            )
        )
        if code_hash and hmac.compare_digest(code_hash, _hash_code(services, email, code)):
            _invalidate_codes(session, email)
            lockout.failure_count = 0
            return
        lockout.failure_count += 1
        if lockout.failure_count >= MAX_FAILURE_COUNT:
            lockout.failure_count = 0
            lockout.locked_until = now + LOCKOUT_DURATION
            _invalidate_codes(session, email)
    raise ApiError("invalid_code", "code is wrong, expired or already used")


def _lock_email(session: Session, email: str, now: datetime) -> SignInLockout:
    """Serialize the transactions for `email` on its lockout row, and raise during a lockout."""
    session.execute(
        build_upsert(session, SignInLockout)
        .values(email=email, failure_count=0, updated_at=now)
        .on_conflict_do_update(index_elements=["email"], set_={"updated_at": now})
    )
    lockout = session.get_one(SignInLockout, email)
    if lockout.locked_until is not None and lockout.locked_until > now:
        raise TooManyRequestsError(
            "email_locked",
            f"email is locked after {MAX_FAILURE_COUNT} wrong codes",
            math.ceil((lockout.locked_until - now).total_seconds()),
        )
    return lockout


def _enforce_rate_limit(
    session: Session, condition: ColumnElement[bool], max_request_count: int, now: datetime
) -> None:
    request_times = session.scalars(
        select(SignInCode.created_at).where(
            condition, SignInCode.created_at > now - RATE_LIMIT_WINDOW
        )
    ).all()
    if len(request_times) >= max_request_count:
        raise TooManyRequestsError(
            "too_many_code_requests",
            f"the limit is {max_request_count} code requests in {RATE_LIMIT_WINDOW}",
            math.ceil((min(request_times) + RATE_LIMIT_WINDOW - now).total_seconds()),
        )


def _invalidate_codes(session: Session, email: str) -> None:
    session.execute(update(SignInCode).where(SignInCode.email == email).values(is_used=True))


def _hash_code(services: Services, email: str, code: str) -> str:
    """Key the hash, because an unkeyed hash of six digits is reversed by enumeration."""
    secret = services.settings.session_secret.get_secret_value().encode()
    return hmac.new(secret, f"{email}:{code}".encode(), hashlib.sha256).hexdigest()


def _build_mail(email: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{code} is your Tallyport code",
        body=(
            f"Your Tallyport code is {code}.\n\n"
            f"It works once and expires in {CODE_LIFETIME.seconds // 60} minutes. "
            "If you did not ask for it, you can ignore this email.\n"
        ),
    )
