import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { formatInteger } from '@/lib/format/numbers';

type Props = { note: string; isLoss: boolean; quantity: number };

/** The last line of a stock row: why to order, and how many. */
export function OrderNote({ note, isLoss, quantity }: Props) {
  const { t } = useTranslation('inventory');
  return (
    <Row wrap justify="between" gap="xs">
      <AppText variant="caption" color={isLoss ? 'negative' : 'secondary'} style={styles.note}>
        {note}
      </AppText>
      {quantity > 0 && (
        <AppText variant="label" weight="semibold" color="accent">
          {t('stock.order', { quantity: formatInteger(quantity) })}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ note: { flexShrink: 1 } });
