import { measures, type Tone } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '../controls/Tappable';
import { TextButton } from '../controls/TextButton';
import { Row } from './layout';
import { Pill } from './Pill';
import { Text } from './Text';

interface Props {
  title: string;
  count?: number;
  countTone?: Tone;
  /** A few words at the right, such as "2 of 3". */
  note?: string;
  action?: Action;
}

export function SectionHeader({ title, count, countTone, note, action }: Props): ReactNode {
  return (
    <Row style={styles.header}>
      <Row grow>
        <Text variant="section" level={2}>
          {title}
        </Text>
        {count !== undefined && <Pill label={String(count)} tone={countTone} />}
      </Row>
      {note !== undefined && (
        <Text variant="caption" weight="medium" color="quiet">
          {note}
        </Text>
      )}
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A heading sits closer to what it heads than to what came before.
  header: { minHeight: measures.target, marginBottom: -10 },
});
