import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Grid } from '@/components/common/Grid';
import { StatTile } from '@/components/common/StatTile';
import { useIsWide } from '@/hooks/useIsWide';
import type { CurrencyAmount, InventorySummary } from '@/lib/api/generated';
import { UNKNOWN_VALUE } from '@/lib/format/numbers';
import { formatAmounts, formatCount, formatRoundedAmount } from '@/lib/inventory/format';
import { formatCompactMoney } from '@/lib/money/format';
import { navigate } from '@/navigation/navigate';

// The tile is too narrow for more digits than this amount has.
const MIN_COMPACT_AMOUNT = 1_000_000_000;
// A narrower window fits two tiles in a row only without their icons.
const MIN_ICON_WINDOW_WIDTH = 360;

function formatTileAmount(entry: CurrencyAmount, isEstimate = false): string {
  return entry.amount < MIN_COMPACT_AMOUNT
    ? formatRoundedAmount(entry, isEstimate)
    : formatCompactMoney(entry.amount, entry.currency);
}

function OtherCurrencies({ amounts }: { amounts: CurrencyAmount[] }) {
  if (amounts.length === 0) return null;
  return (
    <AppText variant="caption" color="secondary" align="right">
      + {formatAmounts(amounts)}
    </AppText>
  );
}

export function StockSummaryTiles({ summary }: { summary: InventorySummary }) {
  const { t } = useTranslation('inventory', { keyPrefix: 'stock' });
  const isWide = useIsWide();
  const hasIcons = useWindowDimensions().width >= MIN_ICON_WINDOW_WIDTH;
  const [value, ...otherValues] = summary.value_amounts;
  const [loss, ...otherLosses] = summary.lost_amounts;
  return (
    <Grid minItemWidth={hasIcons ? 150 : 130} maxColumns={isWide ? 3 : 2} gap="sm">
      {isWide && (
        <StatTile
          layout="inline"
          icon="alert-circle-outline"
          tone={summary.at_risk_count > 0 ? 'warning' : 'positive'}
          label={t('atRisk')}
          value={formatCount('skus', summary.at_risk_count)}
          onPress={() => navigate('Inventory', { status: 'at_risk' })}
        />
      )}
      <StatTile
        layout="inline"
        icon={hasIcons ? 'wallet-outline' : undefined}
        label={t(value ? 'value' : 'valueUnknown')}
        value={value ? formatTileAmount(value) : UNKNOWN_VALUE}
        footer={<OtherCurrencies amounts={otherValues} />}
        onPress={() => navigate('Inventory', { tab: 'value' })}
      />
      <StatTile
        layout="inline"
        icon={hasIcons ? 'trending-down' : undefined}
        tone="negative"
        label={t('lost')}
        value={loss ? formatTileAmount(loss, true) : t('nothingLost')}
        footer={<OtherCurrencies amounts={otherLosses} />}
        onPress={() => navigate('Inventory', { tab: 'lost' })}
      />
    </Grid>
  );
}
