import { brand, radii, shadows, type Space } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { type Press, Tappable, type TappableState } from '../controls/Tappable';
import { gaps, paddings } from '../theme/spacing';
import { makeStyles } from '../theme/theme';
import { Divided } from './layout';

interface Props extends Partial<Press>, TappableState {
  children: ReactNode;
  /** The name of a card that can be pressed, where its text would read badly. */
  label?: string;
  gap?: Space;
  padding?: Space;
  /** Picked, or open beside its list. */
  selected?: boolean;
  grow?: boolean;
}

export function Card({ gap = 12, padding = 16, selected, grow, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      {...rest}
      style={[
        styles.card,
        gaps[gap],
        paddings[padding],
        selected && styles.selected,
        grow && styles.grow,
      ]}
    />
  );
}

/** A card of rows, with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable style={[styles.card, styles.list]}>
      <Divided>{children}</Divided>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
  list: { paddingHorizontal: 16, paddingVertical: 4 },
  selected: { borderColor: brand.blue, boxShadow: `inset 0 0 0 1px ${brand.blue}` },
  grow: { flex: 1 },
}));
