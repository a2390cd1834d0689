import type { Candidate } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Avatar, type Option, OptionSheet, Pill } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useRow } from '@/store';
import { type Assignment, useCandidates, workloadWords } from './candidates';

interface Props extends Assignment {
  open: boolean;
  onClose: () => void;
  /** The sheet's heading. Defaults to "Assignee". */
  title?: string;
  /** Null is Unassigned. Undefined marks nobody, as when several tasks are being reassigned. */
  value?: string | null;
  onChange: (assigneeId: string | null) => void;
}

/** A sheet of the team: how much each has to do, and who works when the task is due. */
export function AssigneePicker(props: Props): ReactNode {
  return props.open && <OpenPicker {...props} />;
}

function OpenPicker({ title, deadline, groupId, value, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const group = useRow('group', groupId)?.name;
  const candidates = useCandidates({ deadline, groupId });

  function createOption(candidate: Candidate): Option<string | null> {
    const { member, inGroup, onShift, dayOff } = candidate;
    const workload = workloadWords(candidate, t, format);
    return {
      value: member.id,
      label: member.displayName,
      leading: <Avatar name={member.displayName} />,
      hint: inGroup ? `${group} · ${workload}` : workload,
      trailing: dayOff ? (
        <Pill tone="amber" label={t('taskForm.people.dayOff')} />
      ) : (
        onShift && <Pill tone="green" label={t('taskForm.people.onShift')} />
      ),
    };
  }

  const unassignedOption = {
    value: null,
    label: t('common.unassigned'),
    leading: <Avatar name={null} />,
    hint: group && t('taskForm.people.anyoneIn', { group }),
  };
  return (
    <OptionSheet
      {...sheet}
      label={title ?? t('taskForm.assignee')}
      options={[unassignedOption, ...candidates.map(createOption)]}
      value={value}
    />
  );
}
