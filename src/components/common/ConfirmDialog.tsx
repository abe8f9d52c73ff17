import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Stack } from './Stack';

type Props = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const { t } = useTranslation('common');
  if (!isOpen) return null;
  return (
    <Dialog label={title} maxWidth={400} onRequestClose={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Stack gap="sm">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="secondary">{message}</AppText>
        </Stack>
        {children}
        <Stack gap="xs">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('actions.cancel')} variant="ghost" onPress={onCancel} />
        </Stack>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xl, paddingBottom: spacing.md, gap: spacing.xl },
});
