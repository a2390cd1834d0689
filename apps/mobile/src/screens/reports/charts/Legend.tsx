import type { ReportOutcome } from '@crewlark/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { seriesStyles } from './StackedBar';

export function Legend({ outcomes }: { outcomes: readonly ReportOutcome[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {outcomes.map((outcome) => (
        <Row key={outcome} gap={4}>
          <View style={[styles.swatch, seriesStyles[outcome]]} />
          <Text variant="caption" color="quiet">
            {t(`reports.kinds.${outcome}`)}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4 },
  swatch: { width: 8, height: 8, borderRadius: 2 },
});
