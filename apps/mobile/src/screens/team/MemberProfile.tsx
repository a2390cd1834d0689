import type { Member } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Avatar, Card, Chip, ChipRow, Row, Stack, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useAll } from '@/store';
import { RolePill } from './RolePill';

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
