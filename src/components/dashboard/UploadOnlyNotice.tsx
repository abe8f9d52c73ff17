import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useCanEdit } from '@/hooks/useAccess';
import { navigate } from '@/navigation/navigate';

export function UploadOnlyNotice() {
  const { t } = useTranslation('dashboard');
  const canConnect = useCanEdit('owner');
  return (
    <Banner
      tone="info"
      icon="link-outline"
      message={t('notices.uploadOnly')}
      action={
        canConnect
          ? { label: t('notices.connect'), onPress: () => navigate('ConnectStore') }
          : undefined
      }
    />
  );
}
