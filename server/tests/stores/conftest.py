import httpx
import pytest

RETURN_URL = "tallyport://connect-store"


@pytest.fixture
def visit_consent_page(amazon_http_client, seller):
    """Start an authorization, consent at Amazon, and return the address of the callback."""

    def visit(account, /, **form):
        body = {"region": "na", "return_url": RETURN_URL}
        url = account.client.post("/stores/connect", json=body).json()["authorization_url"]
        return amazon_http_client.post(url, data={"account": seller.id} | form).headers["location"]

    return visit


@pytest.fixture
def open_callback(client):
    """Open the callback as the browser does, and return the parameters of the return link."""

    def open_url(url):
        response = client.get(url, follow_redirects=False)
        link = response.headers["location"]
        assert link.startswith(f"{RETURN_URL}?")
        return dict(httpx.URL(link).params)

    return open_url


@pytest.fixture
def authorize_store(visit_consent_page, open_callback):
    def authorize(account, /, **form):
        parameters = open_callback(visit_consent_page(account, **form))
        return account.client.post("/stores/confirm", json=parameters)

    return authorize
