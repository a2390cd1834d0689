import { brand, radii } from '@crewlark/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { type Press, Tappable } from '../controls/Tappable';

const topLeft = { x: 0, y: 0 };
const bottomRight = { x: 1, y: 1 };

interface GradientProps extends Pick<ViewProps, 'style' | 'children'> {
  /** Only `deep` can carry text. */
  shade: 'deep' | 'bright';
}

export function Gradient({ shade, ...rest }: GradientProps): ReactNode {
  return (
    <LinearGradient
      {...rest}
      colors={brand[`${shade}Gradient`]}
      start={topLeft}
      end={bottomRight}
    />
  );
}

/** The card that is about the user. Its text takes the colour `onFill`. */
export function GradientCard({
  children,
  ...press
}: Partial<Press> & { label?: string; children: ReactNode }): ReactNode {
  return (
    <Tappable {...press} style={styles.outer}>
      <Gradient shade="deep" style={styles.inner}>
        {children}
      </Gradient>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  outer: { borderRadius: radii.card, backgroundColor: brand.fill },
  inner: { borderRadius: radii.card, padding: 16, gap: 12 },
});
