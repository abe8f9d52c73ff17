import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardState } from '@/components/analytics/CardState';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ItemRow } from '@/components/common/ItemRow';
import { ListRow } from '@/components/common/ListRow';
import { TextLink } from '@/components/common/TextLink';
import { spacing } from '@/constants/spacing';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { type AttentionItem, useListAttentionItemsQuery } from '@/lib/api/generated';
import { formatInteger } from '@/lib/format/numbers';
import { navigate } from '@/navigation/navigate';

import { AttentionRow } from './AttentionRow';
import { AttentionSheet } from './AttentionSheet';

const SHOWN_ITEM_COUNT = 4;

export function AttentionCard({ currency }: { currency: string }) {
  const { t } = useTranslation('analytics', { keyPrefix: 'attention' });
  const { marketplaceId } = useMarketplaceScope();
  const query = useListAttentionItemsQuery({ currency, marketplaceId, limit: SHOWN_ITEM_COUNT });
  const [selected, setSelected] = useState<AttentionItem | null>(null);
  const { open_count: openCount = 0, snoozed_count: snoozedCount = 0 } = query.currentData ?? {};

  return (
    <Card
      style={{ flexGrow: 1 }}
      title={t('title')}
      action={
        (openCount > SHOWN_ITEM_COUNT || snoozedCount > 0) && (
          <TextLink
            label={openCount > 0 ? t('seeAll', { value: formatInteger(openCount) }) : t('snoozed')}
            onPress={() => navigate('Attention', { currency, tab: openCount ? 'open' : 'snoozed' })}
          />
        )
      }
    >
      <CardState query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <View style={{ marginVertical: -spacing.sm }}>
              {items.map((item, index) => (
                <ItemRow key={item.key} item={item} hasDivider={index > 0} onPressRow={setSelected}>
                  <AttentionRow item={item} />
                </ItemRow>
              ))}
            </View>
          ) : (
            <ListRow
              leading={<IconTile icon="checkmark-circle-outline" tone="positive" size={40} />}
              title={t('empty.open.title')}
              subtitle={t('empty.open.message')}
            />
          )
        }
      </CardState>
      {selected && <AttentionSheet item={selected} onClose={() => setSelected(null)} />}
    </Card>
  );
}
