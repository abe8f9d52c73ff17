"""The dependency that gives routes the process's `Services`."""

from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from tallyport.services import Services


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]
