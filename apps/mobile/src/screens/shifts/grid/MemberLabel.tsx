import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { Row, Stack, Text } from '@/components/ui';
import { NAME_COLUMN_WIDTH } from './density';

interface Props {
  memberId: string;
  name: string;
  hours: string;
  isExpanded: boolean;
}

/** A column beside the cells if `isExpanded`. Else a line above them, which leaves them the width. */
export const MemberLabel = memo(function MemberLabel(props: Props): ReactNode {
  const { memberId, name, hours, isExpanded } = props;
  const hoursText = (
    <Text variant="caption" color="quiet" lines={1}>
      {hours}
    </Text>
  );
  if (!isExpanded) {
    return (
      <Row style={styles.line}>
        <Text variant="caption" weight="semibold" lines={1} grow>
          {name}
        </Text>
        {hoursText}
      </Row>
    );
  }
  return (
    <Row style={styles.column}>
      <MemberAvatar memberId={memberId} />
      <Stack gap={0} grow>
        <Text variant="label" weight="semibold" lines={2}>
          {name}
        </Text>
        {hoursText}
      </Stack>
    </Row>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: 4 },
  column: { width: NAME_COLUMN_WIDTH },
});
