import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';
import { useIsWide } from '@/hooks/useIsWide';

import { AppText } from './AppText';
import { Dialog, Overlay } from './Dialog';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { Fill } from './Fill';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SlidingSheet } from './SlidingSheet';
import { Stack } from './Stack';
import { useUnloadWarning } from './useUnloadWarning';

export type SheetControlProps = { isOpen: boolean; onClose: () => void };

type Props = SheetControlProps & {
  title: string;
  subtitle?: string;
  /** Stays in view while `children` scroll, so it also holds the error of its action. */
  footer?: ReactNode;
  /** Asks for confirmation before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
  children?: ReactNode;
};

/** A bottom sheet on phones and a dialog on wide windows. `children` mount only while it is open. */
export function Sheet(props: Props) {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  footer,
  hasUnsavedChanges = false,
  children,
}: Props) {
  const { t } = useTranslation('common');
  const isWide = useIsWide();
  const [isConfirming, setIsConfirming] = useState(false);
  useUnloadWarning(hasUnsavedChanges);
  const requestClose = () => (hasUnsavedChanges ? setIsConfirming(true) : onClose());

  const actions = footer ? <Stack gap="sm">{footer}</Stack> : null;
  const content = (
    <Stack gap="lg">
      <Row>
        <Fill>
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </Fill>
        <IconButton
          icon="close"
          variant="tinted"
          tone="neutral"
          label={t('actions.close')}
          onPress={requestClose}
        />
      </Row>
      {children}
      <DiscardChangesDialog
        isOpen={isConfirming}
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </Stack>
  );

  if (isWide) {
    return (
      <Dialog label={title} maxWidth={520} onRequestClose={requestClose}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.dialogContent, actions && styles.aboveFooter]}
        >
          {content}
        </ScrollView>
        {actions && <View style={styles.dialogFooter}>{actions}</View>}
      </Dialog>
    );
  }
  return (
    <Overlay label={title} onRequestClose={requestClose}>
      <SlidingSheet canDragToClose={!hasUnsavedChanges} onClose={onClose} footer={actions}>
        {content}
      </SlidingSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialogContent: { padding: spacing.xl },
  aboveFooter: { paddingBottom: spacing.xs },
  dialogFooter: { padding: spacing.xl, paddingTop: spacing.md },
});
