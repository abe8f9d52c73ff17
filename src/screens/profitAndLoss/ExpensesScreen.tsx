import { useServerToday } from '@/hooks/useServerToday';
import { sumMonthlyExpenses } from '@/lib/profitAndLoss/monthlyExpenses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { ListScreen } from '@/components/common/ListScreen';
import { PendingMark } from '@/components/offline/PendingMark';
import { ExpenseSheet } from '@/components/profitAndLoss/ExpenseSheet';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { type ExpenseDetail, useListExpensesQuery } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { formatMoney } from '@/lib/money/format';
import { useRouteParams } from '@/navigation/useRouteParams';

export default function ExpensesScreen() {
  const { t } = useTranslation('profitAndLoss', { keyPrefix: 'expenses' });
  const params = useRouteParams('Expenses');
  const { label, marketplaces, currencies } = useMarketplaceScope();
  const today = useServerToday();
  const canEdit = useCanEdit();
  const query = useListExpensesQuery();
  const [form, setForm] = useState<{ expense?: ExpenseDetail } | null>(null);
  const defaultMarketplace =
    marketplaces.find(({ currency }) => currency === params?.currency) ?? marketplaces[0];
  const scopedExpenses = (query.data?.items ?? []).filter((expense) =>
    marketplaces.some(({ id }) => id === expense.marketplace_id),
  );
  const sections = currencies.flatMap((currency) => {
    const expenses = scopedExpenses.filter((expense) => expense.currency === currency);
    const amount = formatMoney(sumMonthlyExpenses(expenses, today), currency);
    return (['monthly', 'oneOff'] as const).map((kind) => ({
      key: `${currency}:${kind}`,
      title: currencies.length > 1 ? `${t(kind)} · ${currency}` : t(kind),
      detail: kind === 'monthly' ? t('thisMonth', { amount }) : undefined,
      items: expenses.filter((expense) => expense.is_monthly === (kind === 'monthly')),
    }));
  });

  const formatDates = ({ is_monthly, first_date, last_date }: ExpenseDetail) => {
    if (!is_monthly) return formatDate(first_date, 'medium');
    const first = formatDate(first_date, 'month');
    if (!last_date) return t('since', { month: first });
    return t('between', { first, last: formatDate(last_date, 'month') });
  };

  return (
    <ListScreen
      isNarrow
      title={t('title')}
      subtitle={label}
      actions={<MarketplaceButton />}
      onRefresh={query.refetch}
      sections={sections}
      getKey={(expense) => expense.id}
      onPressRow={canEdit ? (expense) => setForm({ expense }) : undefined}
      renderRow={(expense) => (
        <ListRow
          leading={
            <IconTile
              icon={expense.is_monthly ? 'repeat' : 'card-outline'}
              tone="violet"
              size={40}
            />
          }
          title={expense.name}
          subtitle={formatDates(expense)}
          footer={<PendingMark recordKey={`expense:${expense.id}`} />}
          value={formatMoney(expense.amount, expense.currency)}
          hasChevron={canEdit}
        />
      )}
      placeholder={
        <ScreenState
          query={query}
          empty={{ icon: 'card-outline', title: t('empty.title'), message: t('empty.message') }}
        />
      }
      listFooter={<RefreshErrorBanner query={query} />}
      footer={
        <Button
          icon="add"
          label={t('add')}
          disabled={!canEdit || !defaultMarketplace}
          onPress={() => setForm({})}
        />
      }
    >
      <ReadOnlyNotice />
      {form && defaultMarketplace && (
        <ExpenseSheet
          expense={form.expense}
          defaultMarketplace={defaultMarketplace}
          marketplaces={marketplaces}
          onClose={() => setForm(null)}
        />
      )}
    </ListScreen>
  );
}
