import json
import logging

import pytest

from tallyport.operations.logs import JsonFormatter


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, "tallyport")
    return lambda: [
        JsonFormatter().format(record)
        for record in caplog.records
        if record.name.startswith("tallyport")
    ]


def test_request_is_logged_without_its_query_or_token(owner, read_log):
    owner.client.get("/orders", params={"search": "private-text"})

    [line] = read_log()

    assert (json.loads(line)["path"], json.loads(line)["status"]) == ("/orders", 200)
    assert "private-text" not in line
    assert owner.token not in line


def test_message_of_a_library_exception_is_omitted(read_log):
    try:
        int("Atzr|refresh-token")
    except ValueError:
        logging.getLogger("tallyport.jobs").exception("job failed")

    [line] = read_log()

    assert json.loads(line)["exception"]["type"] == "builtins.ValueError"
    assert "refresh-token" not in line


def test_email_address_is_redacted(read_log):
    logging.getLogger("tallyport.jobs").warning("bounce from %s", "x1@marketplace.amazon.com")

    assert json.loads(read_log()[0])["message"] == "bounce from [email]"
