import { type Member, shiftAt } from '@crewlark/core';
import { memo, type ReactNode } from 'react';
import { PresenceAvatar } from '@/components/monitoring/PresenceAvatar';
import { Card, Pill, Row, Stack, Text } from '@/components/ui';
import { joinDetails, useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useMe, useRows } from '@/store';
import { useCurrentMonth, useMonthPoints } from '../points/hooks';

interface Props {
  member: Member;
  selected: boolean;
}

export const MemberCard = memo(function MemberCard({ member, selected }: Props): ReactNode {
  const { id, displayName, role, active } = member;
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const now = useNow();
  const isSelf = useMe().id === id;
  const isOnShift = useRows((rows) => active && shiftAt(rows, id, now) !== undefined);
  const points = useMonthPoints(id, useCurrentMonth());
  const subtitle = joinDetails(
    t(`common.roles.${role}`),
    isSelf && t('common.you'),
    isOnShift && t('today.team.onShift'),
  );

  return (
    <Card
      {...nav.link('Member', { id })}
      label={joinDetails(displayName, subtitle, active && t('team.monthPoints', { count: points }))}
      selected={selected}
      padding={12}
    >
      <Row gap={12}>
        <PresenceAvatar memberId={id} working={isOnShift} />
        <Stack gap={0} grow>
          <Text variant="cardTitle" color={active ? 'text' : 'quiet'} lines={2}>
            {displayName}
          </Text>
          <Text variant="caption" color="quiet">
            {subtitle}
          </Text>
        </Stack>
        {active && <Pill tone="violet" icon="star" label={format.number(points)} />}
      </Row>
    </Card>
  );
});
