import { getPendingOnboardingSteps, type OnboardingStep } from '@crewlark/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, type IconName, ListCard, ListRow, ProgressBar } from '@/components/ui';
import { useNow, useTranslation } from '@/i18n';
import { type RouteName, useNav } from '@/navigation';
import { useClient, useMe, usePreferences, useRows } from '@/store';

const STEPS = [
  { name: 'invite', icon: 'person-add', route: 'Invites' },
  { name: 'task', icon: 'checkbox', route: 'Templates' },
  { name: 'shift', icon: 'calendar', route: 'ShiftForm' },
] as const satisfies { name: OnboardingStep; icon: IconName; route: RouteName }[];

export function GettingStarted(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const now = useNow();
  const client = useClient();
  const member = useMe();
  const { onboardingDismissedWorkspaceIds: dismissedIds } = usePreferences();
  const pendingSteps = useRows((rows) => getPendingOnboardingSteps(rows, member, now));
  if (pendingSteps.length === 0 || dismissedIds.includes(member.workspaceId)) return null;

  function dismissCard(): void {
    client.prefer({ onboardingDismissedWorkspaceIds: [...dismissedIds, member.workspaceId] });
  }

  const title = t('today.onboarding.title');
  const doneCount = STEPS.length - pendingSteps.length;
  const progressLabel = t('today.onboarding.progress', { done: doneCount, total: STEPS.length });
  return (
    <View role="region" aria-label={title}>
      <ListCard>
        <ListRow
          title={title}
          subtitle={progressLabel}
          trailing={
            <IconButton
              icon="close"
              variant="plain"
              label={t('common.dismiss')}
              onPress={dismissCard}
            />
          }
        >
          <ProgressBar value={doneCount / STEPS.length} label={progressLabel} />
        </ListRow>
        {STEPS.map(({ name, icon, route }) =>
          pendingSteps.includes(name) ? (
            <ListRow
              key={name}
              {...nav.link(route)}
              icon={icon}
              title={t(`today.onboarding.${name}`)}
              subtitle={t(`today.onboarding.${name}Hint`)}
            />
          ) : (
            <ListRow
              key={name}
              icon="checkmark"
              tone="green"
              title={t(`today.onboarding.${name}`)}
              subtitle={t('common.done')}
            />
          ),
        )}
      </ListCard>
    </View>
  );
}
