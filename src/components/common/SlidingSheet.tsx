import BottomSheet, {
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { SheetContext } from './SheetContext';

type Props = {
  canDragToClose: boolean;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
};

// The library takes a component, which would remount on every render if it closed over the content.
const FooterContext = createContext<ReactNode>(null);

/** The phone's bottom sheet: as tall as its content, which scrolls above a pinned `footer`. */
export function SlidingSheet({ canDragToClose, onClose, footer, children }: Props) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = insets.bottom + spacing.lg;
  const footerView = footer ? (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomPadding }]}
    >
      {footer}
    </View>
  ) : null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SheetContext value>
        <FooterContext value={footerView}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top + spacing.xl}
            enablePanDownToClose={canDragToClose}
            // The padding for an over-drag would let a browser scroll the sheet out of position.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            enableBlurKeyboardOnGesture
            keyboardBlurBehavior="restore"
            onClose={onClose}
            handleComponent={SheetHandle}
            backgroundComponent={SheetBackground}
            footerComponent={SheetFooter}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                style={[
                  styles.content,
                  { paddingBottom: footer ? footerHeight + spacing.xs : bottomPadding },
                ]}
              >
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </FooterContext>
      </SheetContext>
    </GestureHandlerRootView>
  );
}

function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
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
    content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
    footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, backgroundColor: colors.card },
    background: {
      backgroundColor: colors.card,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
    },
    handle: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
    handleBar: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  });
