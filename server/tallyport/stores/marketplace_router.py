"""The marketplaces in which a seller can have a store."""

from fastapi import APIRouter
from pydantic import BaseModel

from tallyport.auth.access import Viewer
from tallyport.enums import Region
from tallyport.marketplaces import MARKETPLACES

router = APIRouter(tags=["stores"])


class SupportedMarketplace(BaseModel):
    id: str
    region: Region
    country_code: str
    domain: str


@router.get("/marketplaces")
def list_marketplaces(_caller: Viewer) -> list[SupportedMarketplace]:
    """List all of Amazon's marketplaces, each region's main one first."""
    return [
        SupportedMarketplace(
            id=marketplace.id,
            region=marketplace.region,
            country_code=marketplace.country_code,
            domain=f"amazon.{marketplace.domain_suffix}",
        )
        for marketplace in MARKETPLACES
    ]
