import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { type ExportRequest, useExport } from '@/hooks/useExport';

type Props = ExportRequest & { isInHeader?: boolean };

/** The action that exports a screen's data as CSV. */
export function ExportButton({ isInHeader = true, ...request }: Props) {
  const { t } = useTranslation('products');
  const { exportFile, isExporting } = useExport();
  return (
    <IconButton
      variant={isInHeader ? 'header' : undefined}
      icon={isExporting ? 'hourglass-outline' : 'share-outline'}
      label={t(isExporting ? 'export.preparing' : 'export.action')}
      disabled={isExporting}
      onPress={() => void exportFile(request)}
    />
  );
}
