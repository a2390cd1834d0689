import { limits, type VoiceAction } from '@crewlark/core';
import type { Scene } from '../proposals/scene';
import { asSentence, startsWithVerb } from '../readers/freeText';
import { replacePronoun } from '../readers/tasks/titles';
import type { Phrase } from '../text/phrase';
import { tokenize } from '../text/tokenize';

function getTaskTitle({ fields }: VoiceAction, { tasks }: Scene): string | undefined {
  if ('title' in fields) return fields.title;
  return 'taskId' in fields ? tasks.find(({ id }) => id === fields.taskId)?.title : undefined;
}

/** The direct object in the title of the task of `action`: "the bins" in "Put the bins out". */
function findTitleObject(action: VoiceAction, scene: Scene): Phrase | undefined {
  const title = tokenize(getTaskTitle(action, scene) ?? '', scene.lexicon);
  if (!startsWithVerb(title)) return undefined;
  const complement = title.slice(1).trimStart('objectBoundary');
  const boundary = complement
    .findAll('objectBoundary')
    .find(({ leadIn }) => !leadIn.endsWith('article'));
  return boundary?.before ?? complement;
}

function resolveTitle(action: VoiceAction, previous: VoiceAction, scene: Scene): VoiceAction {
  if (action.type !== 'task.create' || !action.fields.title) return action;
  const title = tokenize(action.fields.title, scene.lexicon);
  const referent = findTitleObject(previous, scene);
  if (!title.startsWith('verbWithPronoun') || !referent?.length) return action;
  const resolvedTitle = asSentence(replacePronoun(title, referent).raw, limits.taskTitle);
  return { ...action, fields: { ...action.fields, title: resolvedTitle } };
}

/** Resolves a new title such as "Restock it" against the task of the preceding action. */
export function resolveTitlePronouns(actions: VoiceAction[], scene: Scene): VoiceAction[] {
  const resolved: VoiceAction[] = [];
  for (const action of actions) {
    const previous = resolved.at(-1);
    resolved.push(previous ? resolveTitle(action, previous, scene) : action);
  }
  return resolved;
}
