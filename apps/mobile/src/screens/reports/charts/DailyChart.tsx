import { countOutcomes, type ReportDay, sumCounts, taskOutcomes } from '@crewlark/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, makeStyles, Text, useWide } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { getAxisMax, groupIntoColumns } from './columns';
import { DailyChartColumn, PLOT_HEIGHT } from './DailyChartColumn';
import { Legend } from './Legend';

const MAX_PHONE_COLUMNS = 7;
const MAX_WIDE_COLUMNS = 31;

export function DailyChart({ days }: { days: ReportDay[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { columns, columnUnit, barUnit } = groupIntoColumns(days, {
    maxColumns: useWide() ? MAX_WIDE_COLUMNS : MAX_PHONE_COLUMNS,
    weekStartsOn: format.weekStartsOn,
  });
  const bars = columns.flatMap((column) => column.bars);
  const axisMax = getAxisMax(Math.max(...bars.map((bar) => countOutcomes(bar, taskOutcomes))));
  const ticks = [axisMax, axisMax / 2, 0];
  const totals = sumCounts(days);
  const presentOutcomes = taskOutcomes.filter((outcome) => totals[outcome] > 0);

  return (
    <Card>
      <Text variant="section" level={2}>
        {t(`reports.chart.${barUnit}`)}
      </Text>
      {presentOutcomes.length === 0 ? (
        <Text color="quiet">{t('reports.chart.empty')}</Text>
      ) : (
        <>
          <View style={styles.chart}>
            <View aria-hidden style={styles.axis}>
              {ticks.map((tick) => (
                <Text key={tick} variant="micro" weight="regular" color="quiet" align="right">
                  {format.number(tick)}
                </Text>
              ))}
            </View>
            <View style={styles.columns}>
              <View style={styles.grid}>
                {ticks.map((tick) => (
                  <View key={tick} style={styles.gridLine} />
                ))}
              </View>
              {columns.map((column) => (
                <DailyChartColumn
                  key={column.range.from}
                  column={column}
                  unit={columnUnit}
                  barUnit={barUnit}
                  axisMax={axisMax}
                  isNarrow={columns.length > MAX_PHONE_COLUMNS}
                />
              ))}
            </View>
          </View>
          <Legend outcomes={presentOutcomes} />
        </>
      )}
    </Card>
  );
}

/** Half a line of `micro` text, which centres each axis label on its grid line. */
const LABEL_OFFSET = 8;

const useStyles = makeStyles((colors) => ({
  chart: { flexDirection: 'row', gap: 6, marginTop: LABEL_OFFSET },
  axis: {
    height: PLOT_HEIGHT + 2 * LABEL_OFFSET,
    marginTop: -LABEL_OFFSET,
    justifyContent: 'space-between',
  },
  columns: { flex: 1, flexDirection: 'row' },
  grid: {
    position: 'absolute',
    width: '100%',
    height: PLOT_HEIGHT,
    justifyContent: 'space-between',
  },
  gridLine: { height: 1, backgroundColor: colors.outline },
}));
