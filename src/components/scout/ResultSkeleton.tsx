import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Fill } from '@/components/common/Fill';
import { Row } from '@/components/common/Row';
import { Skeleton } from '@/components/common/Skeleton';
import { Stack } from '@/components/common/Stack';

export function ResultSkeleton() {
  const { t } = useTranslation('scout');
  return (
    <View accessible role="progressbar" aria-label={t('lookup.loading')}>
      <Stack>
        <Row gap="md">
          <Skeleton width={48} height={48} />
          <Fill>
            <Stack gap="sm">
              <Skeleton height={16} />
              <Skeleton width={120} height={12} />
            </Stack>
          </Fill>
        </Row>
        <Skeleton height={88} />
        <Skeleton height={50} />
        <Skeleton height={120} />
      </Stack>
    </View>
  );
}
