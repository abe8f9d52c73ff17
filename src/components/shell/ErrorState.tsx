import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { getErrorCode, isApiError } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/api/errorMessage';

import { NotFoundState } from './NotFoundState';

type Props = { error: unknown; onRetry: () => unknown };

/** Shown in place of content whose request failed. */
export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation('states');
  const retryAction = { label: t('retry'), onPress: () => void onRetry() };

  if (getErrorCode(error) === 'network_error') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('offline.title')}
        message={t('offline.message')}
        action={retryAction}
      />
    );
  }
  if (isApiError(error) && error.status === 404) return <NotFoundState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="negative"
      title={t('error.title')}
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
}
