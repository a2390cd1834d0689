import {
  brand,
  type FontWeight,
  type Tone,
  tones,
  typeScale,
  type TypeVariant,
} from '@crewlark/theme';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fonts } from '../theme/fonts';
import { makeStyles, styleEach } from '../theme/theme';

/** `onFill` is for buttons and gradients. */
export type Ink = 'text' | 'quiet' | 'onFill' | Tone;

interface Props extends Pick<TextProps, 'children' | 'selectable' | 'role' | 'aria-label'> {
  variant?: TypeVariant;
  color?: Ink;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Ends with an ellipsis after this many lines. */
  lines?: number;
  /** Takes the free room in a row. */
  grow?: boolean;
  struck?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight = typeScale[variant].weight,
  align,
  lines,
  grow,
  struck,
  level,
  ...rest
}: Props): ReactNode {
  const inks = useInks();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      numberOfLines={lines}
      // `micro` labels fixed-width cells: tabs, badges, chart columns and the rota.
      maxFontSizeMultiplier={variant === 'micro' ? 1.3 : 2}
      style={[
        variants[variant],
        styles[weight],
        inks[color],
        align && styles[align],
        grow && styles.grow,
        struck && styles.struck,
      ]}
    />
  );
}

export const useInks = makeStyles((colors) => ({
  ...styleEach(tones, (tone) => ({ color: colors.tones[tone].ink })),
  text: { color: colors.text },
  quiet: { color: colors.quiet },
  onFill: { color: brand.onFill },
}));

const variants = StyleSheet.create(
  styleEach(Object.keys(typeScale) as TypeVariant[], (variant) => ({
    fontSize: typeScale[variant].size,
    lineHeight: typeScale[variant].line,
    flexShrink: 1,
    minWidth: 0,
  })),
);

const styles = StyleSheet.create({
  regular: { fontFamily: fonts.regular },
  medium: { fontFamily: fonts.medium },
  semibold: { fontFamily: fonts.semibold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flexGrow: 1, flexBasis: 0 },
  struck: { textDecorationLine: 'line-through' },
});
