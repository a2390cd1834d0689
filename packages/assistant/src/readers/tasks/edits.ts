import { limits } from '@crewlark/core';
import type { KnownTask } from '../../proposals/candidates';
import type { Draft } from '../../proposals/propose';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import type { Span } from '../../text/span';
import { type Assignee, assigneesIn, peopleIn } from '../assignees';
import { asSentence, ownWords } from '../freeText';
import { takeSettings } from './settings';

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
  // "I showed the menu to Tom" reassigns nothing.
  if (explicit?.leadIn.endsWith('communication')) return undefined;
  const words = (explicit ?? phrase.affirms('doing'))?.inside;
  if (!words) return undefined;
  const isCurrentAssignee = peopleIn(words, scene)
    .at(-1)
    ?.includes(task.assigneeId ?? '');
  const hasDate = phrase.first('when') ?? phrase.first('duration');
  return isCurrentAssignee && (!explicit || hasDate) ? undefined : assigneesIn(words, scene).at(-1);
}

/** The new title, assignee and settings of `task`, and the phrase without the settings. */
export function readEdits(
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
