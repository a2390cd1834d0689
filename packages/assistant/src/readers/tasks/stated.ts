import type { VoiceAction } from '@crewlark/core';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import type { Span } from '../../text/span';
import { assigneesIn } from '../assignees';
import { ownWords, toInfinitive } from '../freeText';
import { readDelegatedTask } from './delegated';
import { proposeTasks, takeAssignees, takeDetails } from './draft';
import { findTitleAround, resolvePronoun } from './titles';

/** The title in "I have a delivery at three, remind me". */
const readRemark = (phrase: Phrase): Phrase =>
  ownWords(phrase.find('ownRemark')?.after ?? phrase.slice(0, 0));

function readTitles(frame: Span, body: Phrase): Phrase[] {
  const listed = ownWords(frame.before.trimStart('preamble').trimStart('listing'));
  if (frame.inside.startsWith('ontoList') && listed.hasFreeWord && !listed.has('statement'))
    return [listed];

  const spoken = findTitleAround(frame.before, body);
  const titleIndex = frame.phrase.tokens.findIndex((token) => token === spoken.tokens[0]);
  const isConjugated =
    titleIndex > 0 && frame.phrase.slice(0, titleIndex).endsWith('beforeFiniteVerb');
  const stated = resolvePronoun(isConjugated ? toInfinitive(spoken) : spoken, frame.before);
  // The title is inside the frame in "set a meeting reminder".
  const title =
    [stated, frame.inside.freeWords].find(({ length }) => length > 0) ?? readRemark(frame.before);
  if (title.length === 0 || !frame.inside.has('severalTasks')) return [title];
  const startsNextTitle = (index: number): boolean =>
    title.slice(index).startsWith('nextTitle') ||
    (!!title.tokens[index - 1]?.pause && title.slice(index).startsWith('verb'));
  return title.split((_, index) => startsNextTitle(index + 1)).map(ownWords);
}

/** "Add a task…" and "remind me to…". */
export function readStatedTask(clause: Phrase, scene: Scene): VoiceAction[] {
  // In "Tom will mop the hall, note that as a task", the first part is the whole command.
  const statement = clause.find('saveAsTask', 'end')?.before;
  const delegatedTasks = statement ? readDelegatedTask(statement, scene) : [];
  if (delegatedTasks.length > 0) return delegatedTasks;

  const { details, rest } = takeDetails(clause, scene);
  const reminder = rest.affirms('reminder');
  const frame = reminder ?? rest.affirms('newTask');
  if (!frame || frame.before.has('newRequest')) return [];
  // "Add eggs to the list" may mean any list.
  const isAnyList = frame.inside.find('anyList', 'whole');
  if (isAnyList && !frame.before.trimStart('preamble').slice(1).concat(frame.after).has('verb'))
    return [];

  const isOwn =
    reminder && (reminder.inside.has('person') || !reminder.after.startsWith('leadingAssignee'));
  const { assignees, rest: body } = isOwn
    ? { assignees: [{ assigneeId: scene.speakerId }], rest: frame.after }
    : takeAssignees(frame.after.trimStart('afterNewTask'), scene);
  const recipient = frame.inside.find('recipient') ?? frame.before.find('recipient', 'end');
  const doers =
    assignees.length === 0 && recipient ? assigneesIn(recipient.inside, scene) : assignees;
  return readTitles(frame, body).flatMap((title) => proposeTasks(title, details, doers));
}
