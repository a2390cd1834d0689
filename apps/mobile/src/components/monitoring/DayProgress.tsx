import type { MemberDay } from '@crewlark/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMemberNames } from '@/components/people/members';
import { ProgressBar, Stack, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';

/** "4 of 6" over a short bar. Draws nothing for a day without tasks. */
export function DayProgress({ person }: { person: MemberDay }): ReactNode {
  const { t } = useTranslation();
  const name = useMemberNames().short(person.memberId);
  const { finished } = person;
  const total = person.tasks.length;
  if (total === 0) return null;
  return (
    <Stack gap={2} style={styles.progress}>
      <Text variant="caption" color="quiet" align="right">
        {t('today.team.progress', { finished, total })}
      </Text>
      <ProgressBar value={finished / total} label={t('today.team.progressOf', { name })} />
    </Stack>
  );
}

const styles = StyleSheet.create({ progress: { minWidth: 56 } });
