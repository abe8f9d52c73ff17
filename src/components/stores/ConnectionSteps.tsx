import { useTranslation } from 'react-i18next';

import { ProgressSteps } from '@/components/common/ProgressSteps';

const STEPS = [
  { name: 'approve', icon: 'shield-checkmark-outline' },
  { name: 'recent', icon: 'flash-outline' },
  { name: 'history', icon: 'time-outline' },
] as const;

export function ConnectionSteps({ currentIndex }: { currentIndex: number }) {
  const { t } = useTranslation('stores');

  return (
    <ProgressSteps
      steps={STEPS.map(({ name, icon }, index) => ({
        icon,
        label: t(`steps.${name}.label`),
        detail: t(`steps.${name}.detail`),
        state: index < currentIndex ? 'done' : index === currentIndex ? 'current' : 'upcoming',
      }))}
    />
  );
}
