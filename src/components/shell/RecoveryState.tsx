import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';

/** Shown in place of a screen that threw while loading or rendering. */
export function RecoveryState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('states');

  return (
    <EmptyState
      icon="construct-outline"
      tone="warning"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
