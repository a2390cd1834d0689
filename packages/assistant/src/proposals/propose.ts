import {
  type VoiceAction,
  voiceAction,
  type VoiceActionOf,
  type VoiceActionType,
  type VoiceChoice,
} from '@crewlark/core';
import { Candidates } from './candidates';

type Fields<Type extends VoiceActionType> = VoiceActionOf<Type>['fields'];

export type Draft<Type extends VoiceActionType> = {
  [Name in keyof Fields<Type>]?: Fields<Type>[Name] | Candidates;
};

/** What each action cannot be carried out without. */
const needed: { [Type in VoiceActionType]: (keyof Fields<Type>)[] } = {
  'task.create': ['title'],
  'task.update': ['taskId'],
  'task.postpone': ['taskId', 'deadline'],
  'task.status': ['taskId', 'status'],
  'request.create': ['clientName'],
  'request.update': ['requestId'],
  'shift.create': ['memberId', 'startAt', 'endAt'],
  'shift.update': ['shiftId'],
  'shift.delete': ['shiftId'],
  'shift.swap': ['shiftId'],
  'shift.decline': ['shiftId'],
  'group.create': ['name'],
  'group.rename': ['groupId', 'name'],
  'group.delete': ['groupId'],
  'group.addMember': ['groupId', 'memberId'],
  'group.removeMember': ['groupId', 'memberId'],
};

const saidIn = (draft: object): [string, unknown][] =>
  Object.entries(draft).filter(([, value]) => value !== undefined);

export const saysAnything = (draft: object): boolean => saidIn(draft).length > 0;

/** The action for a draft. There is none if it names nothing known, or if core would refuse it. */
export function propose<Type extends VoiceActionType>(
  type: Type,
  draft: Draft<Type>,
): VoiceAction[] {
  const fields: Record<string, unknown> = {};
  const choices: Record<string, VoiceChoice[]> = {};
  const settled = new Set<unknown>();
  for (const [name, value] of saidIn(draft)) {
    settled.add(name);
    if (!(value instanceof Candidates)) {
      fields[name] = value;
      continue;
    }
    const [first, second] = value.choices;
    if (!first) return [];
    const times = saidIn(first.fields ?? {});
    for (const [time] of times) settled.add(time);
    if (second) choices[name] = value.choices;
    else Object.assign(fields, { [name]: first.id }, Object.fromEntries(times));
  }

  const changesNothing = type.endsWith('.update') && settled.size < 2;
  if (changesNothing) return [];
  const startsSeries = type === 'task.create' && (fields.repeatRule ?? 'none') !== 'none';
  const missing = [...needed[type], ...(startsSeries ? ['deadline'] : [])].filter(
    (name) => !settled.has(name),
  );
  const { data } = voiceAction.safeParse({
    type,
    fields,
    ...(saysAnything(choices) && { choices }),
    ...(missing.length > 0 && { missing }),
  });
  return data ? [data] : [];
}
