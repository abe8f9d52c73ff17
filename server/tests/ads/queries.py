from datetime import date

TODAY = date(2026, 7, 15)
YESTERDAY = date(2026, 7, 14)
JULY = {"currency": "USD", "start_date": "2026-07-01", "end_date": "2026-08-01"}


def fetch_json(account, path, **parameters):
    response = account.client.get(path, params=JULY | parameters)
    assert response.status_code == 200, response.text
    return response.json()


def list_rows(account, level, **parameters):
    return fetch_json(account, "/ads/rows", level=level, **parameters)["items"]


def fetch_summary(account, **parameters):
    return fetch_json(account, "/ads/summary", **parameters)


def fetch_connection(account):
    [connection] = account.client.get("/ads/connections").json()["connections"]
    return connection
