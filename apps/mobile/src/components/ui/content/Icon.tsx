import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { type Ink, useInks } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;
export type IconSize = 12 | 14 | 16 | 18 | 20 | 24 | 28 | 32 | 40 | 48;

interface Props {
  name: IconName;
  size?: IconSize;
  color?: Ink;
  /** Needed where no text beside the icon says what it means. */
  label?: string;
}

export function Icon({ name, size = 20, color = 'text', label }: Props): ReactNode {
  const inks = useInks();
  return (
    <Ionicons
      name={name}
      size={size}
      style={inks[color]}
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
    />
  );
}
