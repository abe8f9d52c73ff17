import { OptionSheet } from '@/components/common/OptionSheet';
import { getMarketplaceName } from '@/lib/account/marketplaceName';
import type { SupportedMarketplace } from '@/lib/api/generated';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  marketplaces: SupportedMarketplace[];
  selectedId: string | null;
  onSelect: (marketplaceId: string) => void;
}

export function MarketplaceSheet({ marketplaces, selectedId, onSelect, ...sheetProps }: Props) {
  return (
    <OptionSheet
      {...sheetProps}
      options={marketplaces.map(({ id, country_code: countryCode, domain }) => ({
        value: id,
        label: getMarketplaceName(countryCode),
        description: domain,
      }))}
      value={selectedId ?? ''}
      onChange={onSelect}
    />
  );
}
