import {
  type VoiceAction,
  voiceAction,
  type VoiceActionOf,
  type VoiceActionType,
  type VoiceChoice,
} from '@crewlark/core';
import { Candidates } from './candidates';

type Fields<Type extends VoiceActionType> = VoiceActionOf<Type>['fields'];

/** A draft value for a field that was said but not understood. It is reported as missing. */
export const UNRESOLVED = Symbol('unresolved');

export type Draft<Type extends VoiceActionType> = {
  [Name in keyof Fields<Type>]?: Fields<Type>[Name] | Candidates | typeof UNRESOLVED;
};

/** What each action cannot be carried out without. */
const requiredFields: { [Type in VoiceActionType]: (keyof Fields<Type>)[] } = {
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
  const resolved = new Set<unknown>();
  const required = new Set<unknown>(requiredFields[type]);
  for (const [name, value] of saidIn(draft)) {
    if (value === UNRESOLVED) {
      required.add(name);
      continue;
    }
    resolved.add(name);
    if (!(value instanceof Candidates)) {
      fields[name] = value;
      continue;
    }
    const [first, second] = value.choices;
    if (!first) return [];
    const times = saidIn(first.fields ?? {});
    for (const [time] of times) resolved.add(time);
    if (second) choices[name] = value.choices;
    else Object.assign(fields, { [name]: first.id }, Object.fromEntries(times));
  }

  const changesNothing = type.endsWith('.update') && resolved.size < 2;
  if (changesNothing) return [];
  const startsSeries = type === 'task.create' && (fields.repeatRule ?? 'none') !== 'none';
  if (startsSeries) required.add('deadline');
  const missing = [...required].filter((name) => !resolved.has(name));
  const { data } = voiceAction.safeParse({
    type,
    fields,
    ...(saysAnything(choices) && { choices }),
    ...(missing.length > 0 && { missing }),
  });
  return data ? [data] : [];
}
