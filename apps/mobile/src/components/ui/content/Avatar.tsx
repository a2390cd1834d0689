import { radii, type Tone } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fonts } from '../theme/fonts';
import { useTints } from '../theme/tints';
import { Icon } from './Icon';
import { useInks } from './Text';

const sizes = StyleSheet.create({
  small: { width: 26, height: 26 },
  medium: { width: 36, height: 36 },
  large: { width: 56, height: 56 },
});
const letters = StyleSheet.create({
  small: { fontSize: 10, fontFamily: fonts.semibold },
  medium: { fontSize: 13, fontFamily: fonts.semibold },
  large: { fontSize: 20, fontFamily: fonts.semibold },
});
const personalTones = ['blue', 'green', 'amber', 'violet', 'red'] as const;

function toneOf(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + (letter.codePointAt(0) ?? 0), 0);
  return personalTones[sum % personalTones.length] ?? 'blue';
}

/** Skips lower-case particles, as in "María de los Ángeles", if two words are capitalised. */
function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const capitalisedWords = words.filter((word) => word !== word.toLowerCase());
  return (capitalisedWords.length > 1 ? capitalisedWords : words)
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
}

interface Props {
  /** Null for nobody, or for someone who has left. */
  name: string | null;
  size?: keyof typeof sizes;
  /** Has screen readers say the name, for where it is not written beside the avatar. */
  labelled?: boolean;
}

export function Avatar({ name, size = 'medium', labelled }: Props): ReactNode {
  const tints = useTints();
  const inks = useInks();
  const tone = name ? toneOf(name) : 'neutral';
  return (
    <View
      style={[styles.avatar, sizes[size], tints[tone]]}
      {...(labelled && name
        ? { accessible: true, role: 'img', 'aria-label': name }
        : { 'aria-hidden': true })}
    >
      {name ? (
        <Text allowFontScaling={false} style={[letters[size], inks[tone]]}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="person-outline" size={size === 'small' ? 14 : 18} color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
