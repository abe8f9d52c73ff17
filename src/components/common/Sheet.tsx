import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';
import { Dialog, Overlay } from './Dialog';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { Fill } from './Fill';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SheetContext } from './SheetContext';
import { Stack } from './Stack';

export type SheetControlProps = { isOpen: boolean; onClose: () => void };

type Props = SheetControlProps & {
  title: string;
  subtitle?: string;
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
  const styles = useThemedStyles(createStyles);
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = () => (hasUnsavedChanges ? setIsConfirming(true) : onClose());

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
      {footer ? <Stack gap="sm">{footer}</Stack> : null}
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
          contentContainerStyle={styles.dialogContent}
        >
          {content}
        </ScrollView>
      </Dialog>
    );
  }
  return (
    <Overlay label={title} onRequestClose={requestClose}>
      <GestureHandlerRootView style={styles.root}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + spacing.xl}
          enablePanDownToClose={!hasUnsavedChanges}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
            >
              <SheetContext value>{content}</SheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

// The library's own handle and background announce untranslated labels.
function SheetHandle() {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, useThemedStyles(createStyles).background]} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    root: { flex: 1, pointerEvents: 'box-none' },
    dialogContent: { padding: spacing.xl },
    background: {
      backgroundColor: colors.card,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
    },
    handle: { alignItems: 'center', paddingVertical: spacing.sm },
    handleBar: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  });
