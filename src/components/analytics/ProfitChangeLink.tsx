import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/common/TextLink';
import { useIsPeriodAvailable } from '@/hooks/useIsPeriodAvailable';
import { navigate } from '@/navigation/navigate';

/** The link under the Dashboard's profit. Without the tier, its screen shows the plans. */
export function ProfitChangeLink({ currency }: { currency: string }) {
  const { t } = useTranslation('analytics');
  if (!useIsPeriodAvailable()) return null;
  return (
    <TextLink
      hasChevron
      color="onHeader"
      label={t('change.title')}
      onPress={() => navigate('ProfitChange', { currency })}
    />
  );
}
