import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SplitRow } from '@/components/common/SplitRow';
import { CostEditSheet } from '@/components/costs/CostEditSheet';
import { PendingMark } from '@/components/offline/PendingMark';
import { useCanEdit } from '@/hooks/useAccess';
import type { ProductCostDetail, ProductDetail } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { formatMoney } from '@/lib/money/format';

type Props = { product: ProductDetail; cost: ProductCostDetail };

export function CostCard({ product, cost }: Props) {
  const { t } = useTranslation(['products', 'costs', 'common']);
  const canEdit = useCanEdit();
  const [isEditing, setIsEditing] = useState(false);
  const { currency, unit_cost: unitCost, history } = cost;
  const price = product.listings.find((listing) => listing.currency === currency)?.price;

  const getEntryLabel = (index: number) => {
    const startDate = history[index]?.effective_date;
    if (startDate) return t('history.from', { date: formatDate(startDate, 'medium') });
    const endDate = history[index - 1]?.effective_date;
    return endDate
      ? t('history.before', { date: formatDate(endDate, 'medium') })
      : t('history.all');
  };

  return (
    <Card>
      <SplitRow
        trailing={
          <Button
            size="small"
            variant={unitCost === null ? 'primary' : 'secondary'}
            label={t(unitCost === null ? 'costs:sheet.addTitle' : 'costs:sheet.editTitle')}
            disabled={!canEdit}
            onPress={() => setIsEditing(true)}
          />
        }
      >
        <AppText variant="caption" color="secondary">
          {product.costs.length > 1 ? t('costs:unitCostIn', { currency }) : t('costs:unitCost')}
        </AppText>
        <AppText variant="title" weight="bold" color={unitCost === null ? 'warning' : 'primary'}>
          {unitCost === null ? t('costMissing') : formatMoney(unitCost, currency)}
        </AppText>
        {price ? (
          <AppText variant="caption" color="secondary">
            {t('costs:sellsFor', { price: formatMoney(price, currency) })}
          </AppText>
        ) : null}
        <PendingMark recordKey={`cost:${product.id}:${currency}`} />
      </SplitRow>
      <Divider />
      {unitCost === null ? (
        <AppText variant="label" color="secondary">
          {t('history.empty')}
        </AppText>
      ) : (
        <SectionHeader title={t('history.title')} />
      )}
      {history.map((entry, index) => (
        <KeyValueRow
          key={entry.effective_date}
          label={getEntryLabel(index)}
          value={formatMoney(entry.unit_cost, currency)}
        />
      ))}
      <CostEditSheet
        productId={product.id}
        currency={currency}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </Card>
  );
}
