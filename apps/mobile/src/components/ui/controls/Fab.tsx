import { radii, shadows } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gradient } from '../content/GradientCard';
import { Icon } from '../content/Icon';
import { type Action, Tappable } from './Tappable';

export const FAB_SIZE = 58;

/** A list's main action. Hand it to `Screen` as `fab`, which places it and leaves it room. */
export function Fab({ icon = 'add', ...action }: Action): ReactNode {
  return (
    <Tappable {...action} style={styles.fab}>
      <Gradient shade="bright" style={styles.face}>
        <Icon name={icon} size={28} color="onFill" />
      </Gradient>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  fab: {
    alignSelf: 'flex-end',
    borderRadius: radii.round,
    boxShadow: shadows.glow,
    outlineOffset: 2,
  },
  face: {
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: FAB_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
