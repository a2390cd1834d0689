import { brand, measures, radii } from '@crewlark/theme';
import type { ReactNode, Ref } from 'react';
import { Platform, TextInput } from 'react-native';
import { makeStyles, useColors, useScheme } from '@/components/ui';
import { useFieldStyles } from '@/components/ui/fields/Field';

interface Props {
  label: string;
  value: string;
  placeholder?: string;
  invalid?: boolean;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

// Phones grow a multiline input by themselves.
const inBrowser = Platform.OS === 'web';

/**
 * One line of a list, which wraps. It is multiline also because a single-line input would join the
 * lines that are pasted into it, so Enter arrives as a line break.
 */
export function LineInput({ label, invalid, ...input }: Props): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      {...input}
      multiline
      // Required for iOS to move the input above the keyboard.
      scrollEnabled={false}
      numberOfLines={inBrowser ? 1 : undefined}
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={useColors().quiet}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={2}
      style={[useFieldStyles().text, styles.input]}
    />
  );
}

const useStyles = makeStyles(() => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: measures.target,
    paddingHorizontal: 8,
    paddingVertical: 10,
    borderRadius: radii.small,
    outlineColor: brand.blue,
    ...(inBrowser && { fieldSizing: 'content' }),
  },
}));
