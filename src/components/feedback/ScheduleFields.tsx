import { StyleSheet } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IntegerField } from '@/components/common/IntegerField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextField } from '@/components/common/TextField';
import { useCanEdit } from '@/hooks/useAccess';
import type { CampaignForm } from '@/lib/feedback/campaignForm';

export function ScheduleFields({ control }: Pick<CampaignForm, 'control'>) {
  const { t } = useTranslation('feedback');
  const disabled = !useCanEdit();
  const { field: skipsRefunded } = useController({ control, name: 'skips_refunded' });
  return (
    <Card style={styles.card}>
      <TextField control={control} name="name" label={t('editor.name')} disabled={disabled} />
      <IntegerField
        control={control}
        name="delay_days"
        label={t('editor.delay')}
        hint={t('editor.delayHint')}
        disabled={disabled}
      />
      <SwitchRow
        title={t('editor.skipRefunded')}
        subtitle={t('editor.skipRefundedHint')}
        value={skipsRefunded.value}
        onChange={skipsRefunded.onChange}
        disabled={disabled}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
