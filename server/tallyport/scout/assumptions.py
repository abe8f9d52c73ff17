"""A member's target return and tax rate, which the app's profit estimate takes as inputs."""

from sqlalchemy.orm import Session

from tallyport.auth.access import Caller
from tallyport.marketplaces import Marketplace
from tallyport.models.scout import ScoutPreference
from tallyport.scout.schemas import ScoutAssumptions

DEFAULT_TARGET_RETURN_PERCENT = 30


def load_assumptions(
    session: Session, caller: Caller, marketplace: Marketplace
) -> ScoutAssumptions:
    preference = session.get(
        ScoutPreference, (caller.organization_id, caller.user_id, marketplace.id)
    ) or ScoutPreference(target_return_percent=DEFAULT_TARGET_RETURN_PERCENT)
    return ScoutAssumptions(
        target_return_percent=preference.target_return_percent,
        prices_include_tax=marketplace.prices_include_tax,
        tax_basis_points=_select_tax_rate(marketplace, preference.tax_basis_points),
    )


def _select_tax_rate(marketplace: Marketplace, custom_basis_points: int | None) -> int | None:
    if not marketplace.prices_include_tax:
        return 0
    if custom_basis_points is not None:
        return custom_basis_points
    standard_percent = marketplace.standard_tax_percent
    return None if standard_percent is None else standard_percent * 100
