from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import JSONResponse

from dutyline.accounts import deletion, pins, sessions, sign_in
from dutyline.accounts.schemas import (
    CodeRequest,
    DeletionRequest,
    Installation,
    PinRequest,
    SessionResponse,
    TokenResponse,
    VerifyRequest,
    VerifyResponse,
)
from dutyline.dependencies import PrivilegedSession, UserContext
from dutyline.errors import ApiError

router = APIRouter(prefix="/auth", tags=["accounts"])


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


def create_committed_refusal(error: ApiError) -> JSONResponse:
    """Answer with `error` without raising it, so that the failed attempt's count is committed."""
    return JSONResponse(error.to_response().model_dump(), error.status_code)


@router.post("/request-code", status_code=204)
async def request_sign_in_code(
    session: PrivilegedSession, request: CodeRequest, client_address: ClientAddress
) -> None:
    """Email a 6-digit code. The response is the same whether or not the account exists."""
    await sign_in.request_code(session, request, client_address)


@router.post("/verify", response_model=VerifyResponse)
async def verify_sign_in_code(
    session: PrivilegedSession, request: VerifyRequest, client_address: ClientAddress
) -> VerifyResponse | JSONResponse:
    """Exchange a code for a token, creating the account if the email is new."""
    if response := await sign_in.verify_code(session, request, client_address):
        return response
    message = "That code is wrong or has expired. Check it, or send a new one."
    return create_committed_refusal(ApiError(400, "invalid_code", message))


@router.post("/pin", status_code=204)
async def set_pin(context: UserContext, request: PinRequest) -> Response:
    """Set the PIN. The fifth wrong `current_pin` in a row revokes the session."""
    if request.current_pin is None:
        await pins.require_fresh_session(context)
    elif refusal := await pins.find_pin_refusal(context, request.current_pin):
        return create_committed_refusal(refusal)
    await pins.save_pin(context, request.pin)
    return Response(status_code=204)


@router.post("/renew")
async def renew_token(context: UserContext) -> TokenResponse:
    """Issue a token with a new expiry for the same session."""
    return TokenResponse(token=await sessions.renew_session(context))


@router.get("/sessions")
async def list_sessions(context: UserContext) -> list[SessionResponse]:
    """List the user's signed-in devices, at most 20, with the current one first."""
    return await sessions.list_user_sessions(context)


@router.put("/sessions/current", status_code=204)
async def register_installation(context: UserContext, installation: Installation) -> None:
    await sessions.record_installation(context, installation)


@router.delete("/sessions/current", status_code=204)
async def sign_out(context: UserContext) -> None:
    await sessions.revoke_session(context, context.session_id)


@router.delete("/sessions/{session_id}", status_code=204)
async def sign_out_device(context: UserContext, session_id: UUID) -> None:
    await sessions.revoke_session(context, session_id)


@router.post("/delete-account", status_code=204)
async def delete_account(context: UserContext, request: DeletionRequest) -> Response:
    """End all access at once and queue the erasure. The account's tokens then get 410."""
    if refusal := await pins.find_pin_refusal(context, request.pin):
        return create_committed_refusal(refusal)
    await deletion.close_account(context)
    return Response(status_code=204)
