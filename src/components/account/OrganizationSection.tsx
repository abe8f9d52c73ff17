import { LeaveDialog } from './LeaveDialog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/RowGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useCanEdit, useHasAccess } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { useUpdateOrganizationMutation, type OrganizationSummary } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';

import { NameSheet } from './NameSheet';
import { OrganizationSwitcher } from './OrganizationSwitcher';

/** `organizations` is empty until the profile has loaded. */
export function OrganizationSection({ organizations }: { organizations: OrganizationSummary[] }) {
  const { t } = useTranslation(['account', 'navigation', 'billing']);
  const { organization, role, tier, stores } = useAccount();
  const isOwner = useHasAccess({ role: 'owner' });
  const canManage = useCanEdit('owner');
  const [updateOrganization] = useUpdateOrganizationMutation();
  const [openSheet, setOpenSheet] = useState<'name' | 'switcher' | 'leave' | null>(null);
  const summary = organizations.find(({ id }) => id === organization.id);

  return (
    <>
      <RowGroup title={t('organization.title')}>
        <SettingsRow
          icon="business-outline"
          title={organization.name}
          subtitle={t(`organization.role.${role}`)}
          onPress={canManage ? () => setOpenSheet('name') : undefined}
        />
        {organizations.length > 1 && (
          <SettingsRow
            icon="swap-horizontal-outline"
            tone="info"
            title={t('switcher.title')}
            subtitle={t('switcher.subtitle', { count: organizations.length })}
            onPress={() => setOpenSheet('switcher')}
          />
        )}
        <SettingsRow
          icon="storefront-outline"
          tone="accent"
          title={t('organization.stores')}
          subtitle={t('organization.storeCount', { count: stores.length })}
          onPress={() => navigate('Stores')}
        />
        {isOwner && (
          <SettingsRow
            icon="people-outline"
            tone="violet"
            title={t('team.title')}
            subtitle={summary && t('team.memberCount', { count: summary.member_count })}
            onPress={() => navigate('Team')}
          />
        )}
        <SettingsRow
          icon="card-outline"
          tone="positive"
          title={t('billing:title')}
          subtitle={t(isOwner ? 'organization.plan' : 'organization.staffPlan', {
            tier: t(`navigation:tiers.${tier}`),
          })}
          onPress={isOwner ? () => navigate('Subscription') : undefined}
        />
        {!isOwner && (
          <SettingsRow
            icon="exit-outline"
            title={t('leave.action')}
            isDestructive
            onPress={() => setOpenSheet('leave')}
          />
        )}
      </RowGroup>
      {openSheet === 'name' && (
        <NameSheet
          title={t('organization.nameTitle')}
          hint={t('organization.nameHint')}
          initialName={organization.name}
          onSave={(name) => updateOrganization({ organizationUpdate: { name } })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'leave' && <LeaveDialog onClose={() => setOpenSheet(null)} />}
      {openSheet === 'switcher' && (
        <OrganizationSwitcher organizations={organizations} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
