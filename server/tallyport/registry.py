"""The routers and jobs of all domains."""

from fastapi import APIRouter

from tallyport.account_sync.router import router as account_sync_router
from tallyport.auth.router import router as auth_router
from tallyport.exports.router import router as exports_router
from tallyport.imports.jobs import IMPORT_JOBS
from tallyport.imports.router import router as imports_router
from tallyport.inventory.router import router as inventory_router
from tallyport.jobs.definitions import JobDefinition
from tallyport.orders.router import router as orders_router
from tallyport.product_imports.router import router as product_imports_router
from tallyport.products.router import router as products_router
from tallyport.suppliers.router import router as suppliers_router

ROUTERS: list[APIRouter] = [
    account_sync_router,
    auth_router,
    suppliers_router,
    product_imports_router,
    products_router,
    exports_router,
    inventory_router,
    imports_router,
    orders_router,
]

JOB_DEFINITIONS: list[JobDefinition] = [
    *IMPORT_JOBS,
]
