import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ChangeIndicator } from '@/components/common/ChangeIndicator';
import { Columns } from '@/components/common/Columns';
import { Grid } from '@/components/common/Grid';
import { Stack } from '@/components/common/Stack';
import { StatTile } from '@/components/common/StatTile';
import { TextLink } from '@/components/common/TextLink';
import type { RefundPage } from '@/lib/api/generated';
import { computePointChange } from '@/lib/format/change';
import { formatInteger, formatPercent } from '@/lib/format/numbers';
import { formatMetricValue } from '@/lib/sales/metrics';

import { RefundReasonBars } from './RefundReasonBars';

const SHOWN_REASON_COUNT = 3;

type Props = { page: RefundPage; currency: string; onExplain: () => void };

export function RefundTiles({ page: { totals }, currency, onExplain }: Props) {
  const { t } = useTranslation('analytics');
  const change = computePointChange(totals.rate, totals.previous_rate);
  return (
    <Grid minItemWidth={104} gap="sm">
      <StatTile
        label={t('refunds.rate')}
        value={formatPercent(totals.rate)}
        footer={<ChangeIndicator change={change} isInverted />}
        onPress={onExplain}
      />
      <StatTile
        label={t('refunds.units')}
        value={formatInteger(totals.refunded_unit_count)}
        onPress={onExplain}
      />
      <StatTile
        label={t('refunds.amount')}
        value={formatMetricValue('refunds', totals.refund_amount, currency, 'rounded')}
        onPress={onExplain}
      />
    </Grid>
  );
}

export function RefundSummary({ page, currency, onExplain }: Props) {
  const { t } = useTranslation(['analytics', 'common']);
  const { totals, rising_product_count: risingCount } = page;
  return (
    <Columns>
      <Stack>
        <RefundTiles page={page} currency={currency} onExplain={onExplain} />
        <AppText variant="caption" color="secondary">
          {t('refunds.basis')}
        </AppText>
        {risingCount > 0 && (
          <Banner icon="trending-up" message={t('refunds.risingCount', { count: risingCount })} />
        )}
      </Stack>
      <Card
        title={t('refunds.reasons')}
        action={<TextLink label={t('common:actions.seeAll')} onPress={onExplain} />}
      >
        <RefundReasonBars reasons={totals.reasons} maxCount={SHOWN_REASON_COUNT} />
      </Card>
    </Columns>
  );
}
