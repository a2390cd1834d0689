import type { Instant } from '@crewlark/core';
import { changeDeadline, postponedDeadline, shiftedDeadline } from '../dates/deadlines';
import type { Now } from '../dates/when';
import type { Phrase } from '../text/phrase';
import { findUnresolvedDate, findTargetDate } from './dueDate';
import { readStatus } from './progress';

export interface Reschedule {
  /** `move` leaves open whether it is a delay. */
  kind: 'delay' | 'set' | 'move';
  /** The new date, given the current one. Absent if the words name none. */
  to?: (current: Instant | null) => Instant;
}

function readKind(phrase: Phrase): Reschedule['kind'] | undefined {
  if (phrase.affirms('advance')) return 'set';
  if (phrase.affirms('delay')) return 'delay';
  if (phrase.affirms('setDate')) return 'set';
  // With no listed verb, "until Thursday" still names a new date, unless a status is reported.
  const isImplied = phrase.has('impliedMove') && !phrase.has('negation') && !readStatus(phrase);
  return phrase.affirms('move') || isImplied ? 'move' : undefined;
}

/** How a phrase moves the date of its `@task` or `@request`, if it does. */
export function readReschedule(phrase: Phrase, now: Now): Reschedule | undefined {
  const kind = readKind(phrase);
  if (!kind) return undefined;
  const advance = phrase.affirms('advance');
  // In "I can't do it by Friday, push it to Monday", the new date follows the verb.
  const verb = advance ?? phrase.affirms('delay') ?? phrase.affirms('move');
  const afterVerb = phrase.slice(verb?.from ?? 0);
  const words = (afterVerb.first('when') ?? afterVerb.first('duration')) ? afterVerb : phrase;
  if (findUnresolvedDate(words)) return kind === 'set' ? undefined : { kind };

  const offset = words.has('newDate') ? undefined : words.first('duration');
  if (offset)
    return { kind, to: (current) => shiftedDeadline(current, offset, advance ? -1 : 1, now) };
  const when = findTargetDate(words);
  if (kind === 'delay')
    return { kind, to: when && ((current) => postponedDeadline(current, when, now)) };
  return when && { kind, to: (current) => changeDeadline(current, when, now) };
}
