import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import type { ScreenProps } from '@/components/common/screenTypes';
import { useCanEdit } from '@/hooks/useAccess';
import { navigate } from '@/navigation/navigate';

/** Replaces every view while no SKU has known stock, when "nothing runs out" would be untrue. */
export function NoStockView(frame: ScreenProps) {
  const { t } = useTranslation('inventory', { keyPrefix: 'stock.empty' });
  const canUpload = useCanEdit('owner');
  const action = { label: t('action'), onPress: () => navigate('ReportUpload') };
  return (
    <Screen {...frame}>
      <EmptyState
        icon="cube-outline"
        title={t('title')}
        message={t('message')}
        action={canUpload ? action : undefined}
      />
    </Screen>
  );
}
