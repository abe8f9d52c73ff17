import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';

import { RecoveryState } from './RecoveryState';

/** Catches what a screen's own boundary cannot: a crash in the navigators, the sidebar or the banners. */
export function RootErrorBoundary({ children }: { children: ReactNode }) {
  const { t } = useTranslation('navigation');
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen level="tab" title={t('appName')} isNarrow isCentered>
          <RecoveryState onRetry={resetErrorBoundary} />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
