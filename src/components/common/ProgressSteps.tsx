import { StyleSheet, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '@/constants/fonts';
import { radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';
import { Fill } from './Fill';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { getSelectionState } from './selectionState';

const ICON_COLORS = { done: 'onSelection', current: 'onAccent', upcoming: 'secondary' } as const;

export type ProgressStep = {
  label: string;
  detail?: string;
  icon: IconName;
  state: keyof typeof ICON_COLORS;
};

export function ProgressSteps({ steps }: { steps: ProgressStep[] }) {
  const styles = useThemedStyles(createStyles);
  const getConnectorStyle = (from: ProgressStep | undefined, to: ProgressStep | undefined) => [
    styles.connector,
    from && to && (to.state === 'upcoming' ? styles.upcoming : styles.done),
  ];

  return (
    <Row gap="none" align="start">
      {steps.map((step, index) => (
        <Fill
          key={step.label}
          accessible
          {...getSelectionState(step.state === 'current', 'aria-current')}
        >
          <Row gap="xs" style={styles.track}>
            <View style={getConnectorStyle(steps[index - 1], step)} />
            <View style={[styles.marker, styles[step.state]]}>
              <Icon
                name={step.state === 'done' ? 'checkmark' : step.icon}
                size={17}
                color={ICON_COLORS[step.state]}
              />
            </View>
            <View style={getConnectorStyle(step, steps[index + 1])} />
          </Row>
          <AppText
            variant="caption"
            weight="semibold"
            align="center"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {step.label}
          </AppText>
          {step.detail !== undefined && (
            <AppText
              variant="caption"
              color="secondary"
              align="center"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {step.detail}
            </AppText>
          )}
        </Fill>
      ))}
    </Row>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { marginBottom: spacing.sm },
    connector: { flex: 1, height: 2 },
    marker: {
      width: 32,
      height: 32,
      borderRadius: radius.control,
      alignItems: 'center',
      justifyContent: 'center',
    },
    done: { backgroundColor: colors.selection },
    current: { backgroundColor: colors.accentText },
    upcoming: { backgroundColor: colors.track },
  });
