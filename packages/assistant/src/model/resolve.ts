import {
  field,
  type Instant,
  instantAt,
  type VoiceAction,
  type VoiceActionType,
} from '@crewlark/core';
import { changeDeadline, shiftedDeadline } from '../dates/deadlines';
import { MIDNIGHT } from '../dates/when';
import type { Directory } from '../names/directory';
import { mentionsIn } from '../names/mentions';
import { anyGroup, anyMember, anyRequest, anyShift, anyTask } from '../proposals/candidates';
import { type Draft, propose } from '../proposals/propose';
import type { Scene } from '../proposals/scene';
import { shiftsOf } from '../proposals/shiftsOf';
import { tokenize } from '../text/tokenize';
import type { NamedAction } from './answer';

const LONGEST_NAME = 200;

/** The ids that a name fits, if they account for more than half of its words. */
function idsNamed(
  name: string,
  kind: Parameters<Directory>[0],
  { lexicon, directory }: Scene,
): string[] {
  const phrase = tokenize(name.slice(0, LONGEST_NAME), lexicon);
  const { length } = phrase.tokens.filter(({ word }) => !lexicon.lists('smallWord', word));
  return mentionsIn(phrase, directory(kind), ({ score }) => score > length / 2)[0]?.meaning ?? [];
}

const isRealTime = (local: string | null): boolean =>
  !local || field.instant.safeParse(`${local}${local.includes('T') ? '' : 'T00:00'}:00Z`).success;

function draftsOf(said: NamedAction, scene: Scene): { [Type in VoiceActionType]: Draft<Type> } {
  const { now } = scene;
  const instantOf = (local: string | null): Instant | undefined =>
    local?.includes('T') ? instantAt(local.slice(0, 10), local.slice(11), now.timezone) : undefined;
  function dueFrom(current: Instant | null): Instant | undefined {
    const { due, delayMinutes } = said;
    if (due) return instantOf(due) ?? changeDeadline(current, { day: due }, now);
    if (!delayMinutes) return undefined;
    const delay = { days: Math.floor(delayMinutes / MIDNIGHT), minutes: delayMinutes % MIDNIGHT };
    return shiftedDeadline(current, { ...delay, workdays: 0, months: 0 }, 1, now);
  }

  const memberId = said.member
    ? anyMember(idsNamed(said.member, 'members', scene), scene)
    : undefined;
  const groupId = said.group ? anyGroup(idsNamed(said.group, 'groups', scene), scene) : undefined;
  const taskIds = idsNamed(said.task ?? '', 'tasks', scene);
  const datedTask = anyTask(taskIds, scene, ({ deadline }) => ({ deadline: dueFrom(deadline) }));
  const requestIds = idsNamed(said.client ?? '', 'clients', scene);
  const owner = said.shiftOf ? idsNamed(said.shiftOf, 'members', scene) : [scene.speakerId];
  const shifts = shiftsOf(owner, { day: said.shiftDay?.slice(0, 10) }, scene);
  const shiftId = anyShift(shifts, scene);

  const [name, status] = [said.name || undefined, said.status ?? undefined];
  const hours = { startAt: instantOf(said.start), endAt: instantOf(said.end) };
  const request = {
    clientName: name,
    clientPhone: said.phone || undefined,
    description: said.description || undefined,
  };
  const task = {
    title: said.title || undefined,
    assigneeId: memberId,
    groupId,
    priority: said.priority ?? undefined,
    repeatRule: said.repeat ?? undefined,
    photoRequired: said.photoRequired ?? undefined,
    bonusPoints: said.bonusPoints ?? undefined,
  };

  return {
    'task.create': { ...task, deadline: dueFrom(null) },
    'task.update': { ...task, taskId: datedTask },
    'task.postpone': { taskId: datedTask },
    'task.status': { taskId: anyTask(taskIds, scene), status },
    'request.create': {
      ...request,
      clientName: name ?? said.client ?? undefined,
      dueAt: dueFrom(null),
    },
    'request.update': {
      ...request,
      status,
      requestId: anyRequest(requestIds, scene, ({ dueAt }) => ({ dueAt: dueFrom(dueAt) })),
    },
    'shift.create': { memberId, ...hours },
    'shift.update': { memberId, shiftId: anyShift(shifts, scene, () => hours) },
    'shift.delete': { shiftId },
    'shift.swap': { shiftId, memberId },
    'shift.decline': { shiftId },
    'group.create': { name },
    'group.rename': { groupId, name },
    'group.delete': { groupId },
    'group.addMember': { groupId, memberId },
    'group.removeMember': { groupId, memberId },
  };
}

/** Turns a model's names into ids. An action that names anything unknown is dropped. */
export function resolve(said: NamedAction, scene: Scene): VoiceAction[] {
  if (![said.due, said.start, said.end].every(isRealTime)) return [];
  return propose(said.type, draftsOf(said, scene)[said.type]);
}
