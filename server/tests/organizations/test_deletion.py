import re
from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from tallyport.imports.files import get_upload_path
from tallyport.models.accounts import Organization, Role
from tallyport.models.base import Base
from tallyport.organizations import deletion, router
from tallyport.organizations.tables import list_tenant_tables
from tests.billing.requests import purchase_subscription, restore_order
from tests.factories import Line
from tests.organizations.sample_rows import count_rows_by_table, fill_all_tables

# These tables refer to no organization or user. A new one must be reviewed for personal data.
UNOWNED_TABLE_NAMES = {
    "organizations",
    "processed_billing_notifications",
    "sign_in_codes",
    "sign_in_lockouts",
}


@pytest.fixture
def delete_account(client, mailer):
    def request_code_and_delete(account):
        client.post("/auth/request-code", json={"email": account.email})
        code = re.search(r"\d{6}", mailer.sent_mails[-1].subject)[0]
        assert account.client.post("/account/deletion", json={"code": code}).status_code == 204

    return request_code_and_delete


def test_deletion_leaves_no_row_in_any_table(owner, database, delete_account):
    fill_all_tables(owner)
    with database.read() as session:
        row_counts = count_rows_by_table(session)
    assert all(row_counts[table.name] for table in list_tenant_tables())

    delete_account(owner)

    with database.read() as session:
        assert {name for name, count in count_rows_by_table(session).items() if count} == set()
    assert owner.client.get("/sync").status_code == 401


def test_deletion_keeps_every_row_of_other_accounts(
    other_owner, account_factory, database, delete_account
):
    fill_all_tables(other_owner)
    with database.read() as session:
        expected_counts = count_rows_by_table(session)
    account = account_factory()
    fill_all_tables(account)

    delete_account(account)

    with database.read() as session:
        assert count_rows_by_table(session) == expected_counts


def test_every_table_is_deleted_with_its_organization_or_user():
    deleted_names = {"organizations", "users"}
    for table in Base.metadata.sorted_tables:
        cascading_keys = [key for key in table.foreign_keys if key.ondelete == "CASCADE"]
        if any(key.column.table.name in deleted_names for key in cascading_keys):
            deleted_names.add(table.name)

    assert set(Base.metadata.tables) - deleted_names == UNOWNED_TABLE_NAMES - {"organizations"}


def test_no_reference_to_a_user_blocks_their_deletion():
    keys = [key for table in Base.metadata.sorted_tables for key in table.foreign_keys]

    assert [key for key in keys if key.column.table.name == "users" and not key.ondelete] == []


def test_deletion_removes_uploaded_files(owner, database, settings, delete_account):
    fill_all_tables(owner)
    with database.read() as session:
        path = get_upload_path(settings, session.scalar(select(deletion.ReportImport.id)))
    path.parent.mkdir(parents=True)
    path.write_text("report")

    delete_account(owner)

    assert not path.exists()


def test_job_finishes_the_purge_of_a_large_organization(
    owner, database, worker, delete_account, monkeypatch
):
    monkeypatch.setattr(deletion, "BATCH_ROW_COUNT", 2)
    monkeypatch.setattr(deletion, "BATCHES_PER_STEP", 2)
    for _ in range(5):
        owner.add_order(Line(owner.add_product()))

    delete_account(owner)
    with database.read() as session:
        assert session.get(Organization, owner.organization_id) is not None
    worker.run_due_jobs()

    with database.read() as session:
        assert sum(count_rows_by_table(session).values()) == 0


def test_deletion_succeeds_although_the_first_purge_step_fails(
    owner, client, mailer, app, database, worker, monkeypatch
):
    client.post("/auth/request-code", json={"email": owner.email})
    code = re.search(r"\d{6}", mailer.sent_mails[-1].subject)[0]
    monkeypatch.setattr(router, "purge_organization", Mock(side_effect=OSError))
    lenient_client = TestClient(app, headers=owner.client.headers, raise_server_exceptions=False)

    response = lenient_client.post("/account/deletion", json={"code": code})
    worker.run_due_jobs()

    assert response.status_code == 204
    with database.read() as session:
        assert session.get(Organization, owner.organization_id) is None


def test_deletion_requires_a_valid_code(owner):
    response = owner.client.post("/account/deletion", json={"code": "000000"})

    assert response.json()["code"] == "invalid_code"
    assert owner.client.get("/sync").status_code == 200


def test_staff_keep_their_login_when_the_owner_is_deleted(owner, delete_account):
    member = owner.add_member(Role.OPERATOR)

    delete_account(owner)

    state = member.client.get("/sync").json()["account"]
    assert (state["role"], state["tier"]) == ("owner", "none")


def test_deleting_a_member_keeps_the_organization(owner, delete_account):
    owner.add_order(Line(owner.add_product()))

    delete_account(owner.add_member(Role.OPERATOR))

    assert len(owner.client.get("/team").json()["members"]) == 1
    assert len(owner.client.get("/orders").json()["items"]) == 1


def test_subscription_can_be_restored_to_a_new_account(
    owner, other_owner, apple_store, delete_account
):
    purchase = purchase_subscription(owner, apple_store)
    assert owner.client.get("/account").json()["organizations"][0]["has_renewing_subscription"]

    delete_account(owner)

    assert restore_order(other_owner, purchase.order_number).status_code == 200
