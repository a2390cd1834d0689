import { limits, type VoiceAction } from '@crewlark/core';
import { firstDeadline, newDeadline } from '../../dates/deadlines';
import { type Draft, propose, UNRESOLVED } from '../../proposals/propose';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import type { Span } from '../../text/span';
import { isCapitalised } from '../../text/token';
import { type Assignee, assigneesIn } from '../assignees';
import { takeDueDate } from '../dueDate';
import { asSentence } from '../freeText';
import { takeSettings } from './settings';

type Details = Draft<'task.create'>;

/** Extracts the deadline and settings from anywhere in `clause`. `rest` holds the other words. */
export function takeDetails(clause: Phrase, { now }: Scene): { details: Details; rest: Phrase } {
  const { settings, repeat, rest: unset } = takeSettings(clause);
  const { when, isUnresolved, rest } = takeDueDate(unset, now);
  const deadline = repeat ? firstDeadline(repeat, when, now) : when && newDeadline(when, now);
  return { details: { ...settings, deadline: isUnresolved ? UNRESOLVED : deadline }, rest };
}

/** "Mop the hall for Tom" names who does it. "Call Tom" and "buy soap for the kitchen" do not. */
function namesDoer({ inside, leadIn, followOn }: Span): boolean {
  if (inside.length === 1) return leadIn.length === 0 && followOn.length === 0;
  const isPlace =
    inside.first('group') &&
    inside.has('definite') &&
    !isCapitalised(inside.tokens.at(-1)) &&
    !inside.untagged.has('groupNoun') &&
    inside.length === 3;
  return !followOn.hasFreeWord && (!isPlace || leadIn.length === 0);
}

export function takeAssignees(
  phrase: Phrase,
  scene: Scene,
): { assignees: Assignee[]; rest: Phrase } {
  const span =
    phrase.find('leadingAssignee', 'start') ??
    phrase.find('statedAssignee') ??
    (phrase.startsWith('assigning') ? phrase.find('handover', 'end') : undefined) ??
    phrase.findAll('trailingAssignee').findLast(namesDoer);
  return { assignees: span ? assigneesIn(span.inside, scene) : [], rest: phrase.cut(span) };
}

/** A task for each assignee, or one for nobody. */
export function proposeTasks(
  title: Phrase,
  details: Details,
  assignees: Assignee[],
): VoiceAction[] {
  const draft = { title: asSentence(title.raw, limits.taskTitle), ...details };
  return (assignees.length > 0 ? assignees : [{}]).flatMap((assignee) =>
    propose('task.create', { ...draft, ...assignee }),
  );
}
