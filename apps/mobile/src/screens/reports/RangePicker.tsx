import {
  earlierOf,
  getAdjacentRange,
  getMonthRange,
  getReportPeriod,
  getWeekRange,
  laterOf,
  type ReportPeriod,
  reportPeriods,
  type ReportRange,
} from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Segmented, Stack, Text, useWide } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { CustomRangeSheet } from './CustomRangeSheet';

interface Props {
  range: ReportRange;
  onChange: (range: ReportRange) => void;
}

export function RangePicker({ range, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useWide();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const period = getReportPeriod(range, format.weekStartsOn);

  function selectPeriod(selected: ReportPeriod): void {
    const dayNearestToday = earlierOf(laterOf(format.today, range.from), range.to);
    if (selected === 'week') onChange(getWeekRange(dayNearestToday, format.weekStartsOn));
    else if (selected === 'month') onChange(getMonthRange(dayNearestToday));
    else setSheetOpen(true);
  }

  return (
    <Stack gap={8} style={isWide && styles.wideRow}>
      <View style={isWide && styles.wideControl}>
        <Segmented
          label={t('reports.range.label')}
          options={reportPeriods.map((value) => ({ value, label: t(`reports.range.${value}`) }))}
          value={period}
          onChange={selectPeriod}
        />
      </View>
      <Row style={isWide && styles.wideControl}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('reports.range.previous')}
          onPress={() => onChange(getAdjacentRange(range, -1))}
        />
        <Text variant="section" align="center" grow>
          {period === 'month'
            ? format.month(range.from.slice(0, 7))
            : format.dayRange(range.from, range.to)}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('reports.range.next')}
          onPress={() => onChange(getAdjacentRange(range, 1))}
        />
        {isSheetOpen && (
          <CustomRangeSheet
            initialRange={range}
            onApply={onChange}
            onClose={() => setSheetOpen(false)}
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  wideRow: { flexDirection: 'row', justifyContent: 'space-between' },
  wideControl: { width: 320, flexShrink: 1 },
});
