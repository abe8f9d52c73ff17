import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { useIsWide } from '@/hooks/useIsWide';
import { useTheme } from '@/hooks/useTheme';

import { BareInput } from './BareInput';
import { getFieldSurface } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

type Props = {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
};

export function SearchField(props: Props) {
  const { t } = useTranslation('common');
  const theme = useTheme();
  const isWide = useIsWide();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        getFieldSurface(theme, { isFocused }),
        styles.field,
        isWide && styles.wideField,
        !isFocused && { borderColor: theme.colors.border },
      ]}
    >
      <Icon name="search" size={18} />
      <BareInput
        {...props}
        style={styles.input}
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="neutral"
          label={t('actions.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: MIN_TOUCH_SIZE + 2, paddingRight: 0 },
  // A browser input's intrinsic width would widen the field when the clear button appears.
  input: { width: 0 },
  wideField: { minWidth: 320 },
});
