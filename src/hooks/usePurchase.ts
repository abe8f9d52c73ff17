import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/toast';
import { meetsTier } from '@/lib/account/access';
import type { PaidTier } from '@/lib/api/generated';
import { refreshAccount } from '@/store/accountSync';
import { useAppDispatch } from '@/store/hooks';

import { useAccount } from './useAccount';
import { useBilling } from './useBilling';

const POLLING_INTERVAL_MS = 2_000;
// A count and not a deadline, because timers pause while the store's app is in front.
const MAX_POLL_COUNT = 60;

export interface Purchase {
  tier: PaidTier;
  status: 'opening' | 'waiting' | 'unconfirmed' | 'cancelled' | 'failed';
  error?: unknown;
}

/** Starts a purchase, then polls the entitlement until the server has verified it. */
export function usePurchase() {
  const { t } = useTranslation(['billing', 'navigation']);
  const billing = useBilling();
  const dispatch = useAppDispatch();
  const { tier: currentTier } = useAccount();
  const [lastPurchase, setPurchase] = useState<Purchase | null>(null);
  const awaitedTier = lastPurchase?.status === 'waiting' ? lastPurchase.tier : null;

  // The tier can also arrive through a restore or a sync.
  if (lastPurchase && meetsTier(currentTier, lastPurchase.tier)) setPurchase(null);

  useEffect(() => {
    if (awaitedTier === null) return;
    let isActive = true;
    let timer: ReturnType<typeof setTimeout>;

    async function pollEntitlement(tier: PaidTier, pollCount: number) {
      // A failed poll is repeated like one that shows no change.
      const entitlement = await billing.getEntitlement().catch(() => null);
      if (!isActive) return;
      if (entitlement && meetsTier(entitlement.tier, tier)) {
        const message = t('activated', { tier: t(`navigation:tiers.${entitlement.tier}`) });
        showToast({ message, tone: 'positive' });
        await dispatch(refreshAccount());
      } else if (pollCount < MAX_POLL_COUNT) {
        timer = setTimeout(() => void pollEntitlement(tier, pollCount + 1), POLLING_INTERVAL_MS);
      } else {
        setPurchase({ tier, status: 'unconfirmed' });
      }
    }

    void pollEntitlement(awaitedTier, 1);
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [awaitedTier, billing, dispatch, t]);

  async function startPurchase(tier: PaidTier) {
    setPurchase({ tier, status: 'opening' });
    try {
      const outcome = await billing.purchase(tier);
      setPurchase({ tier, status: outcome === 'cancelled' ? 'cancelled' : 'waiting' });
    } catch (error) {
      setPurchase({ tier, status: 'failed', error });
    }
  }

  return { purchase: lastPurchase, startPurchase, stopWaiting: () => setPurchase(null) };
}
