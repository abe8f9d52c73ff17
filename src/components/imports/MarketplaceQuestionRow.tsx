import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Stack } from '@/components/common/Stack';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { MarketplaceSheet } from '@/components/stores/MarketplaceSheet';
import { useAccount } from '@/hooks/useAccount';
import { useListMarketplacesQuery, type SupportedMarketplace } from '@/lib/api/generated';

interface Props {
  fileName: string;
  onAnswer: (marketplaceId: string) => void;
}

export function MarketplaceQuestionRow({ fileName, onAnswer }: Props) {
  const { t } = useTranslation('imports');
  const ownIds = useAccount().marketplaces.map(({ id }) => id);
  const { data: marketplaces = [], error, isFetching, refetch } = useListMarketplacesQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOwn = ({ id }: SupportedMarketplace) => ownIds.includes(id);

  return (
    <Stack gap="sm">
      <SettingsRow
        icon="help-outline"
        tone="warning"
        title={fileName}
        subtitle={t('marketplace.question')}
      />
      <ErrorBanner error={error} />
      <Button
        size="small"
        label={t('marketplace.choose')}
        isLoading={isFetching && marketplaces.length === 0}
        onPress={() => (marketplaces.length > 0 ? setIsSheetOpen(true) : void refetch())}
      />
      <MarketplaceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('marketplace.question')}
        marketplaces={[
          ...marketplaces.filter(isOwn),
          ...marketplaces.filter((marketplace) => !isOwn(marketplace)),
        ]}
        selectedId={null}
        onSelect={onAnswer}
      />
    </Stack>
  );
}
