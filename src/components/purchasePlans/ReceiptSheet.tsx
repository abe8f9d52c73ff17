import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { DateInput } from '@/components/common/DateInput';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Sheet } from '@/components/common/Sheet';
import { Stack } from '@/components/common/Stack';
import { showToast } from '@/components/common/toast';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { type PlanDetail, useReceivePurchasePlanMutation } from '@/lib/api/generated';
import { countDays } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format';
import { formatContents, formatCost } from '@/lib/purchasePlans/format';

import { DeliveryTime } from './DeliveryTime';

/** Returns one line for each product whose cost in the plan differs from its own. */
function listCostChanges({ lines }: PlanDetail) {
  const changes = lines.filter(
    (line) => line.unit_cost !== null && line.unit_cost !== line.current_unit_cost,
  );
  return [...new Map(changes.map((line) => [line.product_id, line])).values()];
}

export function ReceiptSheet({ plan, onClose }: { plan: PlanDetail; onClose: () => void }) {
  const { t } = useTranslation('purchasePlans', { keyPrefix: 'receipt' });
  const { t: translateError } = useTranslation('purchasePlans', { keyPrefix: 'errorCodes' });
  const [receivePlan, { error, isLoading }] = useReceivePurchasePlanMutation();
  const [receivedOn, setReceivedOn] = useState(plan.today);
  const [isDeclinedById, setIsDeclinedById] = useState<Record<number, boolean>>({});
  const orderedOn = plan.ordered_on ?? plan.today;
  const costChanges = listCostChanges(plan);
  const hasOwnStock = plan.lines.some(({ channel }) => channel === 'FBM');
  const dateError = [
    {
      isInvalid: !receivedOn || receivedOn < orderedOn,
      message: translateError('date_before_order'),
    },
    { isInvalid: receivedOn > plan.today, message: translateError('future_receipt') },
  ].find(({ isInvalid }) => isInvalid)?.message;

  const submitReceipt = async () => {
    const productIds = costChanges
      .map((line) => line.product_id)
      .filter((id) => !isDeclinedById[id]);
    const planReceipt = { received_on: receivedOn, cost_product_ids: productIds };
    if ((await receivePlan({ planId: plan.id, planReceipt })).error) return;
    onClose();
    showToast({ message: t('done'), tone: 'positive' });
  };

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('title')}
      subtitle={formatContents(plan)}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('confirm')}
            isLoading={isLoading}
            disabled={dateError !== undefined}
            onPress={() => void submitReceipt()}
          />
        </>
      }
    >
      <DateInput
        label={t('date')}
        value={receivedOn}
        onChange={setReceivedOn}
        minDate={orderedOn}
        maxDate={plan.today}
        error={dateError}
      />
      {dateError === undefined && (
        <DeliveryTime
          actualDays={countDays(orderedOn, receivedOn)}
          promisedDays={plan.promised_days}
        />
      )}
      <Stack gap="sm">
        {costChanges.length > 0 && <SectionHeader title={t('costsTitle')} />}
        <AppText variant="caption" color="secondary">
          {costChanges.length > 0
            ? t('costsHint', { date: formatDate(receivedOn || plan.today) })
            : t('noCostChanges')}
        </AppText>
        {costChanges.map(({ product_id: id, title, unit_cost, current_unit_cost }) => (
          <ChoiceRow
            key={id}
            kind="checkbox"
            title={title}
            subtitle={t(current_unit_cost === null ? 'firstCost' : 'costChange', {
              current: formatCost(current_unit_cost, 1, plan.currency),
              next: formatCost(unit_cost, 1, plan.currency),
            })}
            isSelected={!isDeclinedById[id]}
            onPress={() => setIsDeclinedById({ ...isDeclinedById, [id]: !isDeclinedById[id] })}
          />
        ))}
      </Stack>
      <Banner tone="info" message={t(hasOwnStock ? 'ownStock' : 'amazonStock')} />
    </Sheet>
  );
}
