"""One row of a ranking, with its figures by day."""

import numpy as np

from tallyport.analytics.catalog import get_product_groups
from tallyport.analytics.rankings import Ranking, build_figures, build_rows, load_ranking
from tallyport.analytics.reader import SalesReader
from tallyport.analytics.schemas import (
    DailySalesFigures,
    RankingDetail,
    RankingDetailQuery,
    RankingDimension,
    RankingQuery,
)
from tallyport.analytics.statements import (
    BUYER_TOTALS_BY_DATE,
    PRODUCT_TOTALS_BY_DATE,
    UNKNOWN_KEY,
)
from tallyport.errors import NotFoundError


def load_ranking_detail(reader: SalesReader, query: RankingDetailQuery) -> RankingDetail:
    ranking_query = RankingQuery.model_validate(query.model_dump())
    if query.dimension == RankingDimension.CUSTOMER and query.key == UNKNOWN_KEY:
        # No index finds the orders without a buyer key, so their days are not summed.
        ranking = _select_row(load_ranking(reader, ranking_query), query.key)
        return RankingDetail(row=build_rows(reader, ranking_query, ranking, [0])[0], days=[])
    parameters = reader.scope.get_parameters(query.date_range)
    if query.dimension == RankingDimension.CUSTOMER:
        ranking = _load_customer(reader, query)
        statement = BUYER_TOTALS_BY_DATE
        parameters["buyer_keys"] = [query.key]
    else:
        parameters["product_ids"] = _find_product_ids(reader, query)
        statement = PRODUCT_TOTALS_BY_DATE
        ranking = _select_row(load_ranking(reader, ranking_query), query.key)
    rows = reader.session.connection().execute(statement, parameters).mappings()
    days = [DailySalesFigures(date=row["date"], **dict(build_figures(dict(row)))) for row in rows]
    return RankingDetail(
        row=build_rows(reader, ranking_query, ranking, [0])[0],
        days=sorted(days, key=lambda day: day.date),
    )


def _load_customer(reader: SalesReader, query: RankingDetailQuery) -> Ranking:
    if not query.key.isascii():
        raise NotFoundError("record", query.key)
    totals = reader.sum_buyers([query.key], query.date_range, is_partial=False)
    return Ranking(totals.align_rows(np.array([query.key.encode()])), None)


def _find_product_ids(reader: SalesReader, query: RankingDetailQuery) -> list[int]:
    groups = get_product_groups(reader, query.dimension)
    product_ids: list[int] = groups.product_ids[groups.group_keys == query.key].tolist()
    if not product_ids:
        raise NotFoundError("record", query.key)
    return product_ids


def _select_row(ranking: Ranking, key: str) -> Ranking:
    keys = np.array([key]).astype(ranking.current.keys.dtype.type)
    previous = None if ranking.previous is None else ranking.previous.align_rows(keys)
    return Ranking(ranking.current.align_rows(keys), previous)
