import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { getCountValues } from '@/lib/inventory/format';

export function MissingCostNote({ count }: { count: number }) {
  const { t } = useTranslation('purchasePlans');
  if (count === 0) return null;
  return (
    <AppText variant="caption" color="warning">
      {t('missingCosts', getCountValues(count))}
    </AppText>
  );
}
