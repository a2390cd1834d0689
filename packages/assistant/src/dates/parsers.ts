import { dayOf } from '@crewlark/core';
import type { Parser } from 'chrono-node';
import type { Cue, Lexicon } from '../languages/lexicon';
import { type Captures, capturesOf } from '../text/notation';
import { dayPartIn, readClock } from './clock';
import { writeWhen } from './components';
import { dayRules } from './days';
import { type Duration, moved, readDuration } from './duration';
import { MIDNIGHT, minutesOf, type Now, type When } from './when';

/** Marks the results of the parsers here, as against chrono's own. */
export const SPOKEN = 'spoken';

const START_OF_WORK = 9 * 60;

export function fromNow(duration: Duration, now: Now): When {
  const instant = moved(now.instant, duration, 1, now);
  const time = { minutes: minutesOf(instant, now), exact: true };
  return { day: dayOf(instant, now.timezone), ...(duration.minutes > 0 && { time }) };
}

/** Parsers for dates as people say them. Each finds one piece, and the refiners join them. */
export function createSpokenParsers(now: Now, lexicon: Lexicon): Parser[] {
  const parser = (
    cue: Cue,
    read: (captures: Captures, text: string) => When | undefined,
  ): Parser => ({
    pattern: () => lexicon.pattern(cue, 'anywhere'),
    extract(context, match) {
      const when = read(capturesOf(match), match[0]);
      const result = context.createParsingResult(match.index ?? 0, match[0]);
      return writeWhen(result, when ?? {}).addTags([SPOKEN, when ? cue : 'impossible']);
    },
  });
  const clock = (words = ''): When['time'] => readClock(words, lexicon);

  return [
    ...(Object.keys(dayRules) as (keyof typeof dayRules)[]).map((cue) =>
      parser(cue, (captures) => {
        const day = dayRules[cue](captures, now, lexicon);
        return day ? { day, floating: cue === 'comingWeekday' || !!captures.vague } : undefined;
      }),
    ),
    parser('fromNow', (_, text) => fromNow(readDuration(text, lexicon), now)),
    parser('offset', () => ({})),
    parser('hours', ({ from, until }) => ({ time: clock(from), until: clock(until) })),
    parser('clock', (_, text) => ({ time: clock(text.trim()) })),
    parser('startOfDay', () => ({ time: { minutes: START_OF_WORK, exact: true } })),
    parser('endOfDay', () => ({ time: { minutes: MIDNIGHT - 1, exact: true } })),
    parser('sameTime', () => ({ time: { minutes: minutesOf(now.instant, now), exact: true } })),
    parser('partOfToday', (_, text) => ({ day: now.today, part: dayPartIn(text, lexicon) })),
    parser('partOfDay', (_, text) => ({ part: dayPartIn(text, lexicon) })),
  ];
}
