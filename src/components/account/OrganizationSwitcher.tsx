import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/toast';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useAccount } from '@/hooks/useAccount';
import { useUpdateProfileMutation, type OrganizationSummary } from '@/lib/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { organizationSelected } from '@/store/sessionSlice';

import { Avatar } from './Avatar';

type Props = { organizations: OrganizationSummary[]; onClose: () => void };

export function OrganizationSwitcher({ organizations, onClose }: Props) {
  const { t } = useTranslation(['account', 'navigation']);
  const dispatch = useAppDispatch();
  const { organization: current } = useAccount();
  const [updateProfile, { error, isLoading }] = useUpdateProfileMutation();

  async function switchOrganization({ id, name }: OrganizationSummary) {
    if (id === current.id) return onClose();
    const result = await updateProfile({ profileUpdate: { default_organization_id: id } });
    if (result.error) return;
    dispatch(organizationSelected(id));
    showToast({ message: t('switcher.switched', { name }), tone: 'positive' });
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('switcher.title')}>
      {organizations.map((organization) => (
        <ChoiceRow
          key={organization.id}
          kind="radio"
          leading={<Avatar name={organization.name} />}
          title={organization.name}
          subtitle={
            organization.role === 'owner'
              ? t('organization.role.owner')
              : t('switcher.staff', {
                  role: t(`navigation:roles.${organization.role}`),
                  email: organization.owner_email,
                })
          }
          isSelected={organization.id === current.id}
          disabled={isLoading}
          onPress={() => void switchOrganization(organization)}
        />
      ))}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
