import { dayOf, type VoiceAction } from '@crewlark/core';
import type { Mention } from '../../names/mentions';
import { workIn } from '../../names/work';
import { anyTask, type KnownTask, withIds } from '../../proposals/candidates';
import { propose, saysAnything } from '../../proposals/propose';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import { Span } from '../../text/span';

import { peopleIn } from '../assignees';
import { inferStatusFromTense, readStatus } from '../progress';
import { isRemarkAbout } from '../remarks';
import { readReschedule } from '../reschedule';
import { selectSubjects } from '../subjects';
import { readEdits } from './edits';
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

function proposeChanges(tasks: KnownTask[], phrase: Phrase, scene: Scene): VoiceAction[] {
  const [task] = tasks;
  if (!task) return [];
  const ids = tasks.map(({ id }) => id);
  const { edits, rest } = readEdits(phrase, task, scene);
  const tenseStatus = inferStatusFromTense(rest, task.title);
  // The date in "ordered the milk this morning" is no new deadline.
  const isPastDate =
    tenseStatus === 'done' && rest.first('when')?.day === scene.now.today && !rest.has('setDate');
  const { kind, to } = (!isPastDate && readReschedule(rest, scene.now)) || {};
  // "The towels are due on Thursday" only restates a deadline that they already have.
  const isRestatement =
    to?.(task.deadline) === task.deadline && !saysAnything(edits) && !phrase.has('commandVerb');
  if (isRestatement) return [];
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
  return saysAnything(readEdits(opening, task, scene).edits)
    ? [...updates, ...others]
    : [...others, ...updates];
}

function readChanges(clause: Phrase, subjects: Mention[], scene: Scene): VoiceAction[] {
  const phrase = clause.tag('task', subjects).trimStart('preamble');
  // A repeat names no field by itself: "the gate squeaks every day".
  const { settings, repeat } = takeSettings(phrase);
  const namesField = phrase.has('newTitle') || (saysAnything(settings) && !repeat);
  if (!namesField && isRemarkAbout(phrase, 'task', scene.directory('tasks'))) return [];
  return subjects.flatMap(({ meaning }) =>
    proposeChanges(narrowed(withIds(scene.tasks, meaning), phrase, scene), phrase, scene),
  );
}

/** Edits, postpones, starts, finishes or cancels the tasks that a clause names. */
export function readTaskChange(clause: Phrase, scene: Scene): VoiceAction[] {
  const [first, ...others] = selectSubjects(workIn(clause, scene.directory('tasks')));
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
