import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { useIsOnline } from '@/hooks/useIsOnline';

export function OfflineSwitchNote() {
  const { t } = useTranslation('feedback');
  if (useIsOnline()) return null;
  return (
    <AppText variant="caption" color="secondary">
      {t('campaign.switchOffline')}
    </AppText>
  );
}
