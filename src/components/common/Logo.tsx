import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { brandColors } from '@/constants/colors';

import { AppText } from './AppText';
import { Row } from './Row';

type Props = { size?: number; hasName?: boolean; isOnHeader?: boolean };

export function Logo({ size = 36, hasName = false, isOnHeader = false }: Props) {
  const { t } = useTranslation('common');
  return (
    <Row gap="md">
      <Svg aria-hidden width={size} height={size} viewBox="0 0 36 36">
        <Rect width={36} height={36} rx={10} fill={brandColors.logo} />
        <Rect x={8} y={20} width={5} height={8} rx={2.5} fill={brandColors.onHeader} />
        <Rect x={15.5} y={14} width={5} height={14} rx={2.5} fill={brandColors.onHeader} />
        <Rect x={23} y={8} width={5} height={20} rx={2.5} fill={brandColors.headerStart} />
      </Svg>
      {hasName && (
        <AppText
          variant={size >= 40 ? 'title' : 'heading'}
          weight="bold"
          color={isOnHeader ? 'onHeader' : 'brand'}
        >
          {t('appName')}
        </AppText>
      )}
    </Row>
  );
}
