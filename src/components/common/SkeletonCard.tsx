import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

export function SkeletonCard({ height = 140 }: { height?: number }) {
  const { t } = useTranslation('common');
  return (
    <Card accessibilityLabel={t('loading')}>
      <Skeleton width="35%" height={16} />
      <Skeleton height={height} />
    </Card>
  );
}
