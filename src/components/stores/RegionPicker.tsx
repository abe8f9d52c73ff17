import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Divider } from '@/components/common/Divider';
import { IconTile } from '@/components/common/IconTile';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Stack } from '@/components/common/Stack';
import { useAccount } from '@/hooks/useAccount';
import { getMarketplaceName } from '@/lib/account/marketplaceName';
import type { SupportedMarketplace } from '@/lib/api/generated';

import { MarketplaceSheet } from './MarketplaceSheet';

const REGION_TONES = { na: 'info', eu: 'violet', fe: 'accent' } as const;

interface Props {
  marketplaces: SupportedMarketplace[];
  selected: SupportedMarketplace;
  onSelect: (marketplaceId: string) => void;
}

export function RegionPicker({ marketplaces, selected, onSelect }: Props) {
  const { t } = useTranslation('stores');
  const { stores } = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mainMarketplaces = marketplaces.filter(
    ({ region }, index) => marketplaces[index - 1]?.region !== region,
  );

  return (
    <Card title={t('connect.regionTitle')}>
      <Stack role="radiogroup" aria-label={t('connect.regionTitle')} gap="sm">
        {mainMarketplaces.map(({ id, region }) => (
          <ChoiceRow
            key={region}
            kind="radio"
            leading={<IconTile icon="earth-outline" tone={REGION_TONES[region]} />}
            title={t(`regions.${region}.name`)}
            subtitle={
              stores.some((store) => store.region === region && store.status === 'active')
                ? t('connect.alreadyConnected')
                : t(`regions.${region}.countries`)
            }
            isSelected={region === selected.region}
            onPress={() => region !== selected.region && onSelect(id)}
          />
        ))}
      </Stack>
      <Divider />
      <SettingsRow
        icon="key-outline"
        title={getMarketplaceName(selected.country_code)}
        subtitle={t('connect.countryHint')}
        onPress={() => setIsSheetOpen(true)}
      />
      <MarketplaceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('connect.countryTitle')}
        marketplaces={marketplaces.filter(({ region }) => region === selected.region)}
        selectedId={selected.id}
        onSelect={onSelect}
      />
    </Card>
  );
}
