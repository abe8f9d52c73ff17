import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { selectUnsentEditCount } from '@/store/editQueue/selectors';
import { useAppSelector } from '@/store/hooks';

/** For a dialog that confirms a sign-out. */
export function UnsentEditsWarning() {
  const { t } = useTranslation('offline');
  const count = useAppSelector(selectUnsentEditCount);
  return count > 0 ? <Banner message={t('signOut.warning', { count })} /> : null;
}
