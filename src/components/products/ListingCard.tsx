import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Fill } from '@/components/common/Fill';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { ProductTile } from '@/components/common/ProductTile';
import { Row } from '@/components/common/Row';
import type { ProductDetail } from '@/lib/api/generated';

/** The full title, which the header shortens, and the product's identifiers. */
export function ListingCard({ product }: { product: ProductDetail }) {
  const { t } = useTranslation('products', { keyPrefix: 'listing' });
  const { title, category } = product;
  return (
    <Card>
      <Row gap="md" align="start">
        <ProductTile imageUrl={product.image_url} category={category} title={title} />
        <Fill>
          <AppText weight="semibold" selectable>
            {title}
          </AppText>
          <AppText variant="caption" color="secondary" selectable>
            {product.sku}
          </AppText>
        </Fill>
      </Row>
      {(['asin', 'brand', 'category'] as const).map((field) => {
        const value = product[field];
        return value ? <KeyValueRow key={field} label={t(field)} value={value} /> : null;
      })}
    </Card>
  );
}
