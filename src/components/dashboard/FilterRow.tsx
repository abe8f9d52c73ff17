import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Row';
import { ChannelPicker } from '@/components/sales/ChannelPicker';
import { useSync } from '@/hooks/useAccount';
import { useIsWide } from '@/hooks/useIsWide';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { useSalesFilters } from '@/hooks/useSalesFilters';
import { formatInteger } from '@/lib/format/numbers';
import { navigate } from '@/navigation/navigate';

/** The channel chips, which wide windows have in the header, and the count of SKUs without a cost. */
export function FilterRow() {
  const { t } = useTranslation('dashboard');
  const { channel, updateFilters } = useSalesFilters();
  const isWide = useIsWide();
  const sync = useSync();
  const { marketplace } = useMarketplaceScope();
  const count = (marketplace ?? sync).missing_cost_count;

  if (isWide && count === 0) return null;
  return (
    <Row wrap justify="between">
      {!isWide && (
        <ChannelPicker value={channel} onChange={(value) => updateFilters({ channel: value })} />
      )}
      {count > 0 && (
        <Chip
          tone="warning"
          trailingIcon="chevron-forward"
          label={t('missingCosts', { count, formattedCount: formatInteger(count) })}
          onPress={() => navigate('MissingCosts', { currency: marketplace?.currency })}
        />
      )}
    </Row>
  );
}
