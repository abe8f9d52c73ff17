import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Stack } from '@/components/common/Stack';
import type { CurrentCost } from '@/lib/api/generated';
import { formatMoney } from '@/lib/money/format';

/** A product's current cost in each of its currencies, for a list row. */
export function ProductCosts({ costs }: { costs: CurrentCost[] }) {
  const { t } = useTranslation('products');
  return (
    <Stack gap="xs" style={styles.column}>
      {costs.map(({ currency, unit_cost: unitCost }) =>
        unitCost === null ? (
          <AppText key={currency} variant="caption" weight="medium" color="warning">
            {costs.length > 1 ? t('list.missingIn', { currency }) : t('costMissing')}
          </AppText>
        ) : (
          <AppText key={currency} variant="label" weight="semibold">
            {formatMoney(unitCost, currency)}
          </AppText>
        ),
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ column: { alignItems: 'flex-end' } });
