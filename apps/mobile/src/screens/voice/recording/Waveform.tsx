import { brand, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui';

const BAR_WIDTH = 4;

interface Props {
  /** One value from 0 to 1 for each bar. */
  levels: readonly number[];
  height: number;
}

/** White bars for a gradient background. */
export function Waveform({ levels, height }: Props): ReactNode {
  return (
    <Row aria-hidden gap={4} justify="center" style={{ height }}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: Math.max(BAR_WIDTH, level * height), opacity: 0.5 + level / 2 },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: BAR_WIDTH, borderRadius: radii.round, backgroundColor: brand.onFill },
});
