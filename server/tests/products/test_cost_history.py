from datetime import date

from hypothesis import given
from hypothesis import strategies as st

from tallyport.models.products import EARLIEST_COST_DATE
from tallyport.products.costs import CostHistory, compute_cost_history

JULY = date(2026, 7, 1)
AUGUST = date(2026, 8, 1)


def test_first_cost_covers_all_history() -> None:
    assert compute_cost_history({}, 500, JULY) == {EARLIEST_COST_DATE: 500}


def test_dated_edit_keeps_the_earlier_cost() -> None:
    history = compute_cost_history({EARLIEST_COST_DATE: 500}, 600, JULY)
    assert history == {EARLIEST_COST_DATE: 500, JULY: 600}


def test_correction_replaces_all_history() -> None:
    history = compute_cost_history({EARLIEST_COST_DATE: 500, JULY: 600}, 700, None)
    assert history == {EARLIEST_COST_DATE: 700}


def test_clearing_removes_all_history() -> None:
    assert compute_cost_history({EARLIEST_COST_DATE: 500, JULY: 600}, None, AUGUST) == {}


def test_reverting_on_the_same_day_removes_the_entry() -> None:
    history = compute_cost_history({EARLIEST_COST_DATE: 500, JULY: 600}, 500, JULY)
    assert history == {EARLIEST_COST_DATE: 500}


@given(st.lists(st.tuples(st.sampled_from([None, 0, 1, 2]), st.sampled_from([None, JULY, AUGUST]))))
def test_every_edit_is_idempotent(edits: list[tuple[int | None, date | None]]) -> None:
    history: CostHistory = {}
    for edit in edits:
        history = compute_cost_history(history, *edit)
        assert compute_cost_history(history, *edit) == history
