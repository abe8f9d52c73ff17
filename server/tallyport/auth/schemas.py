from pydantic import BaseModel, Field

from tallyport.api.fields import Email, RequestModel


class CodeRequest(RequestModel):
    email: Email


class VerifyRequest(RequestModel):
    email: Email
    code: str = Field(max_length=32)


class VerifyResponse(BaseModel):
    token: str


class SignOutRequest(RequestModel):
    is_everywhere: bool = False
