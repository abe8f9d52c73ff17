"""The routers and jobs of all domains."""

from fastapi import APIRouter

from tallyport.account_sync.router import router as account_sync_router
from tallyport.ads.disconnection import PURGE_ADS_JOB
from tallyport.ads.profile_sync import AD_PROFILES_JOB
from tallyport.ads.report_sync import AD_REPORTS_JOB
from tallyport.ads.router import router as ads_router
from tallyport.analytics.router import router as analytics_router
from tallyport.attention.router import router as attention_router
from tallyport.auth.pruning import PRUNE_JOB
from tallyport.auth.router import router as auth_router
from tallyport.billing.router import router as billing_router
from tallyport.billing.verification import VERIFY_SUBSCRIPTIONS_JOB
from tallyport.exports.router import router as exports_router
from tallyport.feedback.deletion import PURGE_CAMPAIGNS_JOB
from tallyport.feedback.jobs import FEEDBACK_JOBS
from tallyport.feedback.router import router as feedback_router
from tallyport.imports.jobs import IMPORT_JOBS
from tallyport.imports.router import router as imports_router
from tallyport.inventory.router import router as inventory_router
from tallyport.jobs.definitions import JobDefinition
from tallyport.live.router import router as live_router
from tallyport.notifications.delivery import SEND_PUSH_JOB
from tallyport.notifications.router import router as notifications_router
from tallyport.notifications.stock_risks import STOCK_RISK_JOBS
from tallyport.order_detail.router import router as order_detail_router
from tallyport.orders.router import router as orders_router
from tallyport.organizations.deletion import PURGE_ORGANIZATION_JOB
from tallyport.organizations.router import router as organizations_router
from tallyport.product_imports.router import router as product_imports_router
from tallyport.products.router import router as products_router
from tallyport.profit_and_loss.router import router as profit_and_loss_router
from tallyport.purchase_plans.router import router as purchase_plans_router
from tallyport.repricer.jobs import REPRICER_JOBS
from tallyport.repricer.router import router as repricer_router
from tallyport.scout.jobs import SCOUT_JOBS
from tallyport.scout.router import router as scout_router
from tallyport.store_sync.store_purge import PURGE_STORE_JOB
from tallyport.store_sync.sync_jobs import SYNC_JOBS
from tallyport.stores.marketplace_router import router as marketplaces_router
from tallyport.stores.reauthorization import REMINDER_JOB
from tallyport.stores.router import router as stores_router
from tallyport.suppliers.router import router as suppliers_router

ROUTERS: list[APIRouter] = [
    account_sync_router,
    auth_router,
    billing_router,
    organizations_router,
    stores_router,
    suppliers_router,
    purchase_plans_router,
    product_imports_router,
    products_router,
    exports_router,
    feedback_router,
    inventory_router,
    imports_router,
    marketplaces_router,
    orders_router,
    order_detail_router,
    notifications_router,
    live_router,
    analytics_router,
    ads_router,
    attention_router,
    repricer_router,
    profit_and_loss_router,
    scout_router,
]

JOB_DEFINITIONS: list[JobDefinition] = [
    PURGE_ORGANIZATION_JOB,
    PURGE_STORE_JOB,
    PURGE_ADS_JOB,
    PURGE_CAMPAIGNS_JOB,
    VERIFY_SUBSCRIPTIONS_JOB,
    *FEEDBACK_JOBS,
    *IMPORT_JOBS,
    *SYNC_JOBS,
    *SCOUT_JOBS,
    *REPRICER_JOBS,
    *STOCK_RISK_JOBS,
    SEND_PUSH_JOB,
    PRUNE_JOB,
    REMINDER_JOB,
    AD_PROFILES_JOB,
    AD_REPORTS_JOB,
]
