import type { RotaLine } from '@crewlark/core';
import { radii } from '@crewlark/theme';
import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useMemberNames } from '@/components/people/members';
import { makeStyles } from '@/components/ui';
import { useMay } from '@/store';
import { useDensity } from './density';
import { GridLine } from './GridLine';

const FIRST_SCREENFUL = 8;
const none: RotaLine[] = [];

interface Props {
  lines: RotaLine[];
  groupId: string | undefined;
  held: boolean;
}

export function GridLines({ lines, groupId, held }: Props): ReactNode {
  const styles = useStyles();
  const density = useDensity();
  const names = useMemberNames();
  const canManage = useMay('shift.manage');

  // The lines further down follow a moment later, so a large team's week turns as fast as a small one's.
  const top = lines.slice(0, FIRST_SCREENFUL);
  const rest = useDeferredValue(lines, none)
    .slice(FIRST_SCREENFUL, lines.length)
    .filter((line) => !top.some(({ memberId }) => memberId === line.memberId));

  return (
    <View style={[styles.lines, density === 'roomy' && styles.roomy]}>
      {[...top, ...rest].map((line) => (
        <GridLine
          key={line.memberId}
          line={line}
          name={names.short(line.memberId)}
          fullName={names.full(line.memberId)}
          groupId={groupId}
          density={density}
          canOpen={held}
          canPlan={canManage && held}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  lines: {
    gap: 8,
    paddingHorizontal: 6,
    paddingVertical: 8,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outline,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  roomy: { gap: 4, paddingHorizontal: 16, paddingBottom: 16 },
}));
