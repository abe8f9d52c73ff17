import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { IconTile } from '@/components/common/IconTile';
import { Stack } from '@/components/common/Stack';
import type { Role, StaffRole } from '@/lib/api/generated';

import { ROLE_TONES } from './roleTones';

const STAFF_ROLES = [
  { role: 'viewer', icon: 'eye-outline' },
  { role: 'operator', icon: 'construct-outline' },
] as const;

type Props = { value: Role; onChange: (role: StaffRole) => void; disabled?: boolean };

export function RoleChoice({ value, onChange, disabled }: Props) {
  const { t } = useTranslation(['account', 'navigation']);
  return (
    <Stack role="radiogroup" aria-label={t('team.role')}>
      <AppText variant="label" weight="medium">
        {t('team.role')}
      </AppText>
      {STAFF_ROLES.map(({ role, icon }) => (
        <ChoiceRow
          key={role}
          kind="radio"
          leading={<IconTile icon={icon} tone={ROLE_TONES[role]} />}
          title={t(`navigation:roles.${role}`)}
          subtitle={t(`team.roleDescriptions.${role}`)}
          isSelected={role === value}
          disabled={disabled}
          onPress={() => onChange(role)}
        />
      ))}
    </Stack>
  );
}
