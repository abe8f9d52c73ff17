"""The route through which the app's fake push service reads what a device would receive."""

from fastapi import APIRouter

from dev.context import DevContextDependency
from dev.fake_push_services import DeliveredPush

router = APIRouter(include_in_schema=False)


@router.get("/dev/pushes/{device_token}")
def list_delivered_pushes(device_token: str, context: DevContextDependency) -> list[DeliveredPush]:
    pushes = context.fakes.push.delivered_pushes
    return [push for push in pushes if push.device_token == device_token]
