import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useCanEdit } from '@/hooks/useAccess';
import type { PoolForecast } from '@/lib/api/generated';
import { formatInteger } from '@/lib/format/numbers';

import { useDraftCreation } from './useDraftCreation';

export function AddToPlanButton({ forecast: { stock, currency } }: { forecast: PoolForecast }) {
  const { t } = useTranslation('purchasePlans');
  const canEdit = useCanEdit();
  const { createDrafts, isCreating } = useDraftCreation();
  const { product_id, pool, supplier_id, restock_quantity: quantity } = stock;
  return (
    <Button
      label={t('add.fromForecast', { value: formatInteger(quantity) })}
      isLoading={isCreating}
      disabled={!canEdit}
      onPress={() =>
        void createDrafts([{ supplier_id, currency, lines: [{ product_id, pool, quantity }] }])
      }
    />
  );
}
