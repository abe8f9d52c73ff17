import type { Entitlement, PaidTier } from '@/lib/api/generated';
import type { ApiRequest } from '@/lib/api/transport';

/** `submitted` means that the store has the purchase. Only the entitlement proves payment. */
export type PurchaseOutcome = 'submitted' | 'cancelled';

/** Every method rejects with an ApiError. */
export interface BillingService {
  getEntitlement(): Promise<Entitlement>;
  purchase(tier: PaidTier): Promise<PurchaseOutcome>;
  /** Refreshes the organization's subscriptions, or binds the one on a receipt. */
  restore(orderNumber?: string): Promise<Entitlement>;
}

/** Sends a request as the signed-in user, in their current organization. */
export type ServerRequester = <Response>(request: ApiRequest) => Promise<Response>;

export type BillingFactory = (requestServer: ServerRequester) => BillingService;
