import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useHasAccess } from '@/hooks/useAccess';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { useSalesFilters } from '@/hooks/useSalesFilters';
import { formatOrderParams } from '@/lib/orders/orderFilters';
import type { Metric } from '@/lib/sales/metrics';
import { navigate } from '@/navigation/navigate';

type Props = { metric: Metric; currency: string; onNavigate: () => void };

/** Opens the orders, products or refunds that a Dashboard figure sums. */
export function MetricSourceButton({ metric, currency, onNavigate }: Props) {
  const { t } = useTranslation('dashboard', { keyPrefix: 'sources' });
  const { period, channel } = useSalesFilters();
  const { currencies } = useMarketplaceScope();
  const hasAnalytics = useHasAccess({ tier: 'starter' });
  const analyticsTab = metric === 'refunds' ? 'refunds' : 'product';
  const source = hasAnalytics && metric !== 'orders' ? analyticsTab : 'orders';

  const openSource = () => {
    onNavigate();
    if (source !== 'orders') return navigate('Analytics', { tab: source, currency });
    const filters = { period, channel, currency: currencies.length > 1 ? currency : undefined };
    navigate('Orders', formatOrderParams(filters));
  };

  // The order list cannot select the refunds that posted in a period.
  if (metric === 'refunds' && !hasAnalytics) return null;
  return <Button label={t(source)} onPress={openSource} />;
}
