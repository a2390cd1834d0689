import { countWorkingMembers, type Rota } from '@crewlark/core';
import { radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/components/ui';
import { DayHead } from './DayHead';
import { NAME_COLUMN_WIDTH, useDensity } from './density';
import { Headcount } from './Headcount';

export function GridHeader({ rota }: { rota: Rota }): ReactNode {
  const styles = useStyles();
  const isExpanded = useDensity() === 'roomy';
  return (
    <View style={[styles.header, isExpanded && styles.expanded]}>
      {isExpanded && <View style={styles.nameColumn} />}
      {rota.days.map((day, index) => (
        <View key={index} style={styles.column}>
          <DayHead day={day} />
          <Headcount count={countWorkingMembers(rota, day)} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  header: {
    flexDirection: 'row',
    gap: 3,
    paddingTop: 6,
    paddingBottom: 4,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  expanded: { gap: 4, paddingTop: 10, paddingHorizontal: 16 },
  nameColumn: { width: NAME_COLUMN_WIDTH },
  column: { flex: 1 },
}));
