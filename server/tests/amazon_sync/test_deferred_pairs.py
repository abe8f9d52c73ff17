"""The pairing of deferred transactions with their releases."""

from datetime import UTC, datetime

from tallyport.store_sync.deferred_pairs import PairMember, find_repeated_ids


def build_member(transaction_id, day, *, is_deferred=False, counterpart_id=None):
    posted_at = datetime(2026, 7, day, tzinfo=UTC)
    return PairMember(transaction_id, "key", posted_at, is_deferred, counterpart_id)


def test_equal_transactions_without_a_deferral_both_count():
    assert find_repeated_ids([build_member("A", 1), build_member("B", 2)]) == set()


def test_one_deferral_claims_one_later_release():
    members = [build_member("A", 1), build_member("B", 2, is_deferred=True)]
    members += [build_member("C", 3), build_member("D", 4)]

    assert find_repeated_ids(members) == {"C"}


def test_linked_deferral_claims_no_other_release():
    members = [build_member("A", 1, is_deferred=True), build_member("B", 2)]
    members.append(build_member("C", 3, counterpart_id="A"))

    assert find_repeated_ids(members) == {"C"}
