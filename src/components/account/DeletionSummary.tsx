import { navigate } from '@/navigation/navigate';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { RowGroup } from '@/components/common/RowGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useHasAccess } from '@/hooks/useAccess';
import type { OrganizationSummary, Profile } from '@/lib/api/generated';

import { DataExportRow } from './DataExportRow';

export function DeletionSummary({ profile: { email, organizations } }: { profile: Profile }) {
  const { t } = useTranslation('account');
  const isOwner = useHasAccess({ role: 'owner' });
  const hasRenewingSubscription = organizations.some((item) => item.has_renewing_subscription);

  function describeEffect({ role, member_count }: OrganizationSummary): string {
    if (role !== 'owner') return t('deletion.staffEffect');
    if (member_count === 1) return t('deletion.ownerEffect');
    return t('deletion.teamEffect', { count: member_count - 1 });
  }

  return (
    <>
      <RowGroup title={t('deletion.summary')}>
        <SettingsRow
          icon="person-outline"
          tone="negative"
          title={email}
          subtitle={t('deletion.userEffect')}
        />
        {organizations.map((organization) => (
          <SettingsRow
            key={organization.id}
            icon="business-outline"
            tone={organization.role === 'owner' ? 'negative' : 'neutral'}
            title={organization.name}
            subtitle={describeEffect(organization)}
          />
        ))}
      </RowGroup>
      <Banner
        icon="card-outline"
        title={t(hasRenewingSubscription ? 'deletion.renewingTitle' : 'deletion.billingTitle')}
        message={t('deletion.billingMessage')}
        action={
          isOwner && hasRenewingSubscription
            ? { label: t('deletion.manageSubscription'), onPress: () => navigate('Subscription') }
            : undefined
        }
      />
      {isOwner && (
        <RowGroup>
          <DataExportRow />
        </RowGroup>
      )}
    </>
  );
}
