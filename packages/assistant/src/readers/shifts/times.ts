import {
  dayOf,
  daysBetween,
  type Instant,
  moveByDays,
  plusDays,
  plusTime,
  timeBetween,
} from '@crewlark/core';
import { inDayPart, readingNearest, readingsOf } from '../../dates/clock';
import { type Duration, moved } from '../../dates/duration';
import { endAfter, startOn } from '../../dates/shiftHours';
import { type Clock, instantOn, minutesOf, type Now, type When } from '../../dates/when';
import type { KnownShift } from '../../proposals/candidates';
import type { Phrase } from '../../text/phrase';

type Edge = 'startAt' | 'endAt';
type Times = Partial<Record<Edge, Instant>>;

/** The edge of the shift that the phrase mentions last. "Not starting until" is its start. */
function findLastEdge(phrase: Phrase): Edge | undefined {
  const [startIndex = 0, endIndex = 0] = (['shiftStart', 'shiftEnd'] as const).map(
    (cue) => phrase.findAll(cue).at(-1)?.to,
  );
  if (endIndex > startIndex) return 'endAt';
  return startIndex > 0 ? 'startAt' : undefined;
}

/** The direction in which `edge` moves. A shorter shift starts later or ends earlier. */
function readDirection(clause: Phrase, edge: Edge | undefined): 1 | -1 {
  if (clause.has('sooner')) return -1;
  return clause.has(edge === 'startAt' ? 'lengthen' : 'shorten') ? -1 : 1;
}

/** "End an hour earlier", "two hours longer" and "make it six hours". */
function shiftedBy(by: Duration, shift: KnownShift, clause: Phrase, now: Now): Times {
  const edge = findLastEdge(clause);
  const sign = readDirection(clause, edge);
  if (edge) return { [edge]: moved(shift[edge], by, sign, now) };
  if (sign === 1 && !clause.has('delay') && !clause.has('wholeShift'))
    return { endAt: moved(shift.startAt, by, 1, now) };
  return { startAt: moved(shift.startAt, by, sign, now), endAt: moved(shift.endAt, by, sign, now) };
}

function atClocks(shift: KnownShift, clause: Phrase, now: Now): Times {
  const day = dayOf(shift.startAt, now.timezone);
  const shows = (edge: Edge, clock: Clock): boolean =>
    readingsOf(clock).includes(minutesOf(shift[edge], now));
  const times: Times = {};
  for (const { inside, before } of clause.spansOf('when')) {
    const { time, until, part } = inside.first('when') ?? {};
    if (!time) continue;
    const edge = findLastEdge(before);
    // The hours that it has only tell which shift is meant.
    if (shows('startAt', time) && (until ? shows('endAt', until) : !edge)) continue;
    // "Move the start from eight to nine" is no range.
    if (until && !(edge && shows(edge, time) && before.has('edgeNoun'))) {
      times.startAt = startOn(day, { time, until, part }, now);
      times.endAt = endAfter(times.startAt, until, now);
      continue;
    }
    const clock = inDayPart(until ?? time, part);
    if (edge === 'endAt') times.endAt = endAfter(times.startAt ?? shift.startAt, clock, now);
    else
      times.startAt = instantOn(
        day,
        readingNearest(clock, minutesOf(shift.startAt, now) + 60),
        now,
      );
    if (!edge && times.startAt)
      times.endAt = plusTime(times.startAt, timeBetween(shift.startAt, shift.endAt));
  }
  return times;
}

function onDay(shift: KnownShift, { day, floating }: When, now: Now): Times {
  if (!day) return {};
  const target = floating && day === now.today ? plusDays(day, 7) : day;
  const count = daysBetween(dayOf(shift.startAt, now.timezone), target);
  return {
    startAt: moveByDays(shift.startAt, count, now.timezone),
    endAt: moveByDays(shift.endAt, count, now.timezone),
  };
}

/** The times that a clause gives a shift, which moves to `newDay` first. */
export function newTimes(shift: KnownShift, clause: Phrase, newDay: When, now: Now): Times {
  const dayMove = onDay(shift, newDay, now);
  const onNewDay = { ...shift, ...dayMove };
  const by = clause.first('duration');
  return {
    ...dayMove,
    ...(by && shiftedBy(by, onNewDay, clause, now)),
    ...atClocks(onNewDay, clause, now),
  };
}
