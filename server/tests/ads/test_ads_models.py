"""The client's requests and the fake's responses conform to the published Ads API models."""

import json

import pytest
import yaml
from jsonschema import Draft4Validator

from dev.fake_amazon.ads.state import ADS_CLIENT_ID

pytestmark = pytest.mark.reference_data

REPORTS_MODEL = "AmazonAdsAPIALLReportsContract_prod_3p.json"
ACCOUNTS_MODEL = "AmazonAdsAPIALLAdvertiserAccountsContract_prod_3p.json"


def validate_content(model, definition, instance):
    schema = definition["content"]["application/json"]["schema"]
    Draft4Validator(schema | {"components": model["components"]}).validate(instance)


@pytest.mark.parametrize(
    ("file_name", "operation_name"),
    [
        (REPORTS_MODEL, "AdsApiv1CreateReport"),
        (REPORTS_MODEL, "AdsApiv1RetrieveReport"),
        (ACCOUNTS_MODEL, "QueryAdvertiserAccount"),
    ],
)
def test_version_1_operations_conform(
    reference_directory, fake_amazon, amazon_http_client, connect_ads, file_name, operation_name
):
    model = json.loads((reference_directory / "amazon/models/ads-api" / file_name).read_bytes())
    connect_ads()
    request = fake_amazon.get_requests(operation_name)[-1]
    operation = model["paths"][request.raw_path]["post"]

    response = amazon_http_client.post(request.raw_path, json=request.body, headers=request.headers)

    assert response.is_success
    assert request.headers["amazon-ads-clientid"] == ADS_CLIENT_ID
    validate_content(model, operation["requestBody"], request.body)
    validate_content(model, operation["responses"][str(response.status_code)], response.json())


def test_profiles_conform(reference_directory, fake_amazon, amazon_http_client, connect_ads):
    path = reference_directory / "amazon/models/ads-api/profiles_3-0_openapi.yaml"
    model = yaml.safe_load(path.read_bytes())
    connect_ads()
    [request] = fake_amazon.get_requests("listProfiles")
    operation = model["paths"][request.raw_path]["get"]

    response = amazon_http_client.get(request.raw_path, headers=request.headers)

    assert set(request.query) <= {parameter["name"] for parameter in operation["parameters"]}
    responses = {str(status): entry for status, entry in operation["responses"].items()}
    validate_content(model, responses["200"], response.json())
