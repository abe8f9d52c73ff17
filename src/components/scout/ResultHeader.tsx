import { ScoutProductRow } from './ScoutProductRow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playSelectionHaptic } from '@/components/common/haptics';
import { IconButton } from '@/components/common/IconButton';
import { useCanEdit } from '@/hooks/useAccess';
import type { ScoutProductDetail } from '@/lib/api/generated';

import { useSaveItem } from './useSaveItem';

export function ResultHeader({ detail }: { detail: ScoutProductDetail }) {
  const { t } = useTranslation('scout');
  const { product, item } = detail;
  const saveItem = useSaveItem();
  const canEdit = useCanEdit('viewer');
  const isStoredFavourite = item?.is_favourite ?? false;
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  if (pendingValue === isStoredFavourite) setPendingValue(null);
  const isFavourite = pendingValue ?? isStoredFavourite;

  async function toggleFavourite() {
    playSelectionHaptic();
    setPendingValue(!isFavourite);
    if (!(await saveItem(detail, { is_favourite: !isFavourite }))) setPendingValue(null);
  }

  return (
    <ScoutProductRow
      product={product}
      titleLines={3}
      control={
        <IconButton
          variant="tinted"
          tone={isFavourite ? 'accent' : 'neutral'}
          icon={isFavourite ? 'star' : 'star-outline'}
          label={t(isFavourite ? 'result.unstar' : 'result.star')}
          onPress={toggleFavourite}
          disabled={!canEdit}
        />
      }
    />
  );
}
