import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextLink } from '@/components/common/TextLink';
import type { ProductImportPreview } from '@/lib/api/generated';

type Props = { preview: ProductImportPreview; productCount: number; onEditColumns: () => void };

export function ImportSummaryCard({ preview, productCount, onEditColumns }: Props) {
  const { t } = useTranslation('costs');
  const { error_count: errorCount, unchanged_row_count: unchangedCount } = preview;
  const supplierCount = preview.new_supplier_names.length;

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
      <SectionHeader
        title={t('preview.columns')}
        action={<TextLink label={t('mapping.title')} onPress={onEditColumns} />}
      />
      <Row wrap>
        {preview.columns.map(({ field, header }) => {
          const label = t(`fields.${field}`);
          const isSameName = label.toLowerCase() === header.toLowerCase();
          return (
            <Badge
              key={field}
              label={isSameName ? label : t('preview.column', { label, header })}
            />
          );
        })}
      </Row>
    </Card>
  );
}
