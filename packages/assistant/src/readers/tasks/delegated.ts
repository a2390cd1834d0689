import type { VoiceAction } from '@crewlark/core';
import { clientsIn, workIn } from '../../names/work';
import { saysAnything } from '../../proposals/propose';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import type { Span } from '../../text/span';
import { assigneesIn } from '../assignees';
import { inInfinitive, ownWords } from '../freeText';
import { proposeTasks, takeAssignees, takeDetails } from './draft';

const titleAfter = ({ inside, after }: Span): Phrase =>
  inside.endsWith('beforeFiniteVerb') ? inInfinitive(ownWords(after)) : ownWords(after);

/** "Get Tom to do the towels" and "I need to move my shift" are about what already exists. */
function isAboutExisting(frame: Span, scene: Scene): boolean {
  const { inside, after } = frame;
  if (after.startsWith('notWork') || titleAfter(frame).startsWith('notWork')) return true;
  const isHandedOver = after.startsWith('handling') || after.has('instead');
  const isOrder =
    !inside.first('member') && !inside.first('group') && after.startsWith('commandVerb');
  if (!isHandedOver && !isOrder) return false;
  if (workIn(isHandedOver ? frame.phrase : after, scene.directory('tasks')).length > 0) return true;
  return (
    isOrder && (after.has('domainNoun') || clientsIn(after, scene.directory('clients')).length > 0)
  );
}

/** Words such as "Tom should" ask for a task only if work follows. */
function leadsToWork(frame: Span, isDated: boolean): boolean {
  const { inside, leadIn, followOn } = frame;
  if (leadIn.endsWith('negation')) return false;
  // With a person and a date, even a verb that no list has will do: "can Tom nip to the bank".
  if (isDated && inside.has('modal') && followOn.slice(0, 1).hasFreeWord) return true;
  const title = titleAfter(frame);
  // "Carmen limpia muy bien" is a remark, and "Carmen, limpia la sala" an order.
  const isNameAlone = inside.trimStart('preamble').text === ' @member';
  const isOrder = !isNameAlone || (title.length > 1 && (isDated || followOn.length === 0));
  return isOrder && title.startsWith('verb');
}

/** "Ask Tom to…", "Priya has to…" and "we need to…". */
export function readDelegatedTask(clause: Phrase, scene: Scene): VoiceAction[] {
  const { details, rest } = takeDetails(clause, scene);
  const frame =
    rest.affirms('delegation') ??
    rest.findAll('duty').find((span) => leadsToWork(span, !!details.deadline));
  // In "postpone the towels, Anna has to see a client", the duty is only a reason.
  const isReason = frame?.before.trimStart('preamble').startsWith('editVerb');
  if (!frame || isReason || isAboutExisting(frame, scene)) return [];

  const named = assigneesIn(frame.inside, scene);
  if (!frame.inside.first('member') && !frame.inside.first('group')) {
    // "I need to cook" is small talk until it has a date.
    const isIdle = named.length > 0 && !saysAnything(details);
    if (isIdle || (rest.has('offTopic') && !rest.first('member'))) return [];
  }
  if (named.length > 0) {
    const title = titleAfter(frame);
    return title.length > 0 ? proposeTasks(title, details, named) : [];
  }
  const { assignees, rest: body } = takeAssignees(frame.after, scene);
  const title = assignees.length > 0 ? ownWords(body) : titleAfter(frame);
  return title.length > 1 ? proposeTasks(title, details, assignees) : [];
}
