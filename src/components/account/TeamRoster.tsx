import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useCanEdit } from '@/hooks/useAccess';
import { useIsWide } from '@/hooks/useIsWide';
import type { Role, Team, TeamInvitation, TeamMember } from '@/lib/api/generated';
import { formatInstantDate } from '@/lib/dates/formatInstantDate';

import { Avatar } from './Avatar';
import { MemberSheet } from './MemberSheet';
import { ROLE_TONES } from './roleTones';
import { SentInvitationSheet } from './SentInvitationSheet';

export function TeamRoster({ team: { members, invitations } }: { team: Team }) {
  const { t } = useTranslation(['account', 'navigation']);
  const isWide = useIsWide();
  const canEdit = useCanEdit('owner');
  const [openMember, setOpenMember] = useState<TeamMember | null>(null);
  const [openInvitation, setOpenInvitation] = useState<TeamInvitation | null>(null);
  const getRoleName = (role: Role) => t(`navigation:roles.${role}`);

  // A phone has no room for both the role's badge and an email address on one line.
  const describeMember = ({ role, name, email }: TeamMember) =>
    [!isWide && getRoleName(role), name && email].filter(Boolean).join('\n');

  return (
    <>
      <RowGroup title={t('team.members')}>
        {members.map((member) => (
          <ListRow
            key={member.user_id}
            leading={<Avatar name={member.name ?? member.email} tone={ROLE_TONES[member.role]} />}
            title={member.name ?? member.email}
            subtitle={describeMember(member)}
            trailing={
              isWide && <Badge label={getRoleName(member.role)} tone={ROLE_TONES[member.role]} />
            }
            onPress={canEdit && member.role !== 'owner' ? () => setOpenMember(member) : undefined}
          />
        ))}
      </RowGroup>
      {invitations.length > 0 && (
        <RowGroup title={t('team.invitations')}>
          {invitations.map((invitation) => (
            <SettingsRow
              key={invitation.id}
              icon={invitation.is_expired ? 'time-outline' : 'mail-outline'}
              tone={invitation.is_expired ? 'warning' : 'neutral'}
              title={invitation.email}
              subtitle={t(invitation.is_expired ? 'team.expired' : 'team.expires', {
                role: getRoleName(invitation.role),
                date: formatInstantDate(invitation.expires_at),
              })}
              onPress={() => setOpenInvitation(invitation)}
            />
          ))}
        </RowGroup>
      )}
      {members.length === 1 && invitations.length === 0 && (
        <EmptyState
          icon="people-outline"
          badgeIcon="add"
          title={t('team.emptyTitle')}
          message={t('team.emptyMessage')}
        />
      )}
      {openMember && <MemberSheet member={openMember} onClose={() => setOpenMember(null)} />}
      {openInvitation && (
        <SentInvitationSheet invitation={openInvitation} onClose={() => setOpenInvitation(null)} />
      )}
    </>
  );
}
