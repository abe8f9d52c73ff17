import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/common/TextLink';
import { navigate } from '@/navigation/navigate';

export function RestockLink() {
  const { t } = useTranslation('purchasePlans');
  return <TextLink label={t('restock.title')} hasChevron onPress={() => navigate('Restock')} />;
}
