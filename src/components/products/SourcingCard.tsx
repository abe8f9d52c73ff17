import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { ListRow } from '@/components/common/ListRow';
import { TextLink } from '@/components/common/TextLink';
import { PendingMark } from '@/components/offline/PendingMark';
import { useCanEdit } from '@/hooks/useAccess';
import { type ProductDetail, useListSuppliersQuery } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';

export function SourcingCard({ product }: { product: ProductDetail }) {
  const { t } = useTranslation(['products', 'common']);
  const canEdit = useCanEdit();
  const supplierId = product.supplier_id;
  const supplier = useListSuppliersQuery().data?.items.find(({ id }) => id === supplierId);

  const hasDefaultDays =
    supplier !== undefined && supplier.default_production_days + supplier.default_lead_days > 0;

  const describeDays = (ownDays: number | null, supplierDays?: number) => {
    const count = ownDays ?? (hasDefaultDays ? supplierDays : undefined);
    if (count === undefined) return { value: t('sourcing.notSet') };
    const detail = ownDays === null ? t('sourcing.fromSupplier') : undefined;
    return { value: t('dayCount', { count }), detail };
  };

  return (
    <Card
      title={t('sourcing.title')}
      action={
        <TextLink
          label={t('common:actions.edit')}
          accessibilityLabel={t('sourcing.edit')}
          disabled={!canEdit}
          onPress={() => navigate('ProductEdit', { productId: product.id })}
        />
      }
    >
      <PendingMark recordKey={`sourcing:${product.id}`} />
      <ListRow
        leading={<IconTile icon="business-outline" tone={supplierId ? 'brand' : 'neutral'} />}
        title={product.supplier_name ?? t('form.noSupplier')}
        subtitle={supplierId ? t('form.supplier') : t('sourcing.supplierHint')}
        onPress={supplierId ? () => navigate('Supplier', { supplierId }) : undefined}
      />
      <KeyValueRow
        label={t('sourcing.production')}
        {...describeDays(product.production_days, supplier?.default_production_days)}
      />
      <KeyValueRow
        label={t('sourcing.shipping')}
        {...describeDays(product.lead_days, supplier?.default_lead_days)}
      />
      <KeyValueRow
        label={t('form.caseSize')}
        value={
          product.case_size ? t('unitCount', { count: product.case_size }) : t('sourcing.notSet')
        }
      />
      {product.is_discontinued && <Badge label={t('form.discontinued')} icon="archive-outline" />}
    </Card>
  );
}
