import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';
import type { ScreenProps } from '@/components/common/screenTypes';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ListingsView } from '@/components/repricer/ListingsView';
import { LogView } from '@/components/repricer/LogView';
import { StrategiesView } from '@/components/repricer/StrategiesView';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { useIsWide } from '@/hooks/useIsWide';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { navigationRef } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

const TABS = [
  { name: 'skus', View: ListingsView },
  { name: 'strategies', View: StrategiesView },
  { name: 'log', View: LogView },
] as const;

export default function RepricerScreen() {
  const { t } = useTranslation('repricer');
  const parameters = useRouteParams('Repricer');
  const { label } = useMarketplaceScope();
  const isWide = useIsWide();
  const tab = TABS.find(({ name }) => name === parameters?.tab) ?? TABS[0];
  const tabs = (
    <SegmentedControl
      variant="header"
      options={TABS.map(({ name }) => ({ value: name, label: t(`tabs.${name}`) }))}
      value={tab.name}
      onChange={(name) => navigationRef.setParams({ tab: name })}
    />
  );

  // On a wide window a tab's own button precedes the tabs, so that they never move.
  const getScreenProps = (tabAction?: ReactNode): ScreenProps => ({
    level: 'section',
    title: t('title'),
    subtitle: label,
    actions: (
      <>
        {!isWide && tabAction}
        <MarketplaceButton />
      </>
    ),
    headerContent: isWide ? (
      <Row gap="md">
        {tabAction}
        {tabs}
      </Row>
    ) : (
      tabs
    ),
  });
  return <tab.View getScreenProps={getScreenProps} />;
}
