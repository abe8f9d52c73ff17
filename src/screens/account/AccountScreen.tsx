import { useTranslation } from 'react-i18next';

import { DataExportRow } from '@/components/account/DataExportRow';
import { OrganizationSection } from '@/components/account/OrganizationSection';
import { ProfileCard } from '@/components/account/ProfileCard';
import { ReceivedInvitations } from '@/components/account/ReceivedInvitations';
import { SignInSection } from '@/components/account/SignInSection';
import { Columns } from '@/components/common/Columns';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Stack } from '@/components/common/Stack';
import { useHasAccess, useIsDemo } from '@/hooks/useAccess';
import { useIsWide } from '@/hooks/useIsWide';
import { useProfileQuery } from '@/hooks/useProfileQuery';
import { navigate } from '@/navigation/navigate';

/** Renders from the synced account alone, so that signing out works offline too. */
export default function AccountScreen() {
  const { t } = useTranslation('account');
  const { currentData: profile, refetch } = useProfileQuery();
  const isOwner = useHasAccess({ role: 'owner' });
  const isWide = useIsWide();
  const isDemo = useIsDemo();

  return (
    <Screen
      level="section"
      title={t('title')}
      hasOverlap={!isWide}
      onRefresh={isDemo ? undefined : refetch}
    >
      <ProfileCard />
      <ReceivedInvitations invitations={profile?.invitations ?? []} />
      <Columns>
        <OrganizationSection organizations={profile?.organizations ?? []} />
        <Stack>
          <SignInSection webUrl={profile?.web_url} />
          <RowGroup title={t('data')}>
            {isOwner && <DataExportRow />}
            <SettingsRow
              icon="trash-outline"
              title={t('deletion.title')}
              isDestructive
              disabled={isDemo}
              onPress={() => navigate('DeleteAccount')}
            />
          </RowGroup>
        </Stack>
      </Columns>
    </Screen>
  );
}
