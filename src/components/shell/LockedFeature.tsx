import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { SkeletonList } from '@/components/common/SkeletonList';
import { useHasAccess } from '@/hooks/useAccess';
import type { Tier } from '@/lib/api/generated';

const SubscriptionPanel = lazy(() => import('@/components/billing/SubscriptionPanel'));

/** Shown in place of a feature that needs `requiredTier`, until the organization has it. */
export function LockedFeature({ requiredTier }: { requiredTier: Tier }) {
  const { t } = useTranslation(['states', 'navigation']);
  const isOwner = useHasAccess({ role: 'owner' });
  const explanation = (
    <EmptyState
      icon="lock-closed-outline"
      title={t('locked.title', { tier: t(`navigation:tiers.${requiredTier}`) })}
      message={t(isOwner ? 'locked.ownerMessage' : 'locked.staffMessage')}
    />
  );

  if (!isOwner) return explanation;
  return (
    <ErrorBoundary fallback={explanation}>
      <Suspense fallback={<SkeletonList />}>
        <SubscriptionPanel requiredTier={requiredTier} />
      </Suspense>
    </ErrorBoundary>
  );
}
