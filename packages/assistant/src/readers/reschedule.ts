import type { Instant } from '@crewlark/core';
import { changedDeadline, postponedDeadline, shiftedDeadline } from '../dates/deadlines';
import type { Now } from '../dates/when';
import type { Phrase } from '../text/phrase';
import { targetDate } from './dueDate';

export interface Reschedule {
  /** `move` leaves open whether it is a delay. */
  kind: 'delay' | 'set' | 'move';
  /** The new date, given the current one. Absent if the words name none. */
  to?: (current: Instant | null) => Instant;
}

/** How a phrase moves the date of its `@task` or `@request`, if it does. */
export function rescheduleIn(phrase: Phrase, now: Now): Reschedule | undefined {
  const advances = phrase.affirms('advance');
  const delays = advances ? undefined : phrase.affirms('delay');
  // In "I can't do it by Friday, push it to Monday", what counts comes after the verb.
  const order = phrase.slice((advances ?? delays ?? phrase.affirms('move'))?.from ?? 0);
  const said = (order.first('when') ?? order.first('duration')) ? order : phrase;
  const when = targetDate(said);
  const by = said.has('newDate') ? undefined : said.first('duration');

  if (delays) {
    if (by) return { kind: 'delay', to: (current) => shiftedDeadline(current, by, 1, now) };
    return { kind: 'delay', to: when && ((current) => postponedDeadline(current, when, now)) };
  }
  const kind = (advances ?? phrase.affirms('setDate')) ? 'set' : phrase.affirms('move') && 'move';
  if (!kind) return undefined;
  if (by) return { kind, to: (current) => shiftedDeadline(current, by, advances ? -1 : 1, now) };
  return when && { kind, to: (current) => changedDeadline(current, when, now) };
}
