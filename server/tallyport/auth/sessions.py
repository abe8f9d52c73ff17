"""Session tokens. A token is a JWT that names a revocable `AuthSession`."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tallyport.errors import UnauthenticatedError
from tallyport.models.auth import AuthSession
from tallyport.services import Services

SESSION_LIFETIME = timedelta(days=180)
_ALGORITHM = "HS256"
# `Session.get` builds its statement anew, which takes longer than running it.
_SESSION = select(AuthSession).filter_by(id=bindparam("id"))


def create_session_token(services: Services, session: Session, user_id: UUID) -> str:
    now = services.clock.get_time()
    auth_session = AuthSession(user_id=user_id, created_at=now, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    secret = services.settings.session_secret.get_secret_value()
    return jwt.encode({"sid": str(auth_session.id)}, secret, _ALGORITHM)


def resolve_session_token(services: Services, session: Session, token: str) -> AuthSession:
    """Return the session of `token`, or raise if it is forged, revoked or expired."""
    secret = services.settings.session_secret.get_secret_value()
    try:
        claims = jwt.decode(token, secret, [_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("unauthenticated", "bearer token is invalid") from error
    auth_session = session.scalar(_SESSION, {"id": UUID(claims["sid"])})
    if auth_session is None or auth_session.expires_at <= services.clock.get_time():
        raise UnauthenticatedError("unauthenticated", "session is revoked or expired")
    return auth_session
