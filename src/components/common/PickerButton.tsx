import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps, getFieldSurface } from './FieldFrame';
import { Fill } from './Fill';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = FieldFrameProps & {
  valueLabel: string | undefined;
  placeholder?: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
};

/** A field that opens a picker instead of the keyboard. */
export function PickerButton({
  valueLabel,
  placeholder,
  icon,
  disabled,
  onPress,
  ...frameProps
}: Props) {
  const { t } = useTranslation('common');
  const theme = useTheme();
  const text = valueLabel ?? placeholder ?? t('choose');
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={Platform.OS === 'web' ? `${frameProps.label}: ${text}` : frameProps.label}
        accessibilityValue={Platform.OS === 'web' ? undefined : { text }}
        disabled={disabled}
        onPress={onPress}
        style={getFieldSurface(theme, { hasError: Boolean(frameProps.error) })}
      >
        <Fill>
          <AppText
            variant="subheading"
            weight="regular"
            color={valueLabel ? 'primary' : 'secondary'}
            numberOfLines={2}
          >
            {text}
          </AppText>
        </Fill>
        <Icon name={icon} size={18} />
      </Touchable>
    </FieldFrame>
  );
}
