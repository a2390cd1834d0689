import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { styleEach } from '../theme/theme';
import { type Ink, useInks } from './Text';

const iconSizes = [12, 14, 16, 18, 20, 24, 28, 32, 40, 48] as const;

export type IconName = keyof typeof Ionicons.glyphMap;
export type IconSize = (typeof iconSizes)[number];

interface Props {
  name: IconName;
  size?: IconSize;
  color?: Ink;
  /** Needed where no text beside the icon says what it means. */
  label?: string;
}

/** Renders the glyph directly: the font is preloaded, and `<Ionicons>` rebuilds its styles per render. */
export function Icon({ name, size = 20, color = 'text', label }: Props): ReactNode {
  const inks = useInks();
  return (
    <Text
      allowFontScaling={false}
      selectable={false}
      style={[sizeStyles[size], inks[color]]}
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const sizeStyles = StyleSheet.create(
  styleEach(iconSizes, (fontSize) => ({ fontSize, fontFamily: Ionicons.getFontFamily() })),
);
