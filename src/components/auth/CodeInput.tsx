import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Input } from '@/components/common/Input';
import { typography } from '@/constants/fonts';
import { spacing } from '@/constants/spacing';

export const CODE_LENGTH = 6;

type Props = {
  value: string;
  error: string | undefined;
  onChange: (digits: string) => void;
  onSubmit?: () => void;
};

/** The field for an emailed code. It drops the spaces or dash that a pasted code may contain. */
export function CodeInput({ value, error, onChange, onSubmit }: Props) {
  const { t } = useTranslation('auth');
  return (
    <Input
      label={t('code.label')}
      value={value}
      onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      error={error}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      style={styles.code}
      onSubmitEditing={onSubmit}
    />
  );
}

const styles = StyleSheet.create({
  code: { ...typography.title, letterSpacing: spacing.md, textAlign: 'center' },
});
