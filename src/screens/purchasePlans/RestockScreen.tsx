import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { Input } from '@/components/common/Input';
import { ListScreen } from '@/components/common/ListScreen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { SkeletonList } from '@/components/common/SkeletonList';
import { TextLink } from '@/components/common/TextLink';
import { LineRow, useLineColumns } from '@/components/purchasePlans/LineRow';
import { RestockSummary } from '@/components/purchasePlans/RestockSummary';
import { SuggestionNote } from '@/components/purchasePlans/SuggestionNote';
import { useDraftCreation } from '@/components/purchasePlans/useDraftCreation';
import { useRestockSuggestions } from '@/components/purchasePlans/useRestockSuggestions';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit, useIsDemo } from '@/hooks/useAccess';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import type { SuggestedLine, SuggestedPlan } from '@/lib/api/generated';
import { formatCount, getCountValues, getStockKey } from '@/lib/inventory/format';
import { getCurrencySymbol } from '@/lib/money/format';
import { formatSupplierName, formatTotal } from '@/lib/purchasePlans/format';
import { navigate } from '@/navigation/navigate';

export default function RestockScreen() {
  const { marketplaceId } = useMarketplaceScope();
  // The key resets the currency and the budget, which belong to one marketplace.
  return <RestockPlanner key={marketplaceId} />;
}

function openProduct({ product_id, pool, unit_cost }: SuggestedLine): void {
  navigate('Product', {
    productId: product_id,
    pool,
    tab: unit_cost === null ? 'costs' : 'forecast',
  });
}

function RestockPlanner() {
  const { t } = useTranslation('purchasePlans');
  const { marketplaceId, label } = useMarketplaceScope();
  const canEdit = useCanEdit();
  const isDemo = useIsDemo();
  const {
    query,
    currency = '',
    changeCurrency,
    budget,
    changeBudget,
    isCurrent,
  } = useRestockSuggestions(marketplaceId);
  const { createDrafts, isCreating } = useDraftCreation();
  const [unconfirmedPlans, setUnconfirmedPlans] = useState<SuggestedPlan[]>([]);
  const renderNote = (line: SuggestedLine) => <SuggestionNote line={line} currency={currency} />;
  const columns = useLineColumns(currency, renderNote);

  // The previous result stays visible while another budget loads, so the field keeps its focus.
  const { plans = [], omitted_lines: omittedLines = [], currencies = [] } = query.data ?? {};
  const replacedPlans = unconfirmedPlans.filter((plan) => plan.has_draft);
  const canCreate = canEdit && isCurrent && !isCreating;

  const savePlans = (selectedPlans: SuggestedPlan[]) => {
    setUnconfirmedPlans([]);
    const drafts = selectedPlans.map(({ supplier_id, lines }) => ({
      supplier_id,
      currency,
      lines: lines.map(({ product_id, pool, quantity }) => ({ product_id, pool, quantity })),
      should_replace_lines: true,
    }));
    void createDrafts(drafts);
  };
  const requestPlans = (selectedPlans: SuggestedPlan[]) => {
    if (selectedPlans.some((plan) => plan.has_draft)) setUnconfirmedPlans(selectedPlans);
    else savePlans(selectedPlans);
  };

  const sections = [
    ...plans.map((plan) => ({
      key: plan.supplier_id ?? 'none',
      title: formatSupplierName(plan),
      detail: formatTotal(plan, currency),
      items: plan.lines,
      action: plans.length > 1 && (
        <TextLink
          label={t('restock.create')}
          accessibilityLabel={t('restock.createFor', { supplier: formatSupplierName(plan) })}
          hasChevron
          disabled={!canCreate}
          onPress={() => requestPlans([plan])}
        />
      ),
    })),
    {
      key: 'omitted',
      title: t('restock.omitted'),
      detail: formatCount('skus', omittedLines.length),
      items: omittedLines,
    },
  ];

  return (
    <>
      <ListScreen<SuggestedLine>
        title={t('restock.title')}
        subtitle={label}
        actions={
          <>
            <MarketplaceButton />
            <IconButton
              variant="header"
              icon="clipboard-outline"
              label={t('title')}
              onPress={() => navigate('PurchasePlans')}
            />
          </>
        }
        sections={sections}
        getKey={getStockKey}
        columns={columns}
        renderRow={(line) => <LineRow line={line} currency={currency} note={renderNote(line)} />}
        onPressRow={openProduct}
        onRefresh={query.refetch}
        footer={
          plans.length > 0 && (
            <Button
              label={t('restock.createAll', getCountValues(plans.length))}
              isLoading={isCreating}
              disabled={!canEdit || !isCurrent}
              onPress={() => requestPlans(plans)}
            />
          )
        }
        placeholder={
          <ScreenState
            query={query}
            skeleton={
              <>
                <SkeletonCard height={150} />
                <SkeletonList />
              </>
            }
            empty={{
              icon: 'checkmark-done-outline',
              tone: 'positive',
              title: t('restock.emptyTitle'),
              message: t('restock.emptyMessage'),
              secondaryAction: {
                label: t('restock.seePlans'),
                onPress: () => navigate('PurchasePlans'),
              },
            }}
          />
        }
      >
        {currencies.some((value) => value !== currency) && (
          <ChipGroup
            options={currencies.map((value) => ({ value, label: value }))}
            value={currency}
            onChange={changeCurrency}
          />
        )}
        {query.data && plans.length + omittedLines.length > 0 && (
          <>
            <RefreshErrorBanner query={{ ...query, currentData: query.data }} />
            <ReadOnlyNotice />
            <RestockSummary
              suggestions={query.data}
              currency={currency}
              budgetField={
                <Input
                  label={t('restock.budget')}
                  hint={t('restock.budgetHint')}
                  prefix={getCurrencySymbol(currency)}
                  inputMode="decimal"
                  value={budget.text}
                  error={budget.error}
                  disabled={isDemo}
                  onChangeText={changeBudget}
                />
              }
            />
          </>
        )}
      </ListScreen>
      <ConfirmDialog
        isOpen={replacedPlans.length > 0}
        title={t('restock.replaceTitle', getCountValues(replacedPlans.length))}
        message={t('restock.replaceMessage', {
          suppliers: replacedPlans.map(formatSupplierName).join(', '),
        })}
        confirmLabel={t('restock.replace')}
        onConfirm={() => savePlans(unconfirmedPlans)}
        onCancel={() => setUnconfirmedPlans([])}
      />
    </>
  );
}
