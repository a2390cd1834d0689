import type { Group } from '@crewlark/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { Card, Meta, Row, Stack, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { GroupCap } from './GroupCap';
import { useOpenTasks } from './useOpenTasks';

const FACES = 3;

export function GroupTile({ group, selected }: { group: Group; selected: boolean }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const tasks = useOpenTasks(group);
  const { id, name, memberIds } = group;
  return (
    <Card {...nav.link('Group', { id })} grow padding={8} gap={8} selected={selected}>
      <GroupCap group={group} />
      <Stack gap={8} style={styles.words}>
        <Stack gap={0}>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="caption" color="quiet">
            {t('groups.people', { count: memberIds.length })}
          </Text>
        </Stack>
        {memberIds.length > 0 && (
          <Row gap={4} aria-hidden>
            {memberIds.slice(0, FACES).map((memberId) => (
              <MemberAvatar key={memberId} memberId={memberId} size="small" />
            ))}
            {memberIds.length > FACES && (
              <Text variant="caption" color="quiet">
                +{memberIds.length - FACES}
              </Text>
            )}
          </Row>
        )}
        {tasks && <Meta icon="checkbox-outline" text={t('groups.open', { count: tasks.length })} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { paddingHorizontal: 6, paddingBottom: 6 } });
