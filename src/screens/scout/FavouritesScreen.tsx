import { createFavouriteColumns, FAVOURITE_SORT_VALUES } from '@/components/scout/favouriteColumns';
import { RefusalState } from '@/components/shell/RefusalState';
import { useIsWide } from '@/hooks/useIsWide';
import { useTableSort } from '@/hooks/useTableSort';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ListScreen } from '@/components/common/ListScreen';
import { showUndoToast } from '@/components/common/toast';
import { FavouriteRow } from '@/components/scout/FavouriteRow';
import { useSaveItem } from '@/components/scout/useSaveItem';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useAccessRefusal, useCanEdit } from '@/hooks/useAccess';
import { type ScoutListEntry, useListScoutItemsQuery } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';

export default function FavouritesScreen() {
  const { t } = useTranslation('scout', { keyPrefix: 'favourites' });
  const scoutRefusal = useAccessRefusal({ store: 'amazon' });
  const query = useListScoutItemsQuery({ isFavourite: true });
  const isWide = useIsWide();
  const saveItem = useSaveItem();
  const canEdit = useCanEdit('viewer');
  // A star that was removed offline stays in the stored list until the edit is sent.
  const storedEntries = query.currentData?.items.filter(({ item }) => item.is_favourite) ?? [];
  // A removed row is hidden at once, and forgotten when the server's list no longer has it.
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);
  const listedHiddenIds = hiddenIds.filter((id) =>
    storedEntries.some(({ item }) => item.id === id),
  );
  if (listedHiddenIds.length < hiddenIds.length) setHiddenIds(listedHiddenIds);
  const entries = storedEntries.filter(({ item }) => !hiddenIds.includes(item.id));

  const sortProps = useTableSort(entries, FAVOURITE_SORT_VALUES);

  async function removeFavourite(entry: ScoutListEntry) {
    const showEntry = () => setHiddenIds((ids) => ids.filter((id) => id !== entry.item.id));
    setHiddenIds((ids) => [...ids, entry.item.id]);
    if (!(await saveItem(entry, { is_favourite: false }))) return showEntry();
    showUndoToast(t('removed'), () => {
      showEntry();
      void saveItem(entry, { is_favourite: true, is_undo: true });
    });
  }

  return (
    <ListScreen
      level="section"
      title={t('title')}
      subtitle={entries.length > 0 ? t('productCount', { count: entries.length }) : undefined}
      onRefresh={query.refetch}
      {...sortProps}
      columns={createFavouriteColumns(canEdit, removeFavourite)}
      getKey={({ item }) => item.id}
      renderRow={(entry) => (
        <FavouriteRow entry={entry} canRemove={canEdit} onRemove={() => removeFavourite(entry)} />
      )}
      placeholder={
        scoutRefusal && query.data ? (
          <RefusalState refusal={scoutRefusal} />
        ) : (
          <ScreenState
            query={query}
            empty={{
              icon: 'star-outline',
              title: t('emptyTitle'),
              message: t('emptyMessage'),
              action: { label: t('emptyAction'), onPress: () => navigate('Scout') },
            }}
          />
        )
      }
      listFooter={
        <>
          <RefreshErrorBanner query={query} />
          {entries.length > 0 && (
            <AppText variant="caption" color="secondary" align="center">
              {t(canEdit && !isWide ? 'swipeNote' : 'note')}
            </AppText>
          )}
        </>
      }
    />
  );
}
