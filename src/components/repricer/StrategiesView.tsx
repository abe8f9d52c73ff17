import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import type { ScreenProps } from '@/components/common/screenTypes';
import { PendingMark } from '@/components/offline/PendingMark';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { useIsWide } from '@/hooks/useIsWide';
import { type StrategyDetail, useListStrategiesQuery } from '@/lib/api/generated';
import { describeStrategy } from '@/lib/repricer/text';

import { StrategySheet } from './StrategySheet';

const TILES = {
  match_lowest: { icon: 'swap-horizontal-outline', tone: 'info' },
  beat_lowest: { icon: 'trending-down-outline', tone: 'accent' },
  match_buybox: { icon: 'trophy-outline', tone: 'violet' },
} as const;

export function StrategiesView({ screenProps }: { screenProps: ScreenProps }) {
  const { t } = useTranslation('repricer', { keyPrefix: 'strategy' });
  const canEdit = useCanEdit();
  const isWide = useIsWide();
  const query = useListStrategiesQuery();
  const [form, setForm] = useState<{ strategy?: StrategyDetail }>();
  const openCreation = () => setForm({});
  const addButton = (
    <Button
      variant="secondary"
      icon="add"
      label={t('add')}
      disabled={!canEdit}
      onPress={openCreation}
    />
  );

  return (
    <Screen {...screenProps} onRefresh={query.refetch}>
      <ScreenState
        query={query}
        isEditable
        isEmpty={({ items }) => items.length === 0}
        empty={{
          icon: 'pricetags-outline',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
          action: canEdit ? { label: t('emptyAction'), onPress: openCreation } : undefined,
        }}
      >
        {({ items }) => (
          <>
            <RowGroup>
              {items.map((strategy) => (
                <ListRow
                  key={strategy.id}
                  leading={<IconTile {...TILES[strategy.type]} />}
                  title={strategy.name}
                  footer={<PendingMark recordKey={`strategy:${strategy.id}`} />}
                  subtitle={describeStrategy(strategy)}
                  value={t('productCount', { count: strategy.product_count })}
                  onPress={canEdit ? () => setForm({ strategy }) : undefined}
                />
              ))}
            </RowGroup>
            {isWide ? <Row justify="end">{addButton}</Row> : addButton}
          </>
        )}
      </ScreenState>
      {form && <StrategySheet strategy={form.strategy} onClose={() => setForm(undefined)} />}
    </Screen>
  );
}
