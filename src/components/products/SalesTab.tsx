import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { SkeletonTiles } from '@/components/common/SkeletonTiles';
import { ScreenState } from '@/components/shell/ScreenState';
import { useGetProductSalesQuery } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';

import type { ProductTabProps } from './productTabTypes';
import { SalesSummary } from './SalesSummary';

const WINDOWS = {
  month: { dayCount: 30, bucketLength: 1 },
  quarter: { dayCount: 90, bucketLength: 1 },
  year: { dayCount: 364, bucketLength: 7 },
};
const WINDOW_NAMES = ['month', 'quarter', 'year'] as const;

export function SalesTab({ product, screenProps }: ProductTabProps) {
  const { t } = useTranslation(['products', 'common']);
  const query = useGetProductSalesQuery({ productId: product.id });
  const [windowName, setWindowName] = useState<keyof typeof WINDOWS>('month');

  return (
    <Screen {...screenProps} onRefresh={query.refetch}>
      <ScreenState
        query={query}
        skeleton={
          <>
            <SkeletonCard height={300} />
            <SkeletonTiles tileCount={4} />
          </>
        }
        isEmpty={({ series }) => series.every(({ days }) => days.length === 0)}
        empty={{
          icon: 'bar-chart-outline',
          title: t('sales.emptyTitle'),
          message: t('sales.emptyMessage'),
        }}
      >
        {({ series }) => (
          <>
            <SegmentedControl
              label={t('common:period.label')}
              options={WINDOW_NAMES.map((value) => ({ value, label: t(`sales.windows.${value}`) }))}
              value={windowName}
              onChange={setWindowName}
            />
            {series
              .filter(({ days }) => days.length > 0)
              .map((item) => (
                <SalesSummary
                  key={item.currency}
                  series={item}
                  showsCurrency={series.length > 1}
                  {...WINDOWS[windowName]}
                />
              ))}
            <Button
              variant="secondary"
              label={t('sales.orders')}
              onPress={() => navigate('Orders', { productId: product.id })}
            />
          </>
        )}
      </ScreenState>
    </Screen>
  );
}
