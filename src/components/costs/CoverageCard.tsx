import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { formatPercent } from '@/lib/format/numbers';

export function CoverageCard({ coverage, dayCount }: { coverage: number; dayCount: number }) {
  const { t } = useTranslation('costs');
  // Rounding down reserves 100% for complete coverage.
  const percent = formatPercent(Math.floor(coverage * 1000) / 1000);
  const label = t('keypad.coverage', { dayCount });
  return (
    <Card>
      <Row wrap gap="md" accessible aria-live="polite">
        <AppText variant="title" weight="bold" color="positive">
          {percent}
        </AppText>

        <AppText variant="caption" color="secondary" style={styles.label}>
          {label}
        </AppText>
      </Row>
      <ProgressBar fraction={coverage} tone="positive" label={`${percent} ${label}`} />
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
