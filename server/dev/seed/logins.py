"""The test logins and their stores."""

from dataclasses import dataclass

from sqlalchemy import delete, select

from dev.context import DevContext
from dev.fake_amazon.generator.options import StoreOptions
from dev.scenarios import create_small_store_options
from dev.seed.accounts import create_member, create_organization
from dev.seed.stores import seed_store
from tallyport.models.accounts import Organization, Role, Tier, User


@dataclass(frozen=True)
class Login:
    email: str
    role: Role
    tier: Tier


_OWNER = Login("owner@tallyport.test", Role.OWNER, Tier.ALL_INCLUSIVE)
_MEMBERS = (
    Login("operator@tallyport.test", Role.OPERATOR, Tier.ALL_INCLUSIVE),
    Login("viewer@tallyport.test", Role.VIEWER, Tier.ALL_INCLUSIVE),
)
_SMALL_STORE_OWNERS = (
    Login("starter@tallyport.test", Role.OWNER, Tier.STARTER),
    Login("free@tallyport.test", Role.OWNER, Tier.NONE),
)
TEST_LOGINS = (_OWNER, *_MEMBERS, *_SMALL_STORE_OWNERS)


def seed_test_logins(context: DevContext) -> None:
    """Seed once for each data directory. An interrupted seed starts over."""
    services = context.services
    completion_marker = services.settings.data_directory / "seed-complete"
    if completion_marker.exists():
        return
    _delete_test_logins(context)
    options = StoreOptions(services.clock.get_time())
    organization_id = create_organization(services, _OWNER.email, options.name, _OWNER.tier)
    for login in _MEMBERS:
        create_member(services, organization_id, login.email, login.role)
    seed_store(context, organization_id, options)
    for login in _SMALL_STORE_OWNERS:
        options = create_small_store_options(services.clock.get_time())
        organization_id = create_organization(services, login.email, options.name, login.tier)
        seed_store(context, organization_id, options)
    completion_marker.touch()


def _delete_test_logins(context: DevContext) -> None:
    is_test_login = User.email.in_([login.email for login in TEST_LOGINS])
    organization_ids = select(User.default_organization_id).where(is_test_login)
    with context.services.database.write() as session:
        session.execute(delete(Organization).where(Organization.id.in_(organization_ids)))
        session.execute(delete(User).where(is_test_login))
