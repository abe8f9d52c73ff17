import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { type ExportRequest, useExport } from '@/hooks/useExport';

/** The header action that exports a screen's data as CSV. */
export function ExportButton(request: ExportRequest) {
  const { t } = useTranslation('products');
  const { exportFile, isExporting } = useExport();
  return (
    <IconButton
      variant="header"
      icon={isExporting ? 'hourglass-outline' : 'share-outline'}
      label={t(isExporting ? 'export.preparing' : 'export.action')}
      disabled={isExporting}
      onPress={() => void exportFile(request)}
    />
  );
}
