"""Every private route, called with the ids of another organization's records."""

import pytest
from sqlalchemy import select

from tallyport.models.base import Base
from tests.access.access_table import PRIVATE_ROUTE_KEYS
from tests.access.organizations import (
    ID_COLUMNS_BY_PARAMETER,
    create_complete_organization,
    create_organization,
)
from tests.access.routes import build_request

NON_RECORD_PATH_PARAMETERS = {"item_key", "marketplace_id", "pool"}
SESSION_ENDING_ROUTE_KEYS = {"POST /auth/sign-out"}
ID_PARAMETERS_BY_CREATION_KEY = {
    "POST /expenses": "expense_id",
    "POST /feedback-campaigns": "campaign_id",
    "POST /purchase-plans": "plan_id",
    "POST /strategies": "strategy_id",
    "POST /suppliers": "supplier_id",
}
CALLER_SELLER = {"products": [{"sku": "OWN-SKU", "daily_unit_count": 1}]}

ROUTE_KEYS = sorted(set(PRIVATE_ROUTE_KEYS) - SESSION_ENDING_ROUTE_KEYS)


def list_record_parameters(route_key):
    return build_request(route_key, {}).path_values.keys() - NON_RECORD_PATH_PARAMETERS


@pytest.fixture(scope="module")
def other_organization(dev_client):
    return create_complete_organization(dev_client)


@pytest.fixture(scope="module")
def other_record_ids(other_organization):
    return other_organization.read_record_ids()


@pytest.fixture(scope="module")
def other_texts(other_organization):
    """Values that occur in the other organization alone."""
    columns = [("products", "sku"), ("suppliers", "name"), ("strategies", "name")]
    with other_organization.database.read() as session:
        return [
            text
            for table_name, column_name in columns
            for text in session.scalars(
                select(Base.metadata.tables[table_name].c[column_name]).filter_by(
                    organization_id=other_organization.id
                )
            )
        ]


@pytest.fixture(scope="module")
def caller(dev_client):
    return create_organization(dev_client, seller=CALLER_SELLER)


def test_every_path_parameter_has_a_record():
    parameters = {name for key in ROUTE_KEYS for name in list_record_parameters(key)}

    assert parameters <= ID_COLUMNS_BY_PARAMETER.keys()


@pytest.mark.parametrize("route_key", list(filter(list_record_parameters, ROUTE_KEYS)))
def test_record_in_the_path_is_not_found(dev_client, caller, other_record_ids, route_key):
    response = build_request(route_key, other_record_ids).send(dev_client, caller.token)

    assert response.status_code == 404, response.text
    assert response.json()["code"].endswith("_not_found")


@pytest.mark.parametrize(("route_key", "parameter"), ID_PARAMETERS_BY_CREATION_KEY.items())
def test_creation_with_its_id_is_not_found(
    dev_client, caller, other_record_ids, route_key, parameter
):
    request = build_request(route_key, {"id": other_record_ids[parameter]})

    response = request.send(dev_client, caller.token)

    assert (response.status_code, response.json()["code"]) == (404, "record_not_found")


@pytest.mark.parametrize("route_key", ROUTE_KEYS)
def test_organization_header_is_refused(dev_client, caller, other_organization, route_key):
    headers = {"X-Organization-Id": str(other_organization.id)}

    response = build_request(route_key, {}).send(dev_client, caller.token, headers=headers)

    assert response.json()["code"] == "organization_not_found"


@pytest.mark.parametrize("has_record_ids", [False, True])
@pytest.mark.parametrize("route_key", [key for key in ROUTE_KEYS if key.startswith("GET")])
def test_response_holds_none_of_its_data(
    dev_client, caller, other_record_ids, other_texts, route_key, has_record_ids
):
    request = build_request(route_key, other_record_ids if has_record_ids else {})

    response = request.send(dev_client, caller.token)

    assert [text for text in other_texts if text in response.text] == []


def test_no_write_changes_or_references_its_records(
    dev_client, caller, other_organization, other_record_ids
):
    expected_rows = other_organization.read_rows()
    client_ids = [value for value in other_record_ids.values() if isinstance(value, str)]

    for route_key in ROUTE_KEYS:
        if not route_key.startswith("GET"):
            build_request(route_key, other_record_ids).send(dev_client, caller.token)
        if route_key.startswith("POST"):
            for client_id in client_ids:
                build_request(route_key, {"id": client_id}).send(dev_client, caller.token)

    assert other_organization.read_rows() == expected_rows
    assert list_cross_organization_keys(caller.database) == []


def list_cross_organization_keys(database):
    """Return the foreign keys of which some row points into another organization."""
    tenant_keys = [
        key
        for table in Base.metadata.sorted_tables
        for key in table.foreign_keys
        if "organization_id" in table.c and "organization_id" in key.column.table.c
    ]
    with database.read() as session:
        return [
            str(key.parent)
            for key in tenant_keys
            if session.scalar(
                select(key.parent).where(
                    key.parent == key.column,
                    key.parent.table.c.organization_id != key.column.table.c.organization_id,
                )
            )
        ]
