import { type Day, daysBetween, type Instant, plusDays, type VoiceAction } from '@crewlark/core';
import { dayPartIn, inDayPart } from '../../dates/clock';
import { moved } from '../../dates/duration';
import { endAfter, startOn } from '../../dates/shiftHours';
import type { Now, When } from '../../dates/when';
import { anyMember } from '../../proposals/candidates';
import { type Draft, propose } from '../../proposals/propose';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import { peopleIn } from '../assignees';

const LONGEST_RUN_OF_DAYS = 14;

/** "Monday and Wednesday" or "Monday to Friday". A weekday follows the day said before it. */
function daysIn(clause: Phrase, { today }: Now): When[] {
  const lists = clause
    .cut(...clause.findAll('notShiftDay'))
    .findAll('days')
    .filter(({ inside }) => inside.all('when').some(({ day }) => day));
  const list =
    lists.find(({ inside }) => inside.all('when').some(({ time }) => time)) ?? lists.at(-1);
  const days: When[] = [];
  for (const { inside, before } of list?.inside.spansOf('when') ?? []) {
    const when = inside.first('when');
    if (!when?.day) continue;
    const last = days.at(-1)?.day;
    const day = when.floating && when.day <= (last ?? today) ? plusDays(when.day, 7) : when.day;
    const count = last && before.endsWith('through') ? daysBetween(last, day) : 1;
    for (let back = Math.min(count, LONGEST_RUN_OF_DAYS) - 1; back >= 0; back--) {
      days.push({ ...when, day: plusDays(day, -back) });
    }
  }
  return days;
}

/** The hours, said as a range or as a start and an end apart. */
function hoursIn(clause: Phrase): When {
  const whens = clause.all('when');
  const timed = whens.filter(({ time }) => time);
  const first = timed.findLast(({ until }) => until) ?? timed[0];
  const last = timed[1];
  return {
    time: first?.time,
    until: first?.until ?? (last?.time && inDayPart(last.time, last.part)),
    part:
      first?.part ??
      dayPartIn(clause.text, clause.lexicon) ??
      whens.find(({ time }) => !time)?.part,
  };
}

function readShiftTimes(when: When, clause: Phrase, now: Now): Draft<'shift.create'> {
  const hours = hoursIn(clause);
  const { time, until, part = hours.part } = when.until ? when : hours;
  if (!time) return { day: when.day };
  const startFrom = (day: Day): Instant => startOn(day, { time, until, part }, now);
  const soonest = plusDays(now.today, startFrom(now.today) < now.instant ? 1 : 0);
  const startAt = startFrom(when.day ?? soonest);
  const length = clause.first('duration');
  return {
    startAt,
    endAt: until ? endAfter(startAt, until, now) : length && moved(startAt, length, 1, now),
  };
}

/** A shift for each person and day that a clause names. */
export function readNewShift(clause: Phrase, scene: Scene): VoiceAction[] {
  const lists = clause.findAll('people');
  const timeIndex = clause.tokens.findLastIndex(({ meaning }) => meaning?.when?.time);
  const named = lists.filter(({ inside }) => inside.first('member'));
  const list = named.findLast(({ to }) => to <= timeIndex) ?? named[0];
  const speaker = clause.has('ownShift') ? [[scene.speakerId]] : [];
  const people = list ? peopleIn(list.inside, scene) : speaker;

  const { time, until } = hoursIn(clause);
  const hasHours = time && (until ?? clause.first('duration'));
  const isStated = clause.affirms('newShift');
  const isImplied =
    people.length > 0 && hasHours && !clause.has('notWorking') && !clause.has('absence');
  if (!isStated && !isImplied) return [];

  const days = daysIn(clause, scene.now);
  return (people.length > 0 ? people : [undefined]).flatMap((ids) =>
    (days.length > 0 ? days : [{}]).flatMap((day) => {
      const draft = {
        memberId: ids && anyMember(ids, scene),
        ...readShiftTimes(day, clause, scene.now),
      };
      return propose('shift.create', draft);
    }),
  );
}
