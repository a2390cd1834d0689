import type { ReportFilter, ReportMember } from '@crewlark/core';
import { measures, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { Card, makeStyles, Pill, Row, Stack, Tappable, Text } from '@/components/ui';
import { useNav } from '@/navigation';
import { type Series, StackedBar } from './StackedBar';

interface MemberRow {
  member: ReportMember;
  valueText: string;
  caption?: string;
  /** The total of `series` at which the bar is full. */
  maxValue: number;
}

interface Props {
  title: string;
  /** The figure for the whole team. */
  totalText: string;
  emptyText: string;
  series: readonly Series[];
  /** Each row opens the task list with this filter, narrowed to its member. */
  filter: ReportFilter;
  rows: MemberRow[];
}

/** A card with one horizontal bar per member. */
export function MemberChart(props: Props): ReactNode {
  const { title, totalText, emptyText, series, filter, rows } = props;
  const nav = useNav();
  const styles = useStyles();
  const names = useMemberNames();
  return (
    <Card gap={4}>
      <Row style={styles.header}>
        <Text variant="section" level={2} grow>
          {title}
        </Text>
        {rows.length > 0 && <Pill label={totalText} />}
      </Row>
      {rows.length === 0 && <Text color="quiet">{emptyText}</Text>}
      {rows.map(({ member, valueText, caption, maxValue }) => (
        <Tappable
          key={member.memberId}
          {...nav.link('ReportTasks', { ...filter, memberId: member.memberId ?? 'unassigned' })}
          style={styles.row}
        >
          <MemberAvatar memberId={member.memberId} />
          <Stack gap={4} grow>
            <Row>
              <Text variant="label" lines={1} grow>
                {names.full(member.memberId)}
              </Text>
              <Text weight="semibold">{valueText}</Text>
            </Row>
            <View style={styles.track}>
              <StackedBar
                orientation="horizontal"
                series={series}
                values={member}
                maxValue={maxValue}
              />
            </View>
            {!!caption && (
              <Text variant="caption" color="quiet">
                {caption}
              </Text>
            )}
          </Stack>
        </Tappable>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  header: { marginBottom: 4 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: measures.target,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  track: { height: 8, borderRadius: radii.round, backgroundColor: colors.soft },
}));
