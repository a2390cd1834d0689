import { type Day, taskOutcomes, weekdayOf } from '@crewlark/core';
import { radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable, Text } from '@/components/ui';
import { type Format, useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import type { ChartColumn, ColumnUnit } from './columns';
import { describeCounts } from './describeCounts';
import { StackedBar } from './StackedBar';

export const PLOT_HEIGHT = 140;

interface Props {
  column: ChartColumn;
  unit: ColumnUnit;
  barUnit: ColumnUnit;
  axisMax: number;
  /** Shortens weekday and month names to their initial. */
  isNarrow: boolean;
}

const getDayOfMonth = (day: Day): number => Number(day.slice(8));

function formatAxisLabel(format: Format, { column, unit, barUnit, isNarrow }: Props): string {
  const { from, to } = column.range;
  const monthName = format.month(from.slice(0, 7));
  switch (unit) {
    case 'day':
      return `${format.weekday(weekdayOf(from), isNarrow ? 'narrow' : 'abbreviated')}\n${getDayOfMonth(from)}`;
    case 'week':
      if (barUnit === 'week') return `${getDayOfMonth(from)}\n${monthName.slice(0, 3)}`;
      return from === to ? `${getDayOfMonth(from)}` : `${getDayOfMonth(from)}–${getDayOfMonth(to)}`;
    case 'month':
      return monthName.slice(0, isNarrow ? 1 : 3);
  }
}

export function DailyChartColumn(props: Props): ReactNode {
  const { range, totals, bars } = props.column;
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const includesToday = range.from <= format.today && format.today <= range.to;

  return (
    <Tappable
      {...nav.link('ReportTasks', range)}
      label={`${format.dayRange(range.from, range.to)}: ${describeCounts(t, totals)}`}
      style={[
        styles.column,
        { flexGrow: bars.length },
        props.unit === 'week' && !props.isNarrow && styles.week,
      ]}
    >
      <View style={styles.plot}>
        {bars.map((counts, index) => (
          <View key={index} style={styles.barSlot}>
            <StackedBar
              orientation="vertical"
              series={taskOutcomes}
              values={counts}
              maxValue={props.axisMax}
            />
          </View>
        ))}
      </View>
      <Text
        variant="micro"
        weight={includesToday ? 'semibold' : 'medium'}
        color={includesToday ? 'blue' : 'quiet'}
        align="center"
      >
        {formatAxisLabel(format, props)}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  column: { flexBasis: 0, gap: 6, borderRadius: radii.small },
  // A week that is clipped to a day or two still needs the width of its label.
  week: { minWidth: 34 },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT },
  barSlot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
