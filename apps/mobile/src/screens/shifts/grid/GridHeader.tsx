import { countWorkingMembers, type Rota } from '@crewlark/core';
import { radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/components/ui';
import { DayHead } from './DayHead';
import { nameColumn, useDensity } from './density';
import { Headcount } from './Headcount';

export function GridHeader({ rota }: { rota: Rota }): ReactNode {
  const styles = useStyles();
  const density = useDensity();
  return (
    <View style={[styles.header, density === 'roomy' && styles.expanded]}>
      <View style={nameColumn[density]} />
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
    gap: 2,
    paddingTop: 10,
    paddingBottom: 4,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  expanded: { gap: 4, paddingHorizontal: 16 },
  column: { flex: 1 },
}));
