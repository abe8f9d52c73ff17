"""The per-organization limits."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tallyport.billing.restore import RESTORE_LIMIT
from tallyport.feedback.previews import TEST_MAIL_LIMIT
from tallyport.models.accounts import Organization

TEST_MAIL_PATH = "/feedback-campaigns/test-mails"
TEMPLATE = {"subject": "Your order", "body": "Thank you."}


def read_data_version(database, organization_id):
    with database.read() as session:
        return session.get_one(Organization, organization_id).data_version


@pytest.mark.parametrize(
    ("path", "body", "max_count"),
    [
        ("/billing/restore", {}, RESTORE_LIMIT.max_count),
        (TEST_MAIL_PATH, TEMPLATE, TEST_MAIL_LIMIT.max_count),
    ],
)
def test_concurrent_requests_cannot_exceed_the_limit(owner, path, body, max_count):
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda _: owner.client.post(path, json=body), range(max_count + 8))

    assert sum(response.is_success for response in responses) == max_count


def test_test_mail_keeps_the_data_version(owner, database):
    initial_version = read_data_version(database, owner.organization_id)

    assert owner.client.post(TEST_MAIL_PATH, json=TEMPLATE).status_code == 204
    assert read_data_version(database, owner.organization_id) == initial_version
