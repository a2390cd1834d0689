import { dayOf, limits, type VoiceAction } from '@crewlark/core';
import type { Mention } from '../../names/mentions';
import { workIn } from '../../names/work';
import { anyTask, type KnownTask, withIds } from '../../proposals/candidates';
import { type Draft, propose, saysAnything } from '../../proposals/propose';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import { Span } from '../../text/span';

import { type Assignee, assigneesIn, peopleIn } from '../assignees';
import { asSentence, ownWords } from '../freeText';
import { inferStatusFromTense, readStatus } from '../progress';
import { rescheduleIn } from '../reschedule';
import { subjectsAmong } from '../subjects';
import { takeSettings } from './settings';

/** Of tasks with like titles, "Tom's", "my" and "tomorrow's" pick some. */
function narrowed(tasks: KnownTask[], phrase: Phrase, scene: Scene): KnownTask[] {
  const owners = peopleIn(phrase.find('taskOwner')?.inside ?? phrase.slice(0, 0), scene).flat();
  const day = phrase.find('oldDate')?.inside.first('when')?.day;
  const tests = [
    ({ assigneeId }: KnownTask) => assigneeId && owners.includes(assigneeId),
    ({ deadline }: KnownTask) => day && deadline && dayOf(deadline, scene.now.timezone) === day,
  ];
  return tests.reduce((left, fits) => (left.some(fits) ? left.filter(fits) : left), tasks);
}

/** The other member in "Tom isn't doing the towels, Anna is", where Tom is the assignee. */
function findReplacement(phrase: Phrase, task: KnownTask): Span | undefined {
  const [first, second, third] = phrase.spansOf('member');
  const isAssignee = first?.inside.first('member')?.includes(task.assigneeId ?? '');
  const isContrasted = second?.before.has('negation') && !second.after.hasFreeWord;
  return isAssignee && isContrasted && !third ? second : undefined;
}

/** The new assignee. "Tom is doing the towels" reassigns them, unless they are his already. */
function readNewAssignee(phrase: Phrase, task: KnownTask, scene: Scene): Assignee | undefined {
  const explicit = phrase.affirms('handover') ?? findReplacement(phrase, task);
  const words = (explicit ?? phrase.affirms('doing'))?.inside;
  if (!words) return undefined;
  const isCurrentAssignee = peopleIn(words, scene)
    .at(-1)
    ?.includes(task.assigneeId ?? '');
  const hasDate = phrase.first('when') ?? phrase.first('duration');
  return isCurrentAssignee && (!explicit || hasDate) ? undefined : assigneesIn(words, scene).at(-1);
}

function editsIn(
  phrase: Phrase,
  task: KnownTask,
  scene: Scene,
): { edits: Draft<'task.update'>; rest: Phrase } {
  const naming = phrase.affirms('newTitle');
  if (naming) {
    const title = asSentence(ownWords(naming.after).raw, limits.taskTitle);
    return { edits: { title }, rest: phrase.slice(0, 0) };
  }
  const { settings, rest } = takeSettings(phrase);
  const assignee = readNewAssignee(phrase, task, scene);
  const unassigned = !assignee && phrase.affirms('unassign') && { assigneeId: null };
  return { edits: { ...settings, ...assignee, ...unassigned }, rest };
}

function proposeChanges(tasks: KnownTask[], phrase: Phrase, scene: Scene): VoiceAction[] {
  const [task] = tasks;
  if (!task) return [];
  const ids = tasks.map(({ id }) => id);
  const { edits, rest } = editsIn(phrase, task, scene);
  const tenseStatus = inferStatusFromTense(rest, task.title);
  // The date in "ordered the milk this morning" is no new deadline.
  const isPastDate =
    tenseStatus === 'done' && rest.first('when')?.day === scene.now.today && !rest.has('setDate');
  const { kind, to } = (!isPastDate && rescheduleIn(rest, scene.now)) || {};
  const dated = anyTask(ids, scene, to && (({ deadline }) => ({ deadline: to(deadline) })));

  // A postponement has to be to a later time, whatever it was called.
  const isLater = !to || (task.deadline ? to(task.deadline) > task.deadline : kind === 'delay');
  const postpones = (kind === 'delay' || kind === 'move') && isLater;
  const isReport = !kind && !saysAnything(edits);
  const progress = readStatus(rest) ?? (isReport ? tenseStatus : undefined);
  // Nobody edits a task and closes it in one breath: "drop it to low" cancels nothing.
  const status =
    to || (saysAnything(edits) && (progress !== 'in_progress' || !rest.has('conjunction')))
      ? undefined
      : progress;
  // "It isn't urgent" beside another change is its reason.
  if ((postpones || status) && !phrase.has('setPriority')) delete edits.priority;

  const updates =
    saysAnything(edits) || (to && !postpones)
      ? propose('task.update', { taskId: postpones ? anyTask(ids, scene) : dated, ...edits })
      : [];
  const others = status
    ? propose('task.status', { taskId: anyTask(ids, scene), status })
    : postpones
      ? propose('task.postpone', { taskId: dated })
      : [];
  const opening = phrase.find('conjunction')?.before ?? phrase;
  return saysAnything(editsIn(opening, task, scene).edits)
    ? [...updates, ...others]
    : [...others, ...updates];
}

function readChanges(clause: Phrase, subjects: Mention[], scene: Scene): VoiceAction[] {
  const phrase = clause.tag('task', subjects).trimStart('preamble');
  return subjects.flatMap(({ meaning }) =>
    proposeChanges(narrowed(withIds(scene.tasks, meaning), phrase, scene), phrase, scene),
  );
}

/** Edits, postpones, starts, finishes or cancels the tasks that a clause names. */
export function readTaskChange(clause: Phrase, scene: Scene): VoiceAction[] {
  const [first, ...others] = subjectsAmong(workIn(clause, scene.directory('tasks')));
  if (!first) return [];
  const actions = readChanges(clause, [first, ...others], scene);
  const { from, to, inside } = first.span;
  if (actions.length > 0 || inside.length < 2 || !inside.startsWith('commandVerb')) return actions;
  // In "put the decorations back", the command's verb also matched "Put up decorations".
  return readChanges(
    clause,
    [{ ...first, span: new Span(clause, from + 1, to) }, ...others],
    scene,
  );
}

/** "Postpone the task to Friday" leaves the task to be picked. */
export function readUnnamedTaskChange(clause: Phrase, scene: Scene): VoiceAction[] {
  const span = clause.find('someTask');
  if (!span || clause.tokens.some(({ word }) => clause.lexicon.isFreeWord(word))) return [];
  const phrase = clause.tag('task', [{ span, meaning: [] }]);
  return proposeChanges(narrowed([...scene.tasks], phrase, scene), phrase, scene);
}
