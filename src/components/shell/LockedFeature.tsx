import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { useHasAccess } from '@/hooks/useAccess';
import type { Tier } from '@/lib/api/generated';

/** Shown in place of a feature that needs `requiredTier`. */
export function LockedFeature({ requiredTier }: { requiredTier: Tier }) {
  const { t } = useTranslation(['states', 'navigation']);
  const isOwner = useHasAccess({ role: 'owner' });

  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('locked.title', { tier: t(`navigation:tiers.${requiredTier}`) })}
      message={t(isOwner ? 'locked.ownerMessage' : 'locked.staffMessage')}
    />
  );
}
