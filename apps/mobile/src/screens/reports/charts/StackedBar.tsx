import type { ReportOutcome } from '@crewlark/core';
import { chartColors } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export type Series = ReportOutcome | 'plannedMs';

export const seriesStyles = StyleSheet.create({
  onTime: { backgroundColor: chartColors.green },
  noDeadline: { backgroundColor: chartColors.blue },
  late: { backgroundColor: chartColors.amber },
  overdue: { backgroundColor: chartColors.red },
  rejected: { backgroundColor: chartColors.red },
  plannedMs: { backgroundColor: chartColors.blue },
});

interface Props<Key extends Series> {
  orientation: 'vertical' | 'horizontal';
  /** The segments, from the baseline outwards. */
  series: readonly Key[];
  values: Record<Key, number>;
  /** The total at which the bar fills its parent. */
  maxValue: number;
}

export function StackedBar<Key extends Series>(props: Props<Key>): ReactNode {
  const { orientation, series, values, maxValue } = props;
  const total = series.reduce((sum, key) => sum + values[key], 0);
  if (total === 0) return null;
  const length = `${(total / maxValue) * 100}%` as const;

  return (
    <View
      style={[
        styles.bar,
        styles[orientation],
        orientation === 'vertical' ? { height: length } : { width: length },
      ]}
    >
      {series
        .filter((key) => values[key] > 0)
        .map((key) => (
          <View key={key} style={[seriesStyles[key], { flexGrow: values[key] }]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 1, borderRadius: 4, overflow: 'hidden' },
  vertical: { flexDirection: 'column-reverse', width: '72%', maxWidth: 44, minHeight: 2 },
  horizontal: { flexDirection: 'row', height: '100%', minWidth: 2 },
});
