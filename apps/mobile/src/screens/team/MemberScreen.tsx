import type { Member } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Banner, Button, EmptyState, Row, Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type ScreenProps, useNav } from '@/navigation';
import { useMay, useMe, useRow, useWorkspace } from '@/store';
import { MemberMenu, ReactivateButton } from './MemberActions';
import { MemberPoints } from './MemberPoints';
import { MemberProfile } from './MemberProfile';
import { MemberShifts, MemberTasks } from './MemberWork';

export function MemberScreen({ params }: ScreenProps<'Member'>): ReactNode {
  const { t } = useTranslation();
  const member = useRow('member', params.id);
  if (member?.userId) return <MemberDetail member={member} />;
  return (
    <Screen title={t('nav.titles.Member')}>
      <EmptyState
        icon="person"
        tone="neutral"
        title={t('team.missing.title')}
        hint={t('team.missing.hint')}
      />
    </Screen>
  );
}

function MemberDetail({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const isSelf = useMe().id === member.id;
  const canManage = useMay('people.manage') && !isSelf;
  const canAssign = useMay('task.manage');
  // An employee's replica contains only part of a colleague's tasks, shifts and points.
  const canSeeWork = useMay('workspace.seeAll') || isSelf;
  const canSeeShifts = useWorkspace().shareRota || canSeeWork;

  if (!member.active) {
    return (
      <Screen
        title={t('nav.titles.Member')}
        footer={canManage && <ReactivateButton member={member} />}
      >
        <MemberProfile member={member} />
        <Banner
          tone="neutral"
          icon="lock-closed"
          title={t('team.deactivated.title')}
          message={t('team.deactivated.hint')}
        />
        <MemberPoints member={member} showDetails={canSeeWork} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('nav.titles.Member')}
      actions={canManage && <MemberMenu member={member} />}
      footer={canAssign && <AssignButtons memberId={member.id} />}
    >
      <MemberProfile member={member} />
      <MemberPoints member={member} showDetails={canSeeWork} />
      {canSeeWork && <MemberTasks memberId={member.id} />}
      {canSeeShifts && <MemberShifts memberId={member.id} />}
    </Screen>
  );
}

function AssignButtons({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  return (
    <Row>
      <Button
        {...nav.link('ShiftForm', { memberId })}
        grow
        variant="secondary"
        label={t('team.shifts.add')}
      />
      <Button
        {...nav.link('TaskForm', { draft: { assigneeId: memberId } })}
        grow
        label={t('team.tasks.add')}
      />
    </Row>
  );
}
