import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useCanEdit, useIsDemo } from '@/hooks/useAccess';

/** Tells a viewer why the write controls are disabled. In the demo, its banner does. */
export function ReadOnlyNotice() {
  const { t } = useTranslation('states');
  const canEdit = useCanEdit();
  const isDemo = useIsDemo();

  if (canEdit || isDemo) return null;
  return <Banner tone="neutral" icon="eye-outline" message={t('readOnly.viewer')} />;
}
