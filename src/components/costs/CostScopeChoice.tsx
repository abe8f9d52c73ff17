import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Stack } from '@/components/common/Stack';
import type { CostScope } from '@/lib/api/generated';

const SCOPES = ['from_today', 'all_history'] as const;

type Props = { value: CostScope; onChange: (scope: CostScope) => void; disabled?: boolean };

export function CostScopeChoice({ value, onChange, disabled }: Props) {
  const { t } = useTranslation('costs');
  return (
    <Stack role="radiogroup" aria-label={t('scope.label')} gap="sm">
      {SCOPES.map((scope) => (
        <ChoiceRow
          key={scope}
          kind="radio"
          title={t(`scope.${scope}.title`)}
          subtitle={t(`scope.${scope}.detail`)}
          isSelected={scope === value}
          disabled={disabled}
          onPress={() => onChange(scope)}
        />
      ))}
    </Stack>
  );
}
