import { CurrencyChips } from '@/components/analytics/CurrencyChips';
import {
  listProfitChangeColumns,
  renderProfitDifference,
} from '@/components/analytics/profitChangeColumns';
import { useIsWide } from '@/hooks/useIsWide';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyScope } from '@/components/analytics/CurrencyScope';
import { FilterBar } from '@/components/analytics/FilterBar';
import { ProductLabelRow } from '@/components/analytics/ProductLabelRow';
import { ProfitChangeArithmetic } from '@/components/analytics/ProfitChangeArithmetic';
import { ProfitChangeBars } from '@/components/analytics/ProfitChangeBars';
import { ProfitChangeOverview } from '@/components/analytics/ProfitChangeOverview';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { EmptyState } from '@/components/common/EmptyState';
import { ListScreen } from '@/components/common/ListScreen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Sheet } from '@/components/common/Sheet';
import { TextLink } from '@/components/common/TextLink';
import { SalesHeaderControls } from '@/components/sales/SalesHeaderControls';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useIsDemo } from '@/hooks/useAccess';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { useProfitChange } from '@/hooks/useProfitChange';
import {
  formatChangeTitle,
  formatMainCause,
  getPartAmount,
  getProfitDifference,
} from '@/lib/analytics/profitChangeText';
import type { ProductProfitChange, ProfitChangePart } from '@/lib/api/generated';
import { isMetricEstimated } from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';
import { navigate, navigationRef } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

export default function ProfitChangeScreen() {
  const { t } = useTranslation('analytics');
  const params = useRouteParams('ProfitChange');
  return (
    <CurrencyScope
      title={t('change.title')}
      currency={params?.currency}
      isComparisonForced
      renderOverview={(reports) => <ProfitChangeOverview reports={reports} />}
    >
      {(report) => <ProfitChangeList report={report} part={params?.part} />}
    </CurrencyScope>
  );
}

function selectPart(part: ProfitChangePart | undefined): void {
  navigationRef.setParams({ part });
}

function ProfitChangeList({ report, part }: { report: SalesReport; part?: ProfitChangePart }) {
  const { t } = useTranslation('analytics', { keyPrefix: 'change' });
  const { label } = useMarketplaceScope();
  const isDemo = useIsDemo();
  const isWide = useIsWide();
  const { list, isAvailable } = useProfitChange(report, part);
  const [selected, setSelected] = useState<ProductProfitChange | null>(null);
  const page = isAvailable ? list.currentData : undefined;
  const { currency } = report;

  const renderRow = (item: ProductProfitChange) => {
    const amount = part ? getPartAmount(item, part) : getProfitDifference(item);
    return (
      <ProductLabelRow
        product={item.product}
        subtitle={part ? undefined : formatMainCause(item)}
        trailing={renderProfitDifference(amount, currency)}
      />
    );
  };

  const openProduct = ({ product }: ProductProfitChange) => {
    setSelected(null);
    navigate('AnalyticsOrders', { dimension: 'product', rowKey: String(product.id), currency });
  };

  return (
    <ListScreen
      {...list.listProps}
      title={t('title')}
      subtitle={label}
      actions={<MarketplaceButton />}
      headerContent={<SalesHeaderControls isCustomDisabled={isDemo} />}
      items={page?.items}
      getKey={(item) => item.product.id}
      renderRow={renderRow}
      columns={page && listProfitChangeColumns(page.totals, currency)}
      onPressRow={setSelected}
      onRefresh={isAvailable ? list.refetch : undefined}
      placeholder={
        isAvailable ? (
          <ScreenState query={list} empty={{ icon: 'remove-outline', title: t('noProducts') }} />
        ) : (
          <EmptyState
            icon="swap-vertical-outline"
            title={t('unavailable')}
            message={t(report.comparison ? 'unknownProfit' : 'noHistory')}
          />
        )
      }
      listFooter={<RefreshErrorBanner query={list} />}
    >
      <FilterBar report={report} currencyChips={<CurrencyChips hasOverview value={currency} />} />
      {page && (
        <>
          <Columns weights={[2, 1]}>
            <Card title={formatChangeTitle(page.totals, currency)}>
              <ProfitChangeBars
                figures={page.totals}
                currency={currency}
                onPressPart={selectPart}
              />
            </Card>
            {(isWide || !part) && (
              <Card style={{ flexGrow: 1, justifyContent: 'center' }}>
                <ProfitChangeArithmetic
                  figures={page.totals}
                  currency={currency}
                  isEstimate={isMetricEstimated('profit', report.current.sums)}
                />
              </Card>
            )}
          </Columns>
          <SectionHeader
            title={part ? t('partBySku', { part: t(`parts.${part}`) }) : t('bySku')}
            action={
              part && <TextLink label={t('allCauses')} onPress={() => selectPart(undefined)} />
            }
          />
          {part && (
            <AppText variant="caption" color="secondary">
              {t(`definitions.${part}`)}
            </AppText>
          )}
        </>
      )}
      {selected && (
        <Sheet
          isOpen
          onClose={() => setSelected(null)}
          title={selected.product.title}
          subtitle={selected.product.sku}
          footer={<Button label={t('openProduct')} onPress={() => openProduct(selected)} />}
        >
          <ProfitChangeArithmetic figures={selected} currency={currency} />
          <ProfitChangeBars figures={selected} currency={currency} />
        </Sheet>
      )}
    </ListScreen>
  );
}
