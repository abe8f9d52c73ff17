import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteSheet } from '@/components/account/InviteSheet';
import { TeamRoster } from '@/components/account/TeamRoster';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SkeletonList } from '@/components/common/SkeletonList';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { useGetTeamQuery } from '@/lib/api/generated';

export default function TeamScreen() {
  const { t } = useTranslation('account');
  const { organization } = useAccount();
  const canInvite = useCanEdit('owner');
  const query = useGetTeamQuery();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen
      title={t('team.title')}
      subtitle={organization.name}
      isNarrow
      onRefresh={query.refetch}
      footer={
        <Button
          icon="person-add-outline"
          label={t('team.invite')}
          disabled={!canInvite}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <ScreenState query={query} skeleton={<SkeletonList rowCount={3} />}>
        {(team) => <TeamRoster team={team} />}
      </ScreenState>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
