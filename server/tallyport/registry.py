"""The routers and jobs of all domains."""

from fastapi import APIRouter

from tallyport.account_sync.router import router as account_sync_router
from tallyport.auth.router import router as auth_router
from tallyport.jobs.definitions import JobDefinition

ROUTERS: list[APIRouter] = [
    account_sync_router,
    auth_router,
]

JOB_DEFINITIONS: list[JobDefinition] = []
