from typing import Annotated

from fastapi import APIRouter, Query

from tallyport.account_sync.schemas import SyncResponse
from tallyport.account_sync.snapshot import build_snapshot
from tallyport.auth.access import Viewer

router = APIRouter(tags=["sync"])


@router.get("/sync")
def get_sync(
    caller: Viewer, since_version: Annotated[int | None, Query(ge=0)] = None
) -> SyncResponse:
    with caller.read() as session:
        return build_snapshot(session, caller, since_version)
