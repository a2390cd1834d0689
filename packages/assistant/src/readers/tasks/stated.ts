import type { VoiceAction } from '@crewlark/core';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import type { Span } from '../../text/span';
import { assigneesIn } from '../assignees';
import { ownWords } from '../freeText';
import { proposeTasks, takeAssignees, takeDetails } from './draft';
import { titleAround } from './titles';

function titlesOf(frame: Span, body: Phrase): Phrase[] {
  const listed = ownWords(frame.before.trimStart('preamble').trimStart('listing'));
  if (frame.inside.startsWith('ontoList') && listed.hasFreeWord && !listed.has('statement'))
    return [listed];

  const said = titleAround(frame.before, body);
  // "Set a meeting reminder" has its title within.
  const title = said.length > 0 ? said : frame.inside.freeWords;
  if (title.length === 0 || !frame.inside.has('severalTasks')) return [title];
  const startsNext = (at: number): boolean =>
    title.slice(at).startsWith(title.tokens[at - 1]?.pause ? 'verb' : 'nextTitle') ||
    title.slice(at).startsWith('nextTitle');
  return title.split((_, at) => startsNext(at + 1)).map(ownWords);
}

/** "Add a task…" and "remind me to…". */
export function readStatedTask(clause: Phrase, scene: Scene): VoiceAction[] {
  const { details, rest } = takeDetails(clause, scene);
  const reminder = rest.affirms('reminder');
  const frame = reminder ?? rest.affirms('newTask');
  if (!frame || frame.before.has('newRequest')) return [];
  if (frame.inside.startsWith('ontoList') && !frame.inside.has('taskNoun') && rest.has('offTopic'))
    return [];

  const isOwn =
    reminder && (reminder.inside.has('person') || !reminder.after.startsWith('leadingAssignee'));
  const { assignees, rest: body } = isOwn
    ? { assignees: [{ assigneeId: scene.speakerId }], rest: frame.after }
    : takeAssignees(frame.after, scene);
  const recipient = frame.inside.find('recipient') ?? frame.before.find('recipient', 'end');
  const doers =
    assignees.length === 0 && recipient ? assigneesIn(recipient.inside, scene) : assignees;
  return titlesOf(frame, body).flatMap((title) => proposeTasks(title, details, doers));
}
