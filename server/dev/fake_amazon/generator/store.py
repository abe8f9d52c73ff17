"""Assembles a generated seller."""

from datetime import timedelta

from dev.fake_amazon.generator.demand import NEW_PRODUCT_AGE_DAYS, GeneratedListing
from dev.fake_amazon.generator.options import StoreOptions
from dev.fake_amazon.generator.products import (
    GeneratedProduct,
    Trait,
    convert_amount,
    convert_price,
    create_barcode,
    create_products,
)
from dev.fake_amazon.generator.simulation import StoreSimulation
from dev.fake_amazon.generator.unlisted_items import create_unlisted_items
from dev.fake_amazon.records import Listing
from dev.fake_amazon.seller import Seller
from tallyport.marketplaces import MARKETPLACES_BY_ID

_FBM_SHIPPING_AMOUNT = 499


def generate_seller(options: StoreOptions) -> Seller:
    """Return a seller whose records depend only on `options` and on the time of a request."""
    marketplace_ids = list(options.marketplace_ids)
    seller = Seller(
        options.seller_id, options.name, marketplace_ids, create_unlisted_items(marketplace_ids)
    )
    entries = []
    for index, product in enumerate(create_products(options.sku_count)):
        is_exported = product.is_fba and index % 4 < 2 and product.popularity > 10
        for marketplace_id in marketplace_ids if is_exported else marketplace_ids[:1]:
            listing = _add_listing(seller, options, product, index, marketplace_id)
            entries.append(GeneratedListing(product, listing))
    seller.simulation = StoreSimulation(options, entries)
    seller.simulation.update_listings(options.created_at)
    return seller


def _add_listing(
    seller: Seller,
    options: StoreOptions,
    product: GeneratedProduct,
    index: int,
    marketplace_id: str,
) -> Listing:
    currency = MARKETPLACES_BY_ID[marketplace_id].currency
    age_days = NEW_PRODUCT_AGE_DAYS if product.trait is Trait.NEW else options.day_count + 1
    created_on = options.get_date(options.creation_day_index) - timedelta(days=age_days)
    listing = seller.add_listing(
        product.sku,
        convert_price(product.price, currency),
        title=product.title,
        brand=product.brand,
        category=product.category,
        barcode=create_barcode(index),
        marketplace_id=marketplace_id,
        is_fba=product.is_fba,
        shipping_amount=0 if product.is_fba else convert_amount(_FBM_SHIPPING_AMOUNT, currency),
        created_at=options.home_marketplace.get_day_start(created_on) + timedelta(hours=12),
    )
    home_currency = options.home_marketplace.currency
    listing.item.fba_fee_amount = convert_amount(product.fba_fee_amount, home_currency)
    return listing
