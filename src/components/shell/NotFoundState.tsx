import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { goBack } from '@/navigation/navigate';

/** Shown in place of a record that was deleted, or that a link names wrongly. */
export function NotFoundState() {
  const { t } = useTranslation('states');
  return (
    <EmptyState
      icon="help-circle-outline"
      tone="neutral"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('notFound.action'), onPress: goBack }}
    />
  );
}
