import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/common/ChipGroup';
import { Screen } from '@/components/common/Screen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import type { ProductTabProps } from '@/components/products/productTabTypes';
import { AddToPlanButton } from '@/components/purchasePlans/AddToPlanButton';
import { ScreenState } from '@/components/shell/ScreenState';
import { useGetProductForecastQuery, useListPurchasePlansQuery } from '@/lib/api/generated';
import { formatPool } from '@/lib/inventory/format';

import { PoolForecastDetails } from './PoolForecastDetails';
import { REAL_SALES_PERCENT } from './WhatIfControl';

/** Shows the forecast of `pool`, else of the SKU's most urgent pool. */
export function ForecastTab({ product, pool, screenProps }: ProductTabProps) {
  const { t } = useTranslation('inventory', { keyPrefix: 'forecast' });
  const [selectedPool, setSelectedPool] = useState(pool);
  const [salesPercent, setSalesPercent] = useState(REAL_SALES_PERCENT);
  const query = useGetProductForecastQuery({ productId: product.id, salesPercent });
  // The previous rate's forecast stays visible while the next loads, so the stepper stays put.
  const data = query.currentData ?? (query.isFetching ? query.data : undefined);
  const forecast = data?.pools.find(({ stock }) => stock.pool === selectedPool) ?? data?.pools[0];
  const plansQuery = useListPurchasePlansQuery(
    forecast ? { productId: product.id, pool: forecast.stock.pool } : skipToken,
  );
  const orderProps = { caseSize: product.case_size, plans: plansQuery.currentData?.items ?? [] };

  return (
    <Screen
      {...screenProps}
      onRefresh={query.refetch}
      footer={
        forecast &&
        forecast.stock.restock_quantity > 0 && (
          <AddToPlanButton forecast={forecast} {...orderProps} />
        )
      }
    >
      <ScreenState
        query={{ ...query, currentData: data }}
        skeleton={
          <>
            <SkeletonCard height={300} />
            <SkeletonCard height={180} />
          </>
        }
        isEmpty={({ pools }) => pools.length === 0}
        empty={{ icon: 'cube-outline', title: t('empty.title'), message: t('empty.message') }}
      >
        {({ pools }) =>
          forecast && (
            <>
              {pools.length > 1 && (
                <ChipGroup
                  options={pools.map(({ stock }) => ({
                    value: stock.pool,
                    label: formatPool(stock),
                  }))}
                  value={forecast.stock.pool}
                  onChange={setSelectedPool}
                />
              )}
              <PoolForecastDetails
                forecast={forecast}
                {...orderProps}
                salesPercent={salesPercent}
                onSalesPercentChange={setSalesPercent}
              />
            </>
          )
        }
      </ScreenState>
    </Screen>
  );
}
