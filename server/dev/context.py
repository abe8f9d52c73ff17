"""What the seed modules and the development routes work with."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from dev.fakes import Fakes
from dev.seller_repository import SellerRepository
from tallyport.jobs.runner import JobRunner
from tallyport.services import Services


@dataclass(frozen=True)
class DevContext:
    services: Services
    fakes: Fakes
    sellers: SellerRepository
    runner: JobRunner


def get_dev_context(request: Request) -> DevContext:
    context: DevContext = request.app.state.dev_context
    return context


DevContextDependency = Annotated[DevContext, Depends(get_dev_context)]
