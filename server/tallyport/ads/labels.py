"""The names of campaigns and keywords."""

from collections.abc import Collection
from typing import NamedTuple

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tallyport.ads.schemas import AdSubject
from tallyport.ads.scope import AdScope
from tallyport.errors import NotFoundError
from tallyport.models.ads import AdCampaign, AdKeyword, AdMatchType


class CampaignLabel(NamedTuple):
    name: str
    is_automatic: bool
    """Reports do not state it. It holds if Amazon chose every one of the campaign's targets."""


class KeywordLabel(NamedTuple):
    text: str
    match_type: AdMatchType


def load_campaign_labels(
    session: Session, scope: AdScope, campaign_ids: Collection[str]
) -> dict[str, CampaignLabel]:
    has_target = exists().where(
        AdKeyword.profile_id == AdCampaign.profile_id,
        AdKeyword.campaign_id == AdCampaign.campaign_id,
    )
    has_manual_target = has_target.where(AdKeyword.match_type != AdMatchType.AUTOMATIC)
    rows = session.execute(
        select(AdCampaign.campaign_id, AdCampaign.name, has_target & ~has_manual_target).where(
            AdCampaign.profile_id.in_(scope.profile_ids), AdCampaign.campaign_id.in_(campaign_ids)
        )
    )
    return {key: CampaignLabel(name, is_automatic) for key, name, is_automatic in rows}


def load_keyword_labels(
    session: Session, scope: AdScope, campaign_ids: Collection[str]
) -> dict[tuple[str, str], KeywordLabel]:
    """Return the labels by campaign id and keyword id."""
    keyword = AdKeyword
    rows = session.execute(
        select(keyword.campaign_id, keyword.keyword_id, keyword.text, keyword.match_type).where(
            keyword.profile_id.in_(scope.profile_ids), keyword.campaign_id.in_(campaign_ids)
        )
    )
    return {
        (row.campaign_id, row.keyword_id): KeywordLabel(row.text, row.match_type) for row in rows
    }


def load_subject(session: Session, scope: AdScope) -> AdSubject | None:
    campaign_id, keyword_id = scope.campaign_id, scope.keyword_id
    if campaign_id is None:
        return None
    campaign = load_campaign_labels(session, scope, [campaign_id]).get(campaign_id)
    keywords = load_keyword_labels(session, scope, [campaign_id]) if keyword_id else {}
    keyword = keywords.get((campaign_id, keyword_id or ""))
    if campaign is None or (keyword_id and keyword is None):
        raise NotFoundError("record", keyword_id if campaign else campaign_id)
    return AdSubject(
        campaign_name=campaign.name,
        is_automatic=campaign.is_automatic,
        keyword_text=keyword.text if keyword else None,
        match_type=keyword.match_type if keyword else None,
    )
