// A box to type in.
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { common } from '../../strings/common';
import { fonts, corners, TOUCH_TARGET, typeScale, useColors, useScheme } from '../../theme';

export interface TextEntryProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextEntry({ label, invalid, style, onBlur, ...props }: TextEntryProps): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const borderColor = invalid ? colors.danger : focused ? colors.tint : 'transparent';
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colors.secondary}
      keyboardAppearance={useScheme()}
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="done"
      inputAccessoryViewButtonLabel={common.done}
      {...props}
      onFocus={() => setFocused(true)}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, { color: colors.text, backgroundColor: colors.fill, borderColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    paddingVertical: 0,
    borderRadius: corners.field,
    borderWidth: 1.5,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.regular,
    fontSize: typeScale.row.fontSize,
    includeFontPadding: false,
  },
});
