import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useHasAccess } from '@/hooks/useAccess';
import type { ScoutOwnProduct } from '@/lib/api/generated';
import { formatInteger } from '@/lib/format/numbers';
import { navigate } from '@/navigation/navigate';

export function OwnProducts({ products }: { products: ScoutOwnProduct[] }) {
  const { t } = useTranslation('scout', { keyPrefix: 'ownProducts' });
  const canOpenProducts = useHasAccess({ tier: 'starter' });
  if (products.length === 0) return null;
  return (
    <Card title={t('title')}>
      {products.map(({ product_id: productId, sku, available, unit_count: unitCount }) => (
        <ListRow
          key={productId}
          leading={<IconTile icon="cube-outline" />}
          title={sku}
          subtitle={[
            available === null
              ? t('unknownStock')
              : t('stock', { units: formatInteger(available) }),
            t('sales', { units: formatInteger(unitCount) }),
          ].join(' · ')}
          onPress={canOpenProducts ? () => navigate('Product', { productId }) : undefined}
        />
      ))}
    </Card>
  );
}
