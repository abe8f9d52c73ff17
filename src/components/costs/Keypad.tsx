import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { playSelectionHaptic } from '@/components/common/haptics';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { MAX_CHROME_FONT_SCALE } from '@/constants/fonts';
import { MIN_TOUCH_SIZE, radius } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { DECIMAL_KEY, DELETE_KEY } from '@/lib/costs/keypad';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [DECIMAL_KEY, '0', DELETE_KEY],
];

type Props = { onPressKey: (key: string) => void; disabled: boolean };

export function Keypad({ onPressKey, disabled }: Props) {
  const { t } = useTranslation('costs');
  const styles = useThemedStyles(createStyles);
  const labels: Record<string, string> = {
    [DECIMAL_KEY]: t('keypad.decimalKey'),
    [DELETE_KEY]: t('keypad.deleteKey'),
  };

  return (
    <Stack gap="xs">
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]} gap="xs">
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={labels[key] ?? key}
              disabled={disabled}
              style={styles.key}
              onPress={() => {
                playSelectionHaptic();
                onPressKey(key);
              }}
            >
              {key === DELETE_KEY ? (
                <Icon name="backspace-outline" size={24} color="primary" />
              ) : (
                <AppText variant="heading" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
                  {key}
                </AppText>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    key: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE + 4,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.tile,
      backgroundColor: colors.track,
    },
  });
