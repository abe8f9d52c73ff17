import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Fill } from './Fill';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation('common');
  return (
    <View accessible role="group" aria-busy aria-label={t('loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={{ height: 64 }}>
            <Skeleton width={48} height={48} />
            <Fill>
              <Stack gap="sm">
                <Skeleton width="75%" height={14} />
                <Skeleton width="45%" />
              </Stack>
            </Fill>
            <Skeleton width={56} height={16} />
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}
