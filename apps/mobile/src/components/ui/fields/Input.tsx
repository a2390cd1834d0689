import { measures } from '@crewlark/theme';
import { type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Icon, type IconName } from '../content/Icon';
import { fonts } from '../theme/fonts';
import { useColors, useScheme } from '../theme/theme';
import { useFieldStyles } from './Field';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  /** A button inside the box, such as Send. */
  trailing?: ReactNode;
  /**
   * `code` is large and spaced, for codes that are read off another screen. A multiline
   * `message` starts one line high.
   */
  variant?: 'plain' | 'code' | 'message';
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A text box whose label only screen readers get. Forms use `TextField`. */
export function Input({
  label,
  icon,
  trailing,
  variant,
  invalid,
  onFocus,
  onBlur,
  ...input
}: InputProps): ReactNode {
  const field = useFieldStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        field.box,
        invalid && field.invalid,
        focused && field.focused,
        !!trailing && styles.trailed,
      ]}
    >
      {icon && <Icon name={icon} size={18} color="quiet" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.quiet}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        // iOS moves a multiline input above the keyboard only if the input itself cannot scroll.
        scrollEnabled={!input.multiline}
        // The default blurs first, which closes and reopens the keyboard between fields.
        submitBehavior={input.enterKeyHint === 'next' ? 'submit' : undefined}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          field.text,
          styles.input,
          input.multiline && (variant === 'message' ? styles.message : styles.multiline),
          variant === 'code' && styles.code,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  trailed: { paddingRight: 2 },
  // The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: measures.control - 2,
    paddingHorizontal: 0,
    paddingVertical: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 100, textAlignVertical: 'top' },
  // Phones grow a multiline input by themselves.
  message: {
    paddingTop: 12,
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
  code: { fontFamily: fonts.semibold, fontSize: 22, letterSpacing: 5, textAlign: 'center' },
});
