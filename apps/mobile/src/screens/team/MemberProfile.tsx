import type { Member } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Avatar, Card, Chip, ChipRow, Row, Stack, StatCard, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useAll } from '@/store';
import { RolePill } from './RolePill';
import { useMonthPoints } from './useMonthPoints';

export function MemberProfile({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const groups = useAll('group')
    .filter(({ memberIds }) => memberIds.includes(member.id))
    .sort((a, b) => a.name.localeCompare(b.name));
  return (
    <Card gap={8}>
      <Row gap={12}>
        <Avatar name={member.displayName} size="large" />
        <Stack gap={4} grow>
          <Text variant="heading" level={2}>
            {member.displayName}
          </Text>
          <Row wrap>
            <RolePill role={member.role} />
            <Text variant="caption" color="quiet">
              {t('team.joined', { date: format.shortDate(format.dayOf(member.createdAt)) })}
            </Text>
          </Row>
        </Stack>
      </Row>
      {groups.length > 0 && (
        <ChipRow label={t('nav.titles.Groups')}>
          {groups.map(({ id, name }) => (
            <Chip key={id} {...nav.link('Group', { id })} icon="albums-outline" label={name} />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}

interface StatsProps {
  member: Member;
  /** Adds the all-time total, and links to the points statement. */
  showDetails: boolean;
}

export function MemberStats({ member, showDetails }: StatsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const monthPoints = useMonthPoints(member.id);
  const link = showDetails ? nav.link('Statement', { memberId: member.id }) : nav.link('Bonuses');
  return (
    <Row align="stretch">
      <StatCard
        {...link}
        icon="star"
        tone="violet"
        value={format.number(monthPoints)}
        label={t('team.points.month')}
      />
      {showDetails && (
        <StatCard
          {...link}
          icon="trophy"
          tone="violet"
          value={format.number(member.points)}
          label={t('team.points.total')}
        />
      )}
    </Row>
  );
}
