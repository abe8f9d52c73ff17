import pytest

from tallyport.models.accounts import Role, Tier
from tests.access.access_table import ACCESS_BY_ROUTE_KEY, PRIVATE_ROUTE_KEYS, PUBLIC_ROUTE_KEYS
from tests.access.routes import ROUTE_KEYS, build_request

REFUSAL_STATUS_CODES = {401, 402, 403}
# These end the membership and the session that the other requests need.
FINAL_ROUTE_KEYS = ["POST /organization/leave", "POST /auth/sign-out"]


def test_table_lists_every_route_once():
    assert sorted([*PUBLIC_ROUTE_KEYS, *PRIVATE_ROUTE_KEYS]) == ROUTE_KEYS


@pytest.mark.parametrize("token", [None, "forged"])
def test_private_routes_refuse_a_request_without_a_valid_token(client, token):
    status_codes = {
        route_key: build_request(route_key, {}).send(client, token).status_code
        for route_key in PRIVATE_ROUTE_KEYS
    }

    assert status_codes == dict.fromkeys(PRIVATE_ROUTE_KEYS, 401)


@pytest.mark.parametrize("tier", Tier)
@pytest.mark.parametrize("role", Role)
def test_private_routes_enforce_role_and_tier(client, account_factory, role, tier):
    owner = account_factory(tier)
    account = owner if role == Role.OWNER else owner.add_member(role)
    refusals, expected_refusals = {}, {}

    route_keys = [key for key in PRIVATE_ROUTE_KEYS if key not in FINAL_ROUTE_KEYS]
    for route_key in route_keys + FINAL_ROUTE_KEYS:
        required_role, required_tier = ACCESS_BY_ROUTE_KEY[route_key]
        if not role.includes(required_role):
            expected_refusals[route_key] = 403
        elif not tier.includes(required_tier):
            expected_refusals[route_key] = 402
        status_code = build_request(route_key, {}).send(client, account.token).status_code
        if status_code in REFUSAL_STATUS_CODES:
            refusals[route_key] = status_code

    assert refusals == expected_refusals
