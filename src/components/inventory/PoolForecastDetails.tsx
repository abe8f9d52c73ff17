import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { Stack } from '@/components/common/Stack';
import { ProductPlansCard } from '@/components/purchasePlans/ProductPlansCard';
import type { PlanSummary, PoolForecast, StockArrival } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { getForecastHeadline } from '@/lib/inventory/forecastHeadline';
import { formatCount, getCountValues, getStockTone } from '@/lib/inventory/format';

import { ForecastBasisCard } from './ForecastBasisCard';
import { ForecastNotices } from './ForecastNotices';
import { Headline } from './Headline';
import { ProjectionChart } from './ProjectionChart';
import { RestockCard } from './RestockCard';
import { WhatIfControl } from './WhatIfControl';

type Props = {
  forecast: PoolForecast;
  caseSize: number | null;
  plans: readonly PlanSummary[];
  salesPercent: number;
  onSalesPercentChange: (salesPercent: number) => void;
};

function ArrivalsCard({ arrivals }: { arrivals: StockArrival[] }) {
  const { t } = useTranslation('inventory', { keyPrefix: 'arrivals' });
  return (
    <Card title={t('title')}>
      {arrivals.map(({ date, quantity, is_estimated }, index) => (
        <KeyValueRow
          key={index}
          label={formatDate(date, 'weekday')}
          detail={is_estimated ? t('estimated') : undefined}
          value={formatCount('units', quantity)}
        />
      ))}
    </Card>
  );
}

export function PoolForecastDetails(props: Props) {
  const { forecast, caseSize, plans, salesPercent, onSalesPercentChange } = props;
  const { t } = useTranslation('inventory', { keyPrefix: 'forecast' });
  const { stock, arrivals, projection } = forecast;
  const horizonDate = projection.at(-1)?.date ?? forecast.stock_date;
  const hasSales = stock.days_left !== null;
  const daysLeftBadge = stock.days_left !== null && stock.available > 0 && (
    <Badge
      tone={getStockTone(stock)}
      label={t(arrivals.length > 0 ? 'daysOnHand' : 'daysLeft', getCountValues(stock.days_left))}
    />
  );

  return (
    <Columns weights={[3, 2]}>
      <Stack>
        <Card>
          <Headline
            {...getForecastHeadline({ ...forecast, available: stock.available, horizonDate })}
            badge={daysLeftBadge}
          />
          <ProjectionChart forecast={forecast} />
          {hasSales && (
            <WhatIfControl salesPercent={salesPercent} onChange={onSalesPercentChange} />
          )}
        </Card>
        <ForecastNotices forecast={forecast} />
      </Stack>
      <Stack>
        {hasSales && stock.urgency !== 'discontinued' && (
          <RestockCard forecast={forecast} caseSize={caseSize} />
        )}
        {arrivals.length > 0 && <ArrivalsCard arrivals={arrivals} />}
        <ProductPlansCard plans={plans} />
        <ForecastBasisCard forecast={forecast} />
      </Stack>
    </Columns>
  );
}
