import type { Group } from '@crewlark/core';
import { brand, radii } from '@crewlark/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { useRows } from '@/store';

const topLeft = { x: 0, y: 0 };
const bottomRight = { x: 1, y: 1 };

const ageOf = ({ createdAt, id }: Group): string => createdAt + id;

/** A band in the group's colour, which goes by age so that a new name or group changes none. */
export function GroupCap({ group }: { group: Group }): ReactNode {
  const older = useRows(
    (rows) => rows.all('group').filter((other) => ageOf(other) < ageOf(group)).length,
  );
  const colors = brand.groupGradients[older % brand.groupGradients.length];
  return (
    <LinearGradient
      colors={colors ?? brand.brightGradient}
      start={topLeft}
      end={bottomRight}
      style={styles.cap}
    >
      <View style={styles.circle}>
        <Icon name="people" color="onFill" />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cap: { height: 70, borderRadius: radii.control, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: brand.onFillFaint,
  },
});
