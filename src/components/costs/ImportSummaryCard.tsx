import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Fill } from '@/components/common/Fill';
import { Row } from '@/components/common/Row';
import { TextLink } from '@/components/common/TextLink';
import type { ProductImportPreview } from '@/lib/api/generated';

type Props = { preview: ProductImportPreview; productCount: number; onEditColumns: () => void };

export function ImportSummaryCard({ preview, productCount, onEditColumns }: Props) {
  const { t } = useTranslation('costs');
  const { error_count: errorCount, unchanged_row_count: unchangedCount } = preview;
  const supplierCount = preview.new_supplier_names.length;
  const columns = preview.columns.map(({ field, header }) => {
    const label = t(`fields.${field}`);
    return label.toLowerCase() === header.toLowerCase()
      ? label
      : t('preview.column', { label, header });
  });

  return (
    <Card>
      <AppText variant="heading" weight="bold">
        {t('preview.headline', { count: productCount })}
      </AppText>
      {errorCount + unchangedCount + supplierCount > 0 && (
        <Row wrap>
          {errorCount > 0 && (
            <Badge tone="negative" label={t('preview.skipped', { count: errorCount })} />
          )}
          {unchangedCount > 0 && (
            <Badge label={t('preview.unchanged', { count: unchangedCount })} />
          )}
          {supplierCount > 0 && (
            <Badge tone="info" label={t('preview.newSuppliers', { count: supplierCount })} />
          )}
        </Row>
      )}
      <Divider />
      <Row gap="md">
        <Fill>
          <AppText variant="caption" color="secondary">
            {t('preview.columns', { columns: columns.join(' · ') })}
          </AppText>
        </Fill>
        <TextLink label={t('mapping.title')} onPress={onEditColumns} />
      </Row>
    </Card>
  );
}
