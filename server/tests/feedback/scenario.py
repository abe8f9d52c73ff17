"""A connected store whose orders exist both in the database and at fake Amazon."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select, update

from dev.fake_amazon.records import OrderLine
from tallyport.enums import Channel
from tallyport.models.feedback import FeedbackSend
from tallyport.models.stores import Store, StoreMarketplace
from tests.factories import Line

BUYER_ADDRESS = "x7k2@marketplace.amazon.com"
EMAIL_FIELDS = {"method": "custom_email", "is_sender_approved": True}
CREATE_OPERATION = "createProductReviewAndSellerFeedbackSolicitation"


def build_campaign_body(**fields):
    return {
        "id": str(uuid4()),
        "name": "Reviews",
        "subject": "Order {order_id}",
        "body": "Hi {buyer_first_name}, how is {product_name}?",
        "delay_days": 7,
    } | fields


class Scenario:
    def __init__(self, owner, seller, worker, clock, mailer):
        self.owner, self.seller, self.worker = owner, seller, worker
        self.clock, self.mailer, self.client = clock, mailer, owner.client
        self.connect_store()

    def connect_store(self):
        self.product = self.owner.add_product("MUG", title="Mug")
        token = self.owner.services.cipher.encrypt_text(self.seller.refresh_token)
        with self.owner.write() as session:
            session.execute(
                update(Store).values(seller_id=self.seller.id, encrypted_refresh_token=token)
            )
            session.execute(update(StoreMarketplace).values(is_participating=True))

    def add_order(self, delivered_days_ago=8, *, is_fba=False, **order_fields):
        delivered_at = self.clock.get_time() - timedelta(days=delivered_days_ago)
        purchased_at = delivered_at - timedelta(days=3)
        amazon_order = self.seller.add_order(
            purchased_at, [OrderLine("MUG", 1, 2000)], is_fba=is_fba, buyer_email=BUYER_ADDRESS
        )
        line = Line(self.product, channel=Channel.FBA if is_fba else Channel.FBM)
        defaults = {"amazon_order_id": amazon_order.id, "estimated_delivery_at": delivered_at}
        return self.owner.add_order(line, purchased_at=purchased_at, **defaults | order_fields)

    def add_campaign(self, *, is_active=True, **fields):
        """Return the campaign's path."""
        response = self.client.post("/feedback-campaigns", json=build_campaign_body(**fields))
        path = f"/feedback-campaigns/{response.raise_for_status().json()['id']}"
        if is_active:
            self.set_activation(path, is_active=True)
        return path

    def set_activation(self, path, *, is_active):
        self.client.put(f"{path}/activation", json={"is_active": is_active}).raise_for_status()

    def queue_orders(self):
        self.worker.runner.run_next_job(["queue_feedback"], should_raise=True)

    def run_jobs(self, *, days=0, hours=0):
        """Skip `days` at once, then run every job that is due within `hours` and a minute."""
        self.clock.advance_to(self.clock.get_time() + timedelta(days=days))
        self.worker.run_jobs_for(timedelta(hours=hours, minutes=1))

    def read_sends(self):
        with self.owner.services.database.read() as session:
            return list(session.scalars(select(FeedbackSend).order_by("amazon_order_id")))

    def read_results(self):
        return [(send.status, send.reason) for send in self.read_sends()]

    def count_messages(self):
        return len(self.mailer.sent_mails) + len(self.seller.solicited_order_ids)
