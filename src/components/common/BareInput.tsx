import { type ComponentRef, type Ref, use, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';

import { getInputTextStyle } from './FieldFrame';
import { SheetContext } from './SheetContext';
import { SheetTextInput } from './SheetTextInput';

export type InputHandle = { focus: () => void; blur: () => void };

export type BareInputProps = TextInputProps & { ref?: Ref<InputHandle> };

/** A themed text input without a border, which also works inside a bottom sheet. */
export function BareInput({ ref, style, autoFocus = false, ...inputProps }: BareInputProps) {
  const theme = useTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    blur: () => inputRef.current?.blur(),
  }));
  const isInSheet = use(SheetContext);
  // A browser scrolls to a focused input, which displaces a sheet that is still sliding in.
  const isFocusDeferred = autoFocus && isInSheet && Platform.OS === 'web';
  useEffect(() => {
    if (isFocusDeferred) (inputRef.current as HTMLElement | null)?.focus({ preventScroll: true });
  }, [isFocusDeferred]);

  // BottomSheetTextInput is typed for an older React Native, but forwards its props and ref to TextInput.
  const Component = isInSheet ? (SheetTextInput as unknown as typeof TextInput) : TextInput;

  return (
    <Component
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDeferred}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={theme.colors.textSecondary}
      {...inputProps}
      style={[getInputTextStyle(theme), style]}
    />
  );
}
