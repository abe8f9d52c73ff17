import { group } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { Input } from '@/components/common/Input';
import { ListScreen } from '@/components/common/ListScreen';
import { Row } from '@/components/common/Row';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { SkeletonList } from '@/components/common/SkeletonList';
import { TextLink } from '@/components/common/TextLink';
import { LineRow, useLineColumns } from '@/components/purchasePlans/LineRow';
import { RestockSummary } from '@/components/purchasePlans/RestockSummary';
import { SuggestionNote } from '@/components/purchasePlans/SuggestionNote';
import { SupplierScopeChip } from '@/components/purchasePlans/SupplierScopeChip';
import { useRestockSuggestions } from '@/components/purchasePlans/useRestockSuggestions';
import { useSuggestedPlans } from '@/components/purchasePlans/useSuggestedPlans';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit, useIsDemo } from '@/hooks/useAccess';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import type { SuggestedLine } from '@/lib/api/generated';
import { getCountValues, getStockKey } from '@/lib/inventory/format';
import { getCurrencySymbol } from '@/lib/money/format';
import { formatLineCount, formatSupplierName, formatTotal } from '@/lib/purchasePlans/format';
import { navigate } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

const OMITTED_SECTION_KEY = 'omitted';

export default function RestockScreen() {
  const { marketplaceId } = useMarketplaceScope();
  const supplierId = useRouteParams('Restock')?.supplierId;
  // The key resets the currency and the budget, which belong to one scope.
  return <RestockPlanner key={`${marketplaceId}:${supplierId}`} supplierId={supplierId} />;
}

function openProduct({ product_id, pool, unit_cost }: SuggestedLine): void {
  navigate('Product', {
    productId: product_id,
    pool,
    tab: unit_cost === null ? 'costs' : 'forecast',
  });
}

function RestockPlanner({ supplierId }: { supplierId?: string }) {
  const { t } = useTranslation('purchasePlans');
  const { marketplaceId, label } = useMarketplaceScope();
  const canEdit = useCanEdit();
  const isDemo = useIsDemo();
  const isOnline = useIsOnline();
  const restock = useRestockSuggestions({ marketplaceId, supplierId });
  const { list, suggestions, currency = '', budget, isCurrent } = restock;
  const { requestPlans, isCreating, dialogProps } = useSuggestedPlans({
    marketplace_id: marketplaceId,
    supplier_id: supplierId,
    currency,
    budget_amount: budget.amount,
  });
  const renderNote = (line: SuggestedLine) => <SuggestionNote line={line} currency={currency} />;
  const columns = useLineColumns(currency, renderNote);

  const { plans = [], items: lines = [], currencies = [] } = suggestions ?? {};
  const linesBySection = group(lines, (line) =>
    line.omission_reason ? OMITTED_SECTION_KEY : line.supplier_id,
  );
  const hasSupplierChoice = supplierId !== undefined || plans.length > 1;
  const hasCurrencyChoice = currencies.some((value) => value !== currency);
  const canCreate = canEdit && isCurrent && !isCreating;

  const sections = [
    ...plans.map((plan) => ({
      key: plan.supplier_id ?? 'none',
      title: formatSupplierName(plan),
      detail: formatTotal(plan, currency),
      items: linesBySection.get(plan.supplier_id) ?? [],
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
      key: OMITTED_SECTION_KEY,
      title: t('restock.omitted'),
      detail: formatLineCount(suggestions?.omitted_count ?? 0),
      items: linesBySection.get(OMITTED_SECTION_KEY) ?? [],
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
        {...list.listProps}
        {...restock.sortProps}
        sections={sections}
        getKey={getStockKey}
        columns={columns}
        renderRow={(line) => <LineRow line={line} currency={currency} note={renderNote(line)} />}
        onPressRow={openProduct}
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
            query={list}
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
              message: t(supplierId ? 'restock.emptySupplierMessage' : 'restock.emptyMessage'),
              secondaryAction: {
                label: t('restock.seePlans'),
                onPress: () => navigate('PurchasePlans'),
              },
            }}
          />
        }
      >
        {(hasSupplierChoice || hasCurrencyChoice) && (
          <Row wrap justify="between">
            {hasSupplierChoice && (
              <SupplierScopeChip supplierId={supplierId} plans={plans} currency={currency} />
            )}
            {hasCurrencyChoice && (
              <ChipGroup
                options={currencies.map((value) => ({ value, label: value }))}
                value={currency}
                onChange={restock.changeCurrency}
              />
            )}
          </Row>
        )}
        {suggestions && lines.length > 0 && (
          <>
            <RefreshErrorBanner query={{ ...list, currentData: suggestions }} />
            <ReadOnlyNotice />
            <RestockSummary
              suggestions={suggestions}
              currency={currency}
              isForSupplier={supplierId !== undefined}
              budgetField={
                <Input
                  label={t('restock.budget')}
                  hint={t(isOnline ? 'restock.budgetHint' : 'restock.budgetOffline')}
                  prefix={getCurrencySymbol(currency)}
                  inputMode="decimal"
                  value={budget.text}
                  error={budget.error}
                  disabled={isDemo || (!isOnline && budget.text === '')}
                  onChangeText={restock.changeBudget}
                />
              }
            />
          </>
        )}
      </ListScreen>
      <ConfirmDialog {...dialogProps} />
    </>
  );
}
