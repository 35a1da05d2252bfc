import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TOUCH_TARGET } from '@/theme/measures';
import { FONT_FAMILIES } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

export type InputHandle = TextInput;

export interface InputProps extends TextInputProps {
  'aria-label': string;
  onHeader?: boolean;
  ref?: Ref<InputHandle>;
}

/** Bare text entry in the app's type and colours. A `Field` or a header gives it its box. */
export function Input({ onHeader = false, style, ...rest }: InputProps): ReactNode {
  const { colors, scheme, type } = useTheme();
  // No line height: iOS sets a single-line field's text off centre with one.
  const { fontSize } = type('body', onHeader ? 'chrome' : 'content');
  return (
    <TextInput
      allowFontScaling={false}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardAppearance={scheme}
      placeholderTextColor={onHeader ? colors.onHeader : colors.muted}
      cursorColor={onHeader ? colors.onHeader : colors.brand}
      style={[styles.input, { fontSize, color: onHeader ? colors.onHeader : colors.text }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    flexBasis: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: 8,
    fontFamily: FONT_FAMILIES.regular,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
