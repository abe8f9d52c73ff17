import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { CurrencyHeader } from '@/components/sales/CurrencyHeader';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { useGetInventoryValueQuery, type AssetValue } from '@/lib/api/generated';
import { formatCount, getCountValues } from '@/lib/inventory/format';
import { navigate } from '@/navigation/navigate';

import { Headline } from './Headline';
import { formatAssetValue, ValueChart, ValueTable } from './ValueBreakdown';
import type { InventoryViewProps } from './viewTypes';

const GROUPINGS = ['categories', 'locations'] as const;

function CurrencyValue({ value }: { value: AssetValue }) {
  const { t } = useTranslation('inventory', { keyPrefix: 'value' });
  const canEdit = useCanEdit();
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('categories');

  const addCosts = () => navigate('MissingCosts', { currency: value.currency });
  return (
    <>
      {value.missing_cost_count > 0 && (
        <Banner
          message={t('missingCosts', getCountValues(value.missing_cost_count))}
          action={canEdit ? { label: t('addCosts'), onPress: addCosts } : undefined}
        />
      )}
      <Columns>
        <Card>
          <Headline
            label={t('lead')}
            value={formatAssetValue(value, value.currency)}
            detail={t('detail', {
              units: formatCount('units', value.unit_count),
              skus: formatCount('skus', value.sku_count),
            })}
          />
          <SegmentedControl
            label={t('groupBy')}
            options={GROUPINGS.map((option) => ({ value: option, label: t(option) }))}
            value={grouping}
            onChange={setGrouping}
          />
          <ValueChart value={value} groups={value[grouping]} />
        </Card>
        <Card>
          <ValueTable value={value} groups={value[grouping]} />
        </Card>
      </Columns>
    </>
  );
}

export function ValueView({ frame, marketplaceId }: InventoryViewProps) {
  const { t } = useTranslation('inventory', { keyPrefix: 'value' });
  const query = useGetInventoryValueQuery({ marketplaceId });
  return (
    <Screen {...frame} onRefresh={query.refetch}>
      <ScreenState
        query={query}
        skeleton={<SkeletonCard height={360} />}
        isEmpty={({ currencies }) => currencies.length === 0}
        empty={{ icon: 'wallet-outline', title: t('empty.title'), message: t('empty.message') }}
      >
        {({ currencies }) =>
          currencies.map((value) => (
            <Fragment key={value.currency}>
              {currencies.length > 1 && <CurrencyHeader currency={value.currency} />}
              <CurrencyValue value={value} />
            </Fragment>
          ))
        }
      </ScreenState>
    </Screen>
  );
}
