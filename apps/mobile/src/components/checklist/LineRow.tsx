import { measures } from '@crewlark/theme';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, Icon, IconButton, type IconName, Row, Stack, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { LineInput } from './LineInput';

export type LineAction = { id: string } & (
  { type: 'write'; text: string } | { type: 'move'; by: 1 | -1 } | { type: 'remove' }
);

interface Props {
  id: string;
  label: string;
  text: string;
  icon: IconName;
  error: string | undefined;
  reordering: boolean;
  first: boolean;
  last: boolean;
  onAction: (action: LineAction) => void;
  children?: ReactNode;
}

export function LineMark({ icon, color }: { icon: IconName; color: 'quiet' | 'blue' }): ReactNode {
  return (
    <Stack justify="center" style={styles.mark}>
      <Icon name={icon} color={color} />
    </Stack>
  );
}

export const LineRow = memo(function LineRow(props: Props): ReactNode {
  const { id, label, text, icon, error, reordering, first, last, onAction, children } = props;
  const { t } = useTranslation();
  const name = text || label;
  return (
    <>
      <Row gap={0} align="start" style={styles.line}>
        <LineMark icon={icon} color="quiet" />
        <LineInput
          label={label}
          value={text}
          invalid={!!error}
          onChangeText={(next) => onAction({ type: 'write', id, text: next })}
        />
        {reordering ? (
          <>
            <IconButton
              icon="arrow-up"
              variant="plain"
              label={t('taskForm.lines.moveUp', { name })}
              disabled={first}
              onPress={() => onAction({ type: 'move', id, by: -1 })}
            />
            <IconButton
              icon="arrow-down"
              variant="plain"
              label={t('taskForm.lines.moveDown', { name })}
              disabled={last}
              onPress={() => onAction({ type: 'move', id, by: 1 })}
            />
          </>
        ) : (
          <IconButton
            icon="close"
            variant="plain"
            label={t('taskForm.lines.remove', { name })}
            onPress={() => onAction({ type: 'remove', id })}
          />
        )}
      </Row>
      {!!(error || children) && (
        <Stack gap={0} style={styles.under}>
          {!!error && (
            <Text role="alert" variant="caption" color="red">
              {error}
            </Text>
          )}
          {children}
        </Stack>
      )}
      <Divider />
    </>
  );
});

const styles = StyleSheet.create({
  line: { padding: 2 },
  mark: { height: measures.target, paddingLeft: 10, paddingRight: 2 },
  under: { paddingLeft: 42, paddingRight: 12, paddingBottom: 6 },
});
