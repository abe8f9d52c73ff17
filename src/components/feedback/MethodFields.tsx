import { StyleSheet } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Divider } from '@/components/common/Divider';
import { IconTile } from '@/components/common/IconTile';
import { useCanEdit } from '@/hooks/useAccess';
import { type CampaignForm, FEEDBACK_METHODS } from '@/lib/feedback/campaignForm';

import { METHOD_STYLES } from './statusStyles';

type Props = { form: CampaignForm; senderAddress: string };

export function MethodFields({ form: { control, clearErrors }, senderAddress }: Props) {
  const { t } = useTranslation('feedback');
  const disabled = !useCanEdit();
  const { field: method } = useController({ control, name: 'method' });
  const { field: approval, fieldState } = useController({ control, name: 'is_sender_approved' });
  const approvalError = fieldState.error?.message;

  return (
    <Card style={styles.card} title={t('editor.method')}>
      {FEEDBACK_METHODS.map((option) => (
        <ChoiceRow
          key={option}
          kind="radio"
          leading={<IconTile {...METHOD_STYLES[option]} />}
          title={t(`methods.${option}`)}
          subtitle={t(`editor.methodHints.${option}`)}
          isSelected={method.value === option}
          onPress={() => {
            method.onChange(option);
            clearErrors('is_sender_approved');
          }}
          disabled={disabled}
        />
      ))}
      {method.value === 'custom_email' && (
        <>
          <Divider />
          <ChoiceRow
            kind="checkbox"
            title={t('editor.approval', { address: senderAddress })}
            subtitle={t('editor.approvalHint')}
            isSelected={approval.value}
            onPress={() => approval.onChange(!approval.value)}
            disabled={disabled}
          />
          {approvalError && <Banner tone="negative" message={approvalError} />}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
