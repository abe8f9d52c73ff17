import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useCanEdit, useIsDemo } from '@/hooks/useAccess';

/** Tells a viewer or a demo visitor why the write controls are disabled. */
export function ReadOnlyNotice() {
  const { t } = useTranslation('states');
  const canEdit = useCanEdit();
  const isDemo = useIsDemo();

  if (canEdit) return null;
  return (
    <Banner
      tone="neutral"
      icon="eye-outline"
      message={t(isDemo ? 'readOnly.demo' : 'readOnly.viewer')}
    />
  );
}
