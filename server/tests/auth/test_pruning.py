from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tallyport.auth.pruning import PRUNE_JOB
from tallyport.models.auth import AuthSession, SignInCode, SignInLockout


@pytest.mark.parametrize(
    ("elapsed_days", "expected_row_counts"), [(0, [1, 1, 1]), (2, [0, 0, 1]), (181, [0, 0, 0])]
)
def test_prunes_only_expired_records(
    owner, database, clock, worker, elapsed_days, expected_row_counts
):
    owner.client.post("/auth/request-code", json={"email": owner.email})
    clock.advance_by(timedelta(days=elapsed_days))
    worker.runner.schedule_periodic_jobs()

    worker.runner.run_next_job([PRUNE_JOB.name], should_raise=True)

    with database.read() as session:
        row_counts = [
            session.scalar(select(func.count()).select_from(model))
            for model in (SignInCode, SignInLockout, AuthSession)
        ]
    assert row_counts == expected_row_counts
