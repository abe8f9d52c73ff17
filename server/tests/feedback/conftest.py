import pytest

from tests.feedback.scenario import Scenario


@pytest.fixture
def scenario(owner, seller, worker, clock, mailer) -> Scenario:
    return Scenario(owner, seller, worker, clock, mailer)
