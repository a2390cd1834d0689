import { type Concern, concernReasons } from '@crewlark/core';
import { type ReactNode, useMemo } from 'react';
import { PromptCard } from '@/components/shifts/PromptCard';
import { EmptyState, ListCard, Screen, SectionedList, Stack } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { concernLooks, ConcernRow } from './ConcernRow';
import { useConcerns } from './useConcerns';
import { useStaffingPrompts } from './useStaffingPrompts';

const renderConcern = (concern: Concern): ReactNode => (
  <ListCard>
    <ConcernRow concern={concern} />
  </ListCard>
);

export function AttentionScreen(): ReactNode {
  const { t } = useTranslation();
  const concerns = useConcerns();
  const staffingPrompts = useStaffingPrompts();
  const hasPrompts = staffingPrompts.length > 0;
  const sections = useMemo(
    () =>
      concernReasons.map((key) => ({
        key,
        title: t(`today.attention.reasons.${key}`),
        tone: concernLooks[key].tone,
        items: concerns.filter(({ reason }) => reason === key),
      })),
    [concerns, t],
  );
  return (
    <Screen title={t('nav.titles.Attention')} body="list">
      <SectionedList
        sections={sections}
        renderItem={renderConcern}
        header={
          hasPrompts && (
            <Stack gap={8}>
              {staffingPrompts.map((prompt) => (
                <PromptCard key={prompt.icon} {...prompt} />
              ))}
            </Stack>
          )
        }
        empty={
          !hasPrompts && (
            <EmptyState
              icon="checkmark-done"
              tone="green"
              title={t('today.attention.none')}
              hint={t('today.attention.noneHint')}
            />
          )
        }
      />
    </Screen>
  );
}
