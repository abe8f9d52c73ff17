import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { ProductTile } from '@/components/common/ProductTile';
import { RowGroup } from '@/components/common/RowGroup';
import { TextLink } from '@/components/common/TextLink';
import { type ScoutProductDetail, useGetScoutProductQuery } from '@/lib/api/generated';

import { hasTypedCodeError } from './CodeForm';
import { LookupError } from './LookupError';
import { ProductResult } from './ProductResult';
import { ResultSkeleton } from './ResultSkeleton';
import type { Lookup } from './useLookup';

type Props = { lookup: Lookup; idleContent: ReactNode };

/** Decides among a lookup's states: idle, loading, failed, several matches and one result. */
export function LookupOutcome({ lookup, idleContent }: Props) {
  const { t } = useTranslation('scout', { keyPrefix: 'lookup' });
  const { data } = lookup;

  if (lookup.isLoading) return <ResultSkeleton />;
  if (lookup.error && !hasTypedCodeError(lookup)) return <LookupError lookup={lookup} />;
  if (!data) return idleContent;
  if (data.result) return <ScannedProduct initialDetail={data.result} lookup={lookup} />;
  return (
    <RowGroup
      title={t('matches', { count: data.matches.length })}
      action={<TextLink label={t('cancel')} onPress={lookup.reset} />}
    >
      {data.matches.map(({ asin, title, brand, category, image_url: imageUrl }) => (
        <ListRow
          key={asin}
          leading={<ProductTile imageUrl={imageUrl} category={category} title={title} />}
          title={title}
          titleLines={3}
          subtitle={[brand, asin].filter(Boolean).join(' · ')}
          onPress={() =>
            lookup.lookUp({ code: asin, marketplaceId: lookup.request?.marketplaceId })
          }
        />
      ))}
    </RowGroup>
  );
}

function ScannedProduct({
  initialDetail,
  lookup,
}: {
  initialDetail: ScoutProductDetail;
  lookup: Lookup;
}) {
  const scoutProductId = initialDetail.product.id;
  const { currentData: detail = initialDetail } = useGetScoutProductQuery({ scoutProductId });
  return <ProductResult key={scoutProductId} detail={detail} onCheckAgain={lookup.retry} />;
}
