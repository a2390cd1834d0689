import { dayOf, fold, limits, type TaskStatus, type VoiceAction } from '@crewlark/core';
import { workIn } from '../../names/work';
import { anyTask, type KnownTask, withIds } from '../../proposals/candidates';
import { type Draft, propose, saysAnything } from '../../proposals/propose';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import { type Assignee, assigneesIn, peopleIn } from '../assignees';
import { asSentence, ownWords } from '../freeText';
import { progressIn } from '../progress';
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

/** "I've washed the towels" and "I'm washing them" report with the title's own verb. */
function statusByTense(phrase: Phrase, { title }: KnownTask): TaskStatus | undefined {
  const { stem } = phrase.lexicon.words;
  const verb = fold(title).split(' ')[0] ?? '';
  const plain = phrase.untagged;
  const usesVerb = (cue: 'pastForm' | 'ongoingForm'): boolean =>
    plain
      .findAll(cue)
      .some(
        ({ inside, leadIn }) =>
          inside.tokens.some(({ word }) => stem(word) === stem(verb)) &&
          !leadIn.endsWith('negation') &&
          !leadIn.endsWith('unrealised'),
      );
  if (usesVerb('ongoingForm')) return 'in_progress';
  return usesVerb('pastForm') ? 'done' : undefined;
}

/** "Tom is doing the towels" hands them over, unless they are his already. */
function handoverIn(phrase: Phrase, task: KnownTask, scene: Scene): Assignee | undefined {
  const stated = phrase.affirms('handover');
  const said = (stated ?? phrase.affirms('doing'))?.inside;
  if (!said) return undefined;
  const isTheirs = peopleIn(said, scene)
    .at(-1)
    ?.includes(task.assigneeId ?? '');
  const saysMore = phrase.first('when') ?? phrase.first('duration');
  return isTheirs && (!stated || saysMore) ? undefined : assigneesIn(said, scene).at(-1);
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
  const assignee = handoverIn(phrase, task, scene);
  const unassigned = !assignee && phrase.affirms('unassign') && { assigneeId: null };
  return { edits: { ...settings, ...assignee, ...unassigned }, rest };
}

function changesTo(tasks: KnownTask[], phrase: Phrase, scene: Scene): VoiceAction[] {
  const [task] = tasks;
  if (!task) return [];
  const ids = tasks.map(({ id }) => id);
  const { edits, rest } = editsIn(phrase, task, scene);
  const { kind, to } = rescheduleIn(rest, scene.now) ?? {};
  const dated = anyTask(ids, scene, to && (({ deadline }) => ({ deadline: to(deadline) })));

  // A postponement has to be to a later time, whatever it was called.
  const isLater = !to || (task.deadline ? to(task.deadline) > task.deadline : kind === 'delay');
  const postpones = (kind === 'delay' || kind === 'move') && isLater;
  const isReport = !kind && !saysAnything(edits);
  const progress = progressIn(rest) ?? (isReport ? statusByTense(rest, task) : undefined);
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

/** Edits, postpones, starts, finishes or cancels the tasks that a clause names. */
export function readTaskChange(clause: Phrase, scene: Scene): VoiceAction[] {
  const subjects = subjectsAmong(workIn(clause, scene.directory('tasks')));
  const phrase = clause.tag('task', subjects).trimStart('preamble');
  return subjects.flatMap(({ meaning }) =>
    changesTo(narrowed(withIds(scene.tasks, meaning), phrase, scene), phrase, scene),
  );
}

/** "Postpone the task to Friday" leaves the task to be picked. */
export function readUnnamedTaskChange(clause: Phrase, scene: Scene): VoiceAction[] {
  const span = clause.find('someTask');
  if (!span || clause.tokens.some(({ word }) => clause.lexicon.isFreeWord(word))) return [];
  const phrase = clause.tag('task', [{ span, meaning: [] }]);
  return changesTo(narrowed([...scene.tasks], phrase, scene), phrase, scene);
}
