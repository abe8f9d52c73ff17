import type { Entitlement, PaidTier } from '@/lib/api/generated';
import { createServerBilling } from '@/services/billing/createServerBilling';
import type { BillingService, ServerRequester } from '@/services/billing/types';

export type PurchaseBehavior = 'immediate' | 'cancelled' | 'delayed';

/** Stands in for the app store. It keeps the bought tier in memory and tells the dev server. */
export class FakeBilling {
  private purchasedTier: PaidTier | null = null;
  /** Refreshes that still return the old entitlement, or null when no purchase is waiting. */
  private staleRefreshCount: number | null = null;

  constructor(
    public behavior: PurchaseBehavior = 'immediate',
    public delayedRefreshCount = 3,
  ) {}

  /** Ends the delay: the next refresh returns the new entitlement. */
  confirmPurchase(): void {
    this.staleRefreshCount = 0;
  }

  readonly createService = (requestServer: ServerRequester): BillingService => {
    const serverBilling = createServerBilling(requestServer);
    const reportPurchase = () => {
      this.staleRefreshCount = null;
      return requestServer<Entitlement>({
        url: '/dev/billing/purchase',
        method: 'POST',
        body: { tier: this.purchasedTier },
      });
    };

    return {
      getEntitlement: () => {
        if (this.staleRefreshCount === 0) return reportPurchase();
        if (this.staleRefreshCount !== null) this.staleRefreshCount -= 1;
        return serverBilling.getEntitlement();
      },
      purchase: async (tier) => {
        if (this.behavior === 'cancelled') return 'cancelled';
        this.purchasedTier = tier;
        this.staleRefreshCount = this.behavior === 'delayed' ? this.delayedRefreshCount : 0;
        return 'submitted';
      },
      restore: (orderNumber) =>
        this.purchasedTier && !orderNumber ? reportPurchase() : serverBilling.restore(orderNumber),
    };
  };
}
