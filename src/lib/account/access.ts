import type { Role, StoreStatus, Tier } from '@/lib/api/generated';

/** The app's mirror of what the server enforces for a feature. */
export interface AccessRequirements {
  /** The lowest tier that includes the feature. */
  tier?: Tier;
  /** The lowest role that may use it. */
  role?: Role;
  /** `any` accepts a store fed by uploads; `amazon` needs one that Amazon has authorized. */
  store?: 'any' | 'amazon';
}

export type AccessRefusal =
  | { reason: 'role'; role: Exclude<Role, 'viewer'> }
  | { reason: 'tier'; tier: Tier; needsAmazon?: true }
  | { reason: 'noStore' }
  | { reason: 'needsAmazon' };

interface AccountAccess {
  role: Role;
  tier: Tier;
  stores: { status: StoreStatus }[];
}

const TIER_RANKS: Record<Tier, number> = { none: 0, starter: 1, all_inclusive: 2 };
const ROLE_RANKS: Record<Role, number> = { viewer: 0, operator: 1, owner: 2 };

export function meetsTier(tier: Tier, requiredTier: Tier = 'none'): boolean {
  return TIER_RANKS[tier] >= TIER_RANKS[requiredTier];
}

export function meetsRole(role: Role, requiredRole: Role = 'viewer'): boolean {
  return ROLE_RANKS[role] >= ROLE_RANKS[requiredRole];
}

/**
 * The first requirement that `account` does not meet, or null. A missing store precedes a locked
 * tier, because an upgrade would show nothing without one.
 */
export function findAccessRefusal(
  account: AccountAccess,
  { role, tier, store }: AccessRequirements = {},
): AccessRefusal | null {
  const connectedStores = account.stores.filter(({ status }) => status !== 'pending');

  if (role && role !== 'viewer' && !meetsRole(account.role, role)) return { reason: 'role', role };
  if (store && connectedStores.length === 0) return { reason: 'noStore' };
  const needsAmazon =
    store === 'amazon' && connectedStores.every(({ status }) => status === 'uploaded');
  if (tier && !meetsTier(account.tier, tier)) {
    return { reason: 'tier', tier, ...(needsAmazon && { needsAmazon }) };
  }
  return needsAmazon ? { reason: 'needsAmazon' } : null;
}
