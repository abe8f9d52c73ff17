import { bisectCenter } from 'd3-array';
import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  type LayoutChangeEvent,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { MAX_CHROME_FONT_SCALE } from '@/constants/fonts';
import { radius, spacing } from '@/constants/spacing';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useTheme } from '@/hooks/useTheme';

import { type ChartLayout, READOUT_HEIGHT } from './chartLayout';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

type Props = {
  layout: ChartLayout;
  onLayout: (event: LayoutChangeEvent) => void;
  summary: string;
  /** Ascending x coordinates that the read-out snaps to. */
  positions: number[];
  activeIndex: number | null;
  onActiveIndexChange: (index: number | null) => void;
  /** Called when a tap or a drag ends, and on Enter or a screen reader's activation. */
  onSelect?: (index: number) => void;
  readout: string | undefined;
  children: ReactNode;
};

/** The drawing surface, with a read-out that follows a drag, the mouse, the arrow keys or a screen reader's swipes. */
export function ChartFrame({
  layout,
  onLayout,
  summary,
  positions,
  activeIndex,
  onActiveIndexChange,
  onSelect,
  readout,
  children,
}: Props) {
  const { colors } = useTheme();
  const [readoutWidth, handleReadoutLayout] = useLayoutWidth(120);
  const activePosition = activeIndex === null ? undefined : positions[activeIndex];

  const selectNearest = (x: number) => {
    if (positions.length > 0) onActiveIndexChange(bisectCenter(positions, x));
  };
  const handleTouch = (event: GestureResponderEvent) => selectNearest(event.nativeEvent.locationX);
  const moveSelection = (step: number) => {
    const nextIndex = activeIndex === null ? 0 : activeIndex + step;
    if (nextIndex >= 0 && nextIndex < positions.length) onActiveIndexChange(nextIndex);
  };
  const confirmSelection = () => {
    if (activeIndex !== null) onSelect?.(activeIndex);
  };
  const handleRelease = ({ nativeEvent }: GestureResponderEvent) => {
    if (positions.length > 0) onSelect?.(bisectCenter(positions, nativeEvent.locationX));
  };
  const handleKeyDown = ({ nativeEvent }: { nativeEvent: { key: string } }) => {
    if (nativeEvent.key === 'ArrowLeft') moveSelection(-1);
    if (nativeEvent.key === 'ArrowRight') moveSelection(1);
    if (nativeEvent.key === 'Enter') confirmSelection();
  };

  return (
    <View
      accessible
      {...(Platform.OS === 'web'
        ? { role: 'img', tabIndex: 0, onKeyDown: handleKeyDown }
        : { accessibilityRole: 'adjustable', accessibilityValue: { text: readout } })}
      aria-label={summary}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actionName === 'activate'
          ? confirmSelection()
          : moveSelection(actionName === 'increment' ? 1 : -1)
      }
      onLayout={onLayout}
      style={{ height: layout.height }}
    >
      <View style={[StyleSheet.absoluteFill, styles.clip]}>
        <Svg width={layout.width} height={layout.height}>
          {children}
        </Svg>
      </View>
      {activePosition !== undefined && readout !== undefined && (
        <View
          onLayout={handleReadoutLayout}
          style={[
            styles.readout,
            {
              backgroundColor: colors.tooltip,
              // Unlike `left`, a translation does not narrow the width that the text can use.
              transform: [
                {
                  translateX: Math.max(
                    0,
                    Math.min(activePosition - readoutWidth / 2, layout.width - readoutWidth),
                  ),
                },
              ],
            },
          ]}
        >
          <AppText
            variant="micro"
            weight="medium"
            color="onHeader"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.readoutText}
          >
            {readout}
          </AppText>
        </View>
      )}
      <View
        testID="chart-touch-area"
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderRelease={handleRelease}
        onPointerMove={({ nativeEvent }) => selectNearest(nativeEvent.offsetX)}
        onPointerLeave={({ nativeEvent }) =>
          nativeEvent.pointerType === 'mouse' && onActiveIndexChange(null)
        }
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  readout: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: '100%',
    minHeight: READOUT_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
  readoutText: { userSelect: 'none' },
});
