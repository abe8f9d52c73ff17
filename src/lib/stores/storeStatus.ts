import type { StoreResponse } from '@/lib/api/generated';

const RENEWAL_NOTICE_MS = 30 * 24 * 60 * 60 * 1000;

export type StoreCondition =
  'connected' | 'importing' | 'renewalDue' | 'revoked' | 'error' | 'uploaded' | 'disconnected';

export function isImportingHistory({ status, backfill }: StoreResponse): boolean {
  return status === 'active' && backfill !== null && !backfill.is_complete;
}

/** The one state that the seller most needs to know about `store` at `serverTime`. */
export function getStoreCondition(store: StoreResponse, serverTime: string): StoreCondition {
  const { status, reauthorization_due_at: dueAt } = store;
  if (status === 'uploaded') return store.seller_id === null ? 'uploaded' : 'disconnected';
  if (status === 'revoked' || status === 'error') return status;
  if (dueAt !== null && Date.parse(dueAt) - Date.parse(serverTime) <= RENEWAL_NOTICE_MS) {
    return 'renewalDue';
  }
  return isImportingHistory(store) ? 'importing' : 'connected';
}
