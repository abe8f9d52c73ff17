import { useIsWide } from '@/hooks/useIsWide';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { SettingsRow } from '@/components/common/SettingsRow';
import type { Tone } from '@/constants/colors';
import { useAccount } from '@/hooks/useAccount';
import { navigate } from '@/navigation/navigate';
import type { MenuGroup } from '@/navigation/routeDefinition';
import { getRouteIcon, isTabRoute } from '@/navigation/routeLists';
import { useMenuSections } from '@/navigation/useMenuSections';

const GROUP_TONES: Record<MenuGroup, Tone> = {
  sales: 'info',
  stock: 'accent',
  growth: 'violet',
  settings: 'brand',
};

export default function MoreScreen() {
  const { t } = useTranslation('navigation');
  const { user, organization, role, tier } = useAccount();
  const isWide = useIsWide();
  const sections = useMenuSections((name) => !isTabRoute(name));

  return (
    <Screen level="tab" title={t('more')} subtitle={user.email} hasOverlap={!isWide} isNarrow>
      <Card>
        <ListRow
          leading={<IconTile icon="storefront-outline" tone="brand" />}
          title={organization.name}
          subtitle={t(`roles.${role}`)}
          onPress={() => navigate('Account')}
          trailing={
            <Badge label={t(`tiers.${tier}`)} tone={tier === 'none' ? 'neutral' : 'positive'} />
          }
        />
      </Card>
      {sections.map(({ group, title, entries }) => (
        <RowGroup key={group} title={title}>
          {entries.map(({ name, title: entryTitle, missingTierName }) => (
            <SettingsRow
              key={name}
              icon={getRouteIcon(name)}
              tone={GROUP_TONES[group]}
              title={entryTitle}
              trailing={
                missingTierName ? <Badge icon="lock-closed" label={missingTierName} /> : undefined
              }
              hasChevron
              onPress={() => navigate(name)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
