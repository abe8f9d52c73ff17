import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { DataTable } from '@/components/common/DataTable';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { TextLink } from '@/components/common/TextLink';
import { Headline } from '@/components/inventory/Headline';
import { ScreenState } from '@/components/shell/ScreenState';
import { useGetDeliveryRecordQuery, useListPurchasePlansQuery } from '@/lib/api/generated';
import { formatCount, getCountValues } from '@/lib/inventory/format';
import { navigate } from '@/navigation/navigate';

import { DelayBadge } from './DeliveryTime';
import { openPlan } from './openPlan';
import { PlanRow, usePlanColumns } from './PlanRow';

type Props = { supplierId: string };

function DeliveryRecordCard({ supplierId }: Props) {
  const { t } = useTranslation('purchasePlans', { keyPrefix: 'delivery' });
  const record = useGetDeliveryRecordQuery({ supplierId }).currentData;
  if (!record?.plan_count) return null;
  const actualDays = Math.round(record.average_actual_days ?? 0);
  const promisedDays = Math.round(record.average_promised_days ?? 0);
  return (
    <Card>
      <Headline
        label={t('average')}
        value={formatCount('days', actualDays)}
        badge={<DelayBadge delayDays={actualDays - promisedDays} />}
        detail={t('record', {
          ...getCountValues(record.plan_count),
          promised: formatCount('days', promisedDays),
          onTime: record.on_time_count,
        })}
      />
    </Card>
  );
}

/** A supplier's actual delivery times and open plans. */
export function SupplierPlans({ supplierId }: Props) {
  const { t } = useTranslation('purchasePlans');
  const query = useListPurchasePlansQuery({ supplierId });
  const columns = usePlanColumns().filter(({ key }) => key !== 'supplier');
  return (
    <>
      <DeliveryRecordCard supplierId={supplierId} />
      <SectionHeader
        title={t('supplier.title')}
        action={
          <TextLink
            label={t('restock.title')}
            hasChevron
            onPress={() => navigate('Restock', { supplierId })}
          />
        }
      />
      <ScreenState query={query} skeleton={<SkeletonCard height={56} />}>
        {({ items }) => (
          <Card>
            {items.length === 0 ? (
              <AppText color="secondary">{t('supplier.empty')}</AppText>
            ) : (
              <DataTable
                items={items}
                getKey={({ id }) => id}
                columns={columns}
                renderRow={(plan) => <PlanRow plan={plan} showsSupplier={false} />}
                onPressRow={openPlan}
              />
            )}
          </Card>
        )}
      </ScreenState>
    </>
  );
}
