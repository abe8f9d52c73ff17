"""Uploads a report through the API and runs its job."""

from typing import Any

from tallyport.imports.jobs import IMPORT_JOBS
from tallyport.imports.queue import IMPORT_JOB_NAME
from tallyport.jobs.runner import JobRunner
from tests.factories import Account


def post_report(account: Account, content: bytes, **fields: str) -> str:
    files = {"file": ("report.txt", content)}
    response = account.client.post("/imports/reports", files=files, data=fields)
    assert response.status_code == 202, response.text
    return response.json()["id"]


def run_imports(account: Account) -> None:
    runner = JobRunner(account.services, IMPORT_JOBS)
    while runner.run_next_job([IMPORT_JOB_NAME], should_raise=True):
        pass


def import_report(account: Account, content: bytes, **fields: str) -> dict[str, Any]:
    import_id = post_report(account, content, **fields)
    run_imports(account)
    return account.client.get(f"/imports/{import_id}").json()
