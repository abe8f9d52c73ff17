from collections.abc import Iterator

import pytest
from fastapi.testclient import TestClient

from dev.application import create_dev_app
from dev.options import DevOptions
from tests.fixtures.database import prepare_empty_database


@pytest.fixture(scope="module")
def dev_client(
    request: pytest.FixtureRequest, tmp_path_factory: pytest.TempPathFactory
) -> Iterator[TestClient]:
    """Serve without the lifespan, so that no worker changes rows in the background."""
    directory = tmp_path_factory.mktemp("access")
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("DATABASE_URL", prepare_empty_database(request, directory))
        monkeypatch.setattr("dev.application.upgrade_database", lambda _database: None)
        app = create_dev_app(DevOptions(port=8000, data_directory=directory))
    yield TestClient(app)
    app.state.services.database.close()
