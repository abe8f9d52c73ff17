import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardState } from '@/components/analytics/CardState';
import { IconTile } from '@/components/common/IconTile';
import { ItemRow } from '@/components/common/ItemRow';
import { ListRow } from '@/components/common/ListRow';
import type { QueryState } from '@/components/shell/RefreshErrorBanner';
import { spacing } from '@/constants/spacing';
import type { AttentionItem } from '@/lib/api/generated';

import { AttentionRow } from './AttentionRow';
import { AttentionSheet } from './AttentionSheet';

export const PREVIEW_ITEM_COUNT = 4;
export const EMPTY_ICONS = { open: 'checkmark-circle-outline', snoozed: 'alarm-outline' } as const;
export type AttentionTab = keyof typeof EMPTY_ICONS;

type Props = { query: QueryState<{ items: AttentionItem[] }>; tab: AttentionTab };

/** One currency's first items, as the content of a card. */
export function AttentionPreview({ query, tab }: Props) {
  const { t } = useTranslation('analytics', { keyPrefix: 'attention' });
  const [selected, setSelected] = useState<AttentionItem | null>(null);
  return (
    <>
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
              leading={<IconTile icon={EMPTY_ICONS[tab]} tone="positive" size={40} />}
              title={t(`empty.${tab}.title`)}
              subtitle={t(`empty.${tab}.message`)}
            />
          )
        }
      </CardState>
      {selected && <AttentionSheet item={selected} onClose={() => setSelected(null)} />}
    </>
  );
}
