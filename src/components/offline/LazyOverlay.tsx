import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { showToast } from '@/components/common/toast';
import { i18n } from '@/locales';

/** Hosts a lazily loaded sheet or dialog, whose code an offline browser may be unable to fetch. */
export function LazyOverlay({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  function handleError() {
    showToast({ message: i18n.t('errors:errorCodes.network_error'), tone: 'negative' });
    onClose();
  }

  return (
    <ErrorBoundary fallback={null} onError={handleError}>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  );
}
