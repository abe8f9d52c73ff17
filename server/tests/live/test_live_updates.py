from contextlib import contextmanager

import pytest
from sqlalchemy import delete
from starlette.websockets import WebSocketDisconnect

from tallyport.database import Database
from tallyport.live import versions
from tallyport.live.router import ACCESS_DENIED_CLOSE_CODE
from tallyport.models.accounts import Membership, Role


@pytest.fixture(autouse=True)
def _fast_polling(monkeypatch, app, services):
    monkeypatch.setattr(versions, "POLL_INTERVAL_SECONDS", 0.01)
    app.state.version_reader = versions.VersionReader(services)


@contextmanager
def connect_socket(account, **greeting):
    with account.client.websocket_connect("/live") as socket:
        socket.send_json({"token": account.token, **greeting})
        yield socket


def assert_access_denied(socket):
    with pytest.raises(WebSocketDisconnect) as error_info:
        socket.receive_json()
    assert error_info.value.code == ACCESS_DENIED_CLOSE_CODE


def test_announces_a_write_through_another_connection_pool(owner, database_url):
    other_database = Database(database_url)
    with connect_socket(owner) as socket:
        version = socket.receive_json()["version"]
        with other_database.write_organization(owner.organization_id):
            pass

        assert socket.receive_json() == {"version": version + 1}
    other_database.close()


@pytest.mark.parametrize("token", ["forged", None, 12])
def test_refuses_an_invalid_token(owner, token):
    with connect_socket(owner, token=token) as socket:
        assert_access_denied(socket)


def test_refuses_another_organization(owner, other_owner):
    with connect_socket(owner, organization_id=other_owner.organization_id) as socket:
        assert_access_denied(socket)


def test_closes_when_the_member_is_removed(owner):
    viewer = owner.add_member(Role.VIEWER)
    with connect_socket(viewer) as socket:
        socket.receive_json()
        with owner.write() as session:
            session.execute(delete(Membership).filter_by(user_id=viewer.user_id))

        assert_access_denied(socket)


def test_closes_on_sign_out(owner):
    with connect_socket(owner) as socket:
        socket.receive_json()
        owner.client.post("/auth/sign-out", json={})

        assert_access_denied(socket)
