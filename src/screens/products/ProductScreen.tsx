import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { ForecastTab } from '@/components/inventory/ForecastTab';
import { CostsTab } from '@/components/products/CostsTab';
import type { ProductTabProps } from '@/components/products/productTabTypes';
import { SalesTab } from '@/components/products/SalesTab';
import { PricingTab } from '@/components/repricer/PricingTab';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { useGetProductQuery } from '@/lib/api/generated';
import { navigate, navigationRef } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

const TABS = [
  { name: 'forecast', Component: ForecastTab },
  { name: 'sales', Component: SalesTab },
  { name: 'costs', Component: CostsTab },
  { name: 'pricing', Component: PricingTab },
] as const satisfies { name: string; Component: ComponentType<ProductTabProps> }[];

export default function ProductScreen() {
  const { t } = useTranslation('products');
  const { productId, tab: tabName, pool, marketplaceId } = useRouteParams('Product');
  const canEdit = useCanEdit();
  const query = useGetProductQuery({ productId });
  const product = query.currentData;
  const tab = TABS.find(({ name }) => name === tabName) ?? TABS[0];

  const headerContent = (
    <SegmentedControl
      variant="header"
      options={TABS.map(({ name }) => ({ value: name, label: t(`tabs.${name}`) }))}
      value={tab.name}
      onChange={(name) => navigationRef.setParams({ tab: name })}
    />
  );

  if (!product) {
    return (
      <Screen title={t('detailTitle')} headerContent={headerContent}>
        <ScreenState query={query} skeleton={<SkeletonCard height={300} />} />
      </Screen>
    );
  }

  const channels = new Set(product.listings.map(({ channel }) => channel));
  const screenProps = {
    title: product.title,
    subtitle: [product.sku, ...channels].join(' · '),
    headerContent,
    onRefresh: query.refetch,
    actions: (
      <IconButton
        variant="header"
        icon="create-outline"
        label={t('form.title')}
        disabled={!canEdit}
        onPress={() => navigate('ProductEdit', { productId })}
      />
    ),
  };
  const tabProps: ProductTabProps = { product, screenProps, pool, marketplaceId };
  return <tab.Component key={productId} {...tabProps} />;
}
