import pytest
from fastapi.testclient import TestClient

from tallyport.api.body_limit import MAX_BODY_BYTE_COUNT
from tallyport.main import create_app
from tallyport.services import Adapters


@pytest.fixture
def web_client(settings, clock, mailer, http_client, tmp_path):
    settings.web_directory = tmp_path / "web"
    (settings.web_directory / "_expo/static").mkdir(parents=True)
    (settings.web_directory / "index.html").write_text("<title>Tallyport</title>")
    (settings.web_directory / "_expo/static/index-1a2b.js").write_text("")
    with TestClient(create_app(settings, Adapters(clock, mailer, http_client))) as client:
        yield client


def test_deep_link_serves_the_web_app_with_security_headers(web_client):
    response = web_client.get("/app/orders/12", headers={"Accept": "text/html"})

    assert response.text == "<title>Tallyport</title>"
    assert "frame-ancestors 'none'" in response.headers["Content-Security-Policy"]
    assert response.headers["Cache-Control"] == "no-store"


def test_hashed_file_is_cached(web_client):
    assert "immutable" in web_client.get("/_expo/static/index-1a2b.js").headers["Cache-Control"]


def test_unknown_route_has_the_error_body(client):
    assert client.get("/unknown").json()["code"] == "not_found"


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused(client, is_chunked):
    body = b" " * (MAX_BODY_BYTE_COUNT + 1)

    response = client.post("/auth/request-code", content=iter([body]) if is_chunked else body)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
