import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { SkeletonTiles } from '@/components/common/SkeletonTiles';
import { TextLink } from '@/components/common/TextLink';
import { ScreenState } from '@/components/shell/ScreenState';
import { useIsWide } from '@/hooks/useIsWide';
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
  const { t } = useTranslation('products');
  const isWide = useIsWide();
  const query = useGetProductSalesQuery({ productId: product.id });
  const [windowName, setWindowName] = useState<keyof typeof WINDOWS>('month');
  const ordersAction = {
    label: t('sales.orders'),
    onPress: () => navigate('Orders', { productId: product.id }),
  };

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
            <Row wrap justify="between">
              <ChipGroup
                options={WINDOW_NAMES.map((value) => ({
                  value,
                  label: t(`sales.windows.${value}`),
                }))}
                value={windowName}
                onChange={setWindowName}
              />
              {isWide && <TextLink {...ordersAction} hasChevron />}
            </Row>
            {series
              .filter(({ days }) => days.length > 0)
              .map((item) => (
                <SalesSummary
                  key={item.currency}
                  series={item}
                  showsCurrency={series.length > 1}
                  isCostMissing={product.costs.some(
                    (cost) => cost.currency === item.currency && cost.unit_cost === null,
                  )}
                  {...WINDOWS[windowName]}
                />
              ))}
            {!isWide && <Button variant="secondary" {...ordersAction} />}
          </>
        )}
      </ScreenState>
    </Screen>
  );
}
