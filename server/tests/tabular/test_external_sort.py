import random
from contextlib import closing

from tallyport.tabular.external_sort import ExternalSorter


def test_spilled_runs_merge_in_stable_order() -> None:
    generator = random.Random(1)
    items = [(generator.randrange(50), index) for index in range(1_000)]

    with closing(ExternalSorter[tuple[int, int]](lambda item: item[0], run_length=230)) as sorter:
        for item in items:
            sorter.add_item(item)

        assert list(sorter.iterate_sorted()) == sorted(items)
