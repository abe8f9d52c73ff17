from email.utils import parseaddr
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tallyport.auth.access import AllInclusiveOperator, AllInclusiveViewer
from tallyport.feedback.campaigns import (
    activate_campaign,
    add_campaign,
    calculate_coverage,
    deactivate_campaign,
    edit_campaign,
    get_campaign,
)
from tallyport.feedback.deletion import start_campaign_purge
from tallyport.feedback.history import load_campaigns, load_send_page
from tallyport.feedback.previews import EXAMPLE_VALUES, find_preview_values, send_test_mail
from tallyport.feedback.schemas import (
    FeedbackActivation,
    FeedbackCampaignCreation,
    FeedbackCampaignDetail,
    FeedbackCampaignList,
    FeedbackCampaignUpdate,
    FeedbackCoverage,
    FeedbackSendPage,
    FeedbackSendQuery,
    FeedbackTemplate,
)
from tallyport.models.feedback import FeedbackCampaign

router = APIRouter(prefix="/feedback-campaigns", tags=["feedback"])


@router.get("")
def list_feedback_campaigns(caller: AllInclusiveViewer) -> FeedbackCampaignList:
    with caller.read() as session:
        preview_values = find_preview_values(session, caller.organization_id)
        return FeedbackCampaignList(
            items=load_campaigns(session, caller.organization_id),
            sender_address=parseaddr(caller.services.settings.smtp.sender)[1],
            preview_values=preview_values or EXAMPLE_VALUES,
            has_preview_order=preview_values is not None,
        )


@router.post("", status_code=201)
def create_feedback_campaign(
    caller: AllInclusiveOperator, body: FeedbackCampaignCreation
) -> FeedbackCampaignDetail:
    with caller.write() as session:
        add_campaign(session, caller.organization_id, body, caller.now)
        return load_campaigns(session, caller.organization_id, body.id)[0]


@router.post("/test-mails", status_code=204)
def send_feedback_test_mail(caller: AllInclusiveOperator, body: FeedbackTemplate) -> None:
    """Send the rendered template to the caller's own address."""
    send_test_mail(caller, body)


@router.put("/{campaign_id}")
def update_feedback_campaign(
    caller: AllInclusiveOperator, campaign_id: UUID, body: FeedbackCampaignUpdate
) -> FeedbackCampaignDetail:
    with caller.write() as session:
        edit_campaign(get_campaign(session, caller, campaign_id), body)
        return load_campaigns(session, caller.organization_id, campaign_id)[0]


@router.delete("/{campaign_id}", status_code=204)
def delete_feedback_campaign(caller: AllInclusiveOperator, campaign_id: UUID) -> None:
    """Its attempted and skipped sends stay, without a campaign. A repeated request succeeds."""
    with caller.write() as session:
        if session.get(FeedbackCampaign, campaign_id) is not None:
            campaign = caller.get_record(session, FeedbackCampaign, campaign_id)
            start_campaign_purge(session, campaign, caller.now)


@router.get("/{campaign_id}/coverage")
def get_feedback_coverage(caller: AllInclusiveViewer, campaign_id: UUID) -> FeedbackCoverage:
    with caller.read() as session:
        campaign = get_campaign(session, caller, campaign_id)
        return calculate_coverage(session, campaign, caller.now)


@router.put("/{campaign_id}/activation", status_code=204)
def set_feedback_activation(
    caller: AllInclusiveOperator, campaign_id: UUID, body: FeedbackActivation
) -> None:
    with caller.write() as session:
        campaign = get_campaign(session, caller, campaign_id)
        if body.is_active:
            activate_campaign(session, campaign, caller.now)
        else:
            deactivate_campaign(session, campaign)


@router.get("/{campaign_id}/sends")
def list_feedback_sends(
    caller: AllInclusiveViewer, campaign_id: UUID, query: Annotated[FeedbackSendQuery, Query()]
) -> FeedbackSendPage:
    with caller.read() as session:
        campaign = get_campaign(session, caller, campaign_id)
        return load_send_page(session, campaign, query, caller.now)
