import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/common/SettingsRow';
import { navigate } from '@/navigation/navigate';

export function UploadReportsRow({ disabled = false }: { disabled?: boolean }) {
  const { t } = useTranslation('stores');

  return (
    <SettingsRow
      icon="cloud-upload-outline"
      tone="accent"
      title={t('upload.title')}
      subtitle={t('upload.subtitle')}
      disabled={disabled}
      onPress={() => navigate('ReportUpload')}
    />
  );
}
