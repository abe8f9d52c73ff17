import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { ProductResult } from '@/components/scout/ProductResult';
import { ResultSkeleton } from '@/components/scout/ResultSkeleton';
import { useLookup } from '@/components/scout/useLookup';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useIsDemo } from '@/hooks/useAccess';
import { useGetScoutProductQuery } from '@/lib/api/generated';
import { useRouteParams } from '@/navigation/useRouteParams';

export default function ScoutProductScreen() {
  const { t } = useTranslation('scout');
  const { scoutProductId } = useRouteParams('ScoutProduct');
  const query = useGetScoutProductQuery({ scoutProductId });
  const lookup = useLookup();
  const isDemo = useIsDemo();
  const product = query.currentData?.product;
  const checkPrice = () =>
    product && lookup.lookUp({ code: product.asin, marketplaceId: product.marketplace_id });

  return (
    <Screen
      isNarrow
      title={t('result.title')}
      onRefresh={query.refetch}
      footer={
        product && (
          <>
            <ErrorBanner error={lookup.error} />
            <Button
              icon="refresh"
              label={t('result.checkAgain')}
              onPress={checkPrice}
              isLoading={lookup.isLoading}
              disabled={isDemo}
            />
          </>
        )
      }
    >
      <ScreenState
        query={query}
        skeleton={
          <Card>
            <ResultSkeleton />
          </Card>
        }
      >
        {(detail) => (
          <Card>
            <ProductResult key={scoutProductId} detail={detail} onCheckAgain={checkPrice} />
          </Card>
        )}
      </ScreenState>
    </Screen>
  );
}
