import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { SettingsRow } from '@/components/common/SettingsRow';
import { showToast } from '@/components/common/toast';
import { useCanEdit } from '@/hooks/useAccess';
import { useFiles } from '@/hooks/useFiles';
import { useServerToday } from '@/hooks/useServerToday';
import { useTheme } from '@/hooks/useTheme';
import { getErrorMessage } from '@/lib/api/errorMessage';

export function DataExportRow() {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { downloadFile } = useFiles();
  const today = useServerToday();
  const canExport = useCanEdit('owner');
  const [isExporting, setIsExporting] = useState(false);

  async function exportData() {
    setIsExporting(true);
    await downloadFile({
      path: '/organization/export',
      fileName: `tallyport-data-${today}.zip`,
      mimeType: 'application/zip',
    }).catch((error) => showToast({ message: getErrorMessage(error), tone: 'negative' }));
    setIsExporting(false);
  }

  return (
    <SettingsRow
      icon="download-outline"
      title={t('export.title')}
      subtitle={t(isExporting ? 'export.running' : 'export.subtitle')}
      control={
        isExporting && (
          <ActivityIndicator color={colors.selection} aria-label={t('export.running')} />
        )
      }
      disabled={!canExport}
      onPress={isExporting ? undefined : () => void exportData()}
    />
  );
}
