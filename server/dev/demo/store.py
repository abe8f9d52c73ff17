"""The generated store that the demo shows, and the fixed time at which it is recorded."""

from datetime import UTC, datetime

from sqlalchemy import delete, exists

from dev.context import DevContext
from dev.fake_amazon.generator.options import StoreOptions
from dev.fake_amazon.records import US
from dev.seed.accounts import create_member, create_organization, sign_in_user
from dev.seed.stores import seed_store
from tallyport.models.accounts import Role, Tier, User
from tallyport.models.products import Product
from tallyport.models.suppliers import Supplier

RECORDING_TIME = datetime(2026, 11, 17, 5, 40, tzinfo=UTC)
"""21:40 on a Monday in Los Angeles, so that Today has most of its orders."""

STORE_OPTIONS = StoreOptions(
    RECORDING_TIME, seed=21, sku_count=14, order_count=6_700, day_count=400, marketplace_ids=(US,)
)
"""With this `seed`, sales and profit grow in all three preset periods."""

_OWNER_EMAIL = "maya@northpeak.example"
_OPERATOR_EMAIL = "jonas@northpeak.example"
_NAMES_BY_EMAIL = {_OWNER_EMAIL: "Maya Lindgren", _OPERATOR_EMAIL: "Jonas Okafor"}


def seed_demo_store(context: DevContext) -> str:
    """Return the owner's session token."""
    services = context.services
    # The app shows these settings, and the development values lead nowhere.
    services.settings.smtp.sender = "Tallyport <reviews@tallyport.example>"
    services.settings.billing.terms_url = services.settings.billing.privacy_url = None
    # A longer history would start before the first generated order.
    services.settings.amazon.history_days = STORE_OPTIONS.day_count
    organization_id = create_organization(
        services, _OWNER_EMAIL, STORE_OPTIONS.name, Tier.ALL_INCLUSIVE
    )
    create_member(services, organization_id, _OPERATOR_EMAIL, Role.OPERATOR)
    with services.database.write() as session:
        for user in session.query(User):
            user.name = _NAMES_BY_EMAIL[user.email]
    seed_store(context, organization_id, STORE_OPTIONS)
    _delete_unused_suppliers(context)
    return sign_in_user(services, _OWNER_EMAIL)[1]


def _delete_unused_suppliers(context: DevContext) -> None:
    """The seed has a supplier for every brand, and the demo's few SKUs do not cover them all."""
    with context.services.database.write() as session:
        session.execute(delete(Supplier).where(~exists().where(Product.supplier_id == Supplier.id)))
