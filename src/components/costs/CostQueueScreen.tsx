import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import type { InputHandle } from '@/components/common/BareInput';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Fill } from '@/components/common/Fill';
import { IconButton } from '@/components/common/IconButton';
import { Input } from '@/components/common/Input';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import type { ScreenProps } from '@/components/common/screenTypes';
import { UnsavedChangesGuard } from '@/components/common/UnsavedChangesGuard';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { UploadOnlyNotice } from '@/components/dashboard/UploadOnlyNotice';
import { ProductRow } from '@/components/products/ProductRow';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { typography } from '@/constants/fonts';
import { useCanEdit } from '@/hooks/useAccess';
import { useCostQueue } from '@/hooks/useCostQueue';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsUploadOnly } from '@/hooks/useIsUploadOnly';
import { useIsWide } from '@/hooks/useIsWide';
import { getErrorMessage } from '@/lib/api/errorMessage';
import type { MissingCostItem, MissingCosts } from '@/lib/api/generated';
import { applyKey } from '@/lib/costs/keypad';
import { createMoneySchema } from '@/lib/forms/schemas';
import { formatMoney, formatMoneyInput, getCurrencySymbol } from '@/lib/money/format';
import { goBack } from '@/navigation/navigate';

import { CoverageCard } from './CoverageCard';
import { Keypad } from './Keypad';

type Props = { missingCosts: MissingCosts; screenProps: ScreenProps; onRestart: () => void };
type Draft = { index: number; text: string; error?: string };

export function CostQueueScreen({ missingCosts, screenProps, onRestart }: Props) {
  const { t } = useTranslation(['costs', 'common']);
  const canEdit = useCanEdit();
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  const inputRef = useRef<InputHandle>(null);
  const queue = useCostQueue(missingCosts);
  const { item, index, remainingCount } = queue;
  const { currency, day_count: dayCount } = missingCosts;
  const isUploadOnly = useIsUploadOnly(currency);
  const [lastDraft, setDraft] = useState<Draft | null>(null);
  const draft = lastDraft?.index === index ? lastDraft : null;
  const text = draft?.text ?? formatMoneyInput(queue.enteredAmount, currency);
  const parsed = createMoneySchema(currency).safeParse(text);
  useAnnouncement(item?.title);

  const submitCost = () => {
    if (isWide) inputRef.current?.focus();
    if (!parsed.success) return setDraft({ index, text, error: parsed.error.issues[0]?.message });
    setDraft(null);
    queue.saveCost(parsed.data);
  };

  const describeSales = ({ sku, revenue_amount: amount }: MissingCostItem) =>
    t(amount > 0 ? 'keypad.revenue' : 'keypad.noRevenue', {
      sku,
      revenue: formatMoney(amount, currency, { isWhole: true }),
    });

  const price = item?.price ? formatMoney(item.price, currency) : undefined;
  const isAbovePrice = parsed.success && parsed.data > (item?.price || Infinity);
  const hint = price ? t('sellsFor', { price }) : t('firstCostHint');

  const skipAction = { label: t('keypad.skip'), onPress: queue.skipItem };
  const previousButton = (
    <IconButton
      icon="arrow-undo-outline"
      variant="tinted"
      label={t('keypad.previous')}
      disabled={index === 0}
      onPress={queue.showPreviousItem}
    />
  );
  const buttons = (
    <Row>
      {previousButton}
      {item &&
        (hasLargeText ? (
          <IconButton icon="play-skip-forward-outline" variant="tinted" {...skipAction} />
        ) : (
          <Button variant="ghost" size="small" {...skipAction} />
        ))}
      <Fill>
        {item ? (
          <Button label={t('keypad.save')} disabled={!canEdit} onPress={submitCost} />
        ) : (
          <Button label={t('common:actions.done')} onPress={goBack} />
        )}
      </Fill>
    </Row>
  );
  const keypad = item && (
    <Keypad
      disabled={!canEdit}
      onPressKey={(key) => setDraft({ index, text: applyKey(text, key, currency) })}
    />
  );

  return (
    <Screen
      {...screenProps}
      // Another currency starts another queue, which would drop the unsaved entries.
      headerContent={queue.failedCount === 0 && screenProps.headerContent}
      subtitle={t('keypad.remaining', { count: remainingCount })}
      footer={
        !(isWide && item) && (
          <>
            {keypad}
            {buttons}
          </>
        )
      }
    >
      <ReadOnlyNotice />
      {queue.failedCount > 0 && (
        <Banner
          tone="negative"
          title={t('keypad.failed', { count: queue.failedCount })}
          message={getErrorMessage(queue.error)}
          action={{ label: t('common:actions.retry'), onPress: queue.retryFailedCosts }}
        />
      )}
      {item ? (
        <Card>
          <ProductRow product={item} subtitle={describeSales(item)} />
          <Input
            ref={inputRef}
            label={t('unitCost')}
            prefix={getCurrencySymbol(currency)}
            value={text}
            hint={isAbovePrice ? undefined : hint}
            error={draft?.error}
            disabled={!canEdit}
            inputMode={isWide ? 'decimal' : 'none'}
            autoFocus={isWide}
            autoComplete="off"
            style={typography.title}
            submitBehavior="submit"
            onChangeText={(value) => setDraft({ index, text: value })}
            onSubmitEditing={submitCost}
          />
          {isAbovePrice && <Banner message={t('keypad.abovePrice', { price })} />}
          {isWide && buttons}
        </Card>
      ) : (
        <EmptyState
          icon="checkmark-done-outline"
          tone="positive"
          title={
            remainingCount === 0
              ? t('keypad.completeTitle', { currency })
              : t('keypad.savedTitle', { count: queue.savedCount })
          }
          message={t('keypad.endMessage', { count: remainingCount })}
          secondaryAction={
            remainingCount > 0 && queue.failedCount === 0
              ? { label: t('keypad.restart'), onPress: onRestart }
              : undefined
          }
        />
      )}
      {!item && isUploadOnly && <UploadOnlyNotice />}
      {queue.coverage !== null && <CoverageCard coverage={queue.coverage} dayCount={dayCount} />}
      {queue.nextItems.length > 0 && (
        <RowGroup title={t('keypad.upNext')}>
          {queue.nextItems.map((next) => (
            <ProductRow key={next.id} product={next} subtitle={describeSales(next)} />
          ))}
        </RowGroup>
      )}
      <UnsavedChangesGuard isDirty={queue.failedCount > 0 || Boolean(draft?.text)} />
    </Screen>
  );
}
