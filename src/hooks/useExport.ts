import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/toast';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { navigate } from '@/navigation/navigate';

import { useHasAccess, useIsDemo } from './useAccess';
import { useFiles } from './useFiles';

export type ExportRequest = Parameters<ReturnType<typeof useFiles>['downloadFile']>[0];

/** Fetches a CSV export and opens the share sheet, or downloads it in a browser. */
export function useExport() {
  const { t } = useTranslation('products');
  const { downloadFile } = useFiles();
  const hasTier = useHasAccess({ tier: 'starter' });
  const isOwner = useHasAccess({ role: 'owner' });
  const isDemo = useIsDemo();
  const [isExporting, setIsExporting] = useState(false);

  const exportFile = async (request: ExportRequest) => {
    if (isDemo) return showToast({ message: t('export.demo') });
    if (!hasTier) {
      return isOwner
        ? navigate('Subscription', { requiredTier: 'starter' })
        : showToast({ message: t('export.locked') });
    }
    setIsExporting(true);
    await downloadFile(request).catch((error: unknown) =>
      showToast({ message: getErrorMessage(error), tone: 'negative' }),
    );
    setIsExporting(false);
  };

  return { exportFile, isExporting };
}
