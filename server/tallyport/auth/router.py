from fastapi import APIRouter, Request
from sqlalchemy import delete

from tallyport.api.dependencies import ServicesDependency
from tallyport.auth.access import Viewer
from tallyport.auth.codes import consume_code, send_code
from tallyport.auth.schemas import CodeRequest, SignOutRequest, VerifyRequest, VerifyResponse
from tallyport.auth.sessions import create_session_token
from tallyport.auth.users import get_or_create_user
from tallyport.models.auth import AuthSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request-code", status_code=204)
def request_code(body: CodeRequest, request: Request, services: ServicesDependency) -> None:
    client_address = request.client.host if request.client else ""
    send_code(services, body.email, client_address)


@router.post("/verify")
def verify_code(body: VerifyRequest, services: ServicesDependency) -> VerifyResponse:
    consume_code(services, body.email, body.code)
    with services.database.write() as session:
        user = get_or_create_user(session, body.email, services.clock.get_time())
        return VerifyResponse(token=create_session_token(services, session, user.id))


@router.post("/sign-out", status_code=204)
def sign_out(body: SignOutRequest, caller: Viewer) -> None:
    statement = delete(AuthSession).where(AuthSession.user_id == caller.user_id)
    if not body.is_everywhere:
        statement = statement.where(AuthSession.id == caller.session_id)
    with caller.services.database.write() as session:
        session.execute(statement)
