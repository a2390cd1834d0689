import type {
  ActionFields,
  RequestStatus,
  StoredAction,
  TaskStatus,
  VoiceActionType,
} from '@crewlark/core';
import { useMemberNames } from '@/components/people/members';
import { shiftWhen } from '@/components/shifts/wording';
import { repeatWords } from '@/components/tasks/repeatWords';
import { type TFunction, useFormat, useTranslation } from '@/i18n';
import { useAll, useMay, useMe } from '@/store';
import type { ActionTarget } from './actionTarget';

/** An action's fields, or the row that they change. */
type Values = { [Name in keyof ActionFields]?: ActionFields[Name] | null };

const factNames = [
  'subject',
  'status',
  'deadline',
  'dueAt',
  'assigneeId',
  'memberId',
  'memberIds',
  'groupId',
  'priority',
  'repeatRule',
  'photoRequired',
  'bonusPoints',
  'clientPhone',
  'description',
] as const;
type FactTexts = Record<(typeof factNames)[number], string | null | undefined>;

export interface ActionFact {
  label: string;
  value: string;
  previousValue?: string | null;
}

export interface ActionSummary {
  /** The task title, client name, shift times or group name. Undefined until it is known. */
  subject: string | undefined;
  facts: ActionFact[];
}

export const formatStatus = (
  t: TFunction,
  type: VoiceActionType,
  status: TaskStatus | RequestStatus,
): string =>
  type === 'request.update'
    ? t(`requests.statuses.${status as RequestStatus}`)
    : t(`tasks.status.${status as TaskStatus}`);

function useValueFormatter(type: VoiceActionType): (values: Values) => FactTexts {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useMemberNames();
  const groups = useAll('group');

  return (values) => {
    const { startAt, endAt, assigneeId, photoRequired, repeatRule, repeatDays = null } = values;
    const shiftTimes = startAt && endAt && shiftWhen(format, { startAt, endAt });
    const repeat = repeatRule && { repeatRule, repeatDays, repeatEvery: values.repeatEvery ?? 1 };
    const taskGroupId = type.startsWith('task.') ? values.groupId : undefined;
    const photoText = t(photoRequired ? 'voice.photoRequired' : 'voice.photoNotRequired');
    return {
      subject: values.title ?? values.clientName ?? values.name ?? shiftTimes,
      status: values.status && formatStatus(t, type, values.status),
      deadline: values.deadline && format.deadline(values.deadline),
      dueAt: values.dueAt && format.deadline(values.dueAt),
      assigneeId: assigneeId === undefined ? undefined : names.full(assigneeId),
      memberId: values.memberId && names.full(values.memberId),
      memberIds: values.memberIds?.map(names.short).join(', '),
      groupId: groups.find(({ id }) => id === taskGroupId)?.name,
      priority: values.priority && t(`taskForm.priority.${values.priority}`),
      repeatRule: repeat && (repeatWords(repeat, t, format) ?? t('taskForm.repeat.none')),
      photoRequired: photoRequired === undefined ? undefined : photoText,
      bonusPoints: values.bonusPoints?.toString(),
      clientPhone: values.clientPhone,
      description: values.description,
    };
  };
}

/**
 * What the card of `action` displays: its subject, and each value that it sets. After confirmation
 * the values are read from `target`, because a form may have saved others.
 */
export function useActionSummary(action: StoredAction, target: ActionTarget): ActionSummary {
  const { t } = useTranslation();
  const formatValues = useValueFormatter(action.type);
  const me = useMe();
  const defaultAssigneeId = useMay('task.manage') ? null : me.id;
  const { task, request, shift, group } = target;

  const showsDefaultAssignee = action.type === 'task.create' && !action.choices?.assigneeId;
  const shiftValues = shift && {
    memberId: shift.memberId,
    startAt: shift.startAt,
    endAt: shift.endAt,
  };
  const current = formatValues(task ?? request ?? shiftValues ?? group ?? {});
  const proposed = formatValues({
    ...(showsDefaultAssignee && { assigneeId: defaultAssigneeId }),
    ...shiftValues,
    // In a swap, `memberId` is the suggested cover and the shift keeps its member.
    ...(action.type !== 'shift.swap' && action.fields),
  });
  const subject = current.subject || proposed.subject || undefined;

  const facts = factNames.flatMap((name): ActionFact[] => {
    const isSetByAction = !!proposed[name] || name in (action.choices ?? {});
    const savedValue = isSetByAction ? current[name] : undefined;
    const value = action.status === 'confirmed' ? savedValue : proposed[name];
    if (!value || (name === 'subject' && value === subject)) return [];
    // The card's heading already shows the previous subject.
    const showsPrevious = name !== 'subject' && current[name] !== value;
    const previousValue = showsPrevious ? current[name] : undefined;
    return [{ label: t(`voice.fields.${name}`), value, previousValue }];
  });
  const coverValues =
    action.status === 'confirmed' ? { memberId: shift?.coverById } : action.fields;
  const coverName = action.type === 'shift.swap' && formatValues(coverValues).memberId;
  if (coverName) facts.push({ label: t('voice.fields.cover'), value: coverName });
  return { subject, facts };
}
