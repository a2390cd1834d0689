import type { Lexicon } from '../languages/lexicon';
import { capturesOf } from '../text/notation';
import { type Clock, type DayPart, dayParts, MIDNIGHT, NOON } from './when';

/** A bare hour before this is taken for the afternoon. */
const FIRST_WORKING_HOUR = 7;

export const dayPartIn = (text: string, lexicon: Lexicon): DayPart | undefined =>
  dayParts.find((part) => lexicon.pattern(part, 'anywhere').test(text));

/** The minutes that a time may stand for, the likelier first. */
export const readingsOf = ({ minutes, exact }: Clock): number[] =>
  exact ? [minutes] : [minutes, (minutes + NOON) % MIDNIGHT];

export const readingNearest = (clock: Clock, usual: number): number =>
  readingsOf(clock).reduce((a, b) => (Math.abs(b - usual) < Math.abs(a - usual) ? b : a));

export function inDayPart(clock: Clock, part: DayPart | undefined): Clock {
  if (clock.exact || !part) return clock;
  const early = clock.minutes % NOON;
  const isSmallHours = part === 'night' && early < 5 * 60;
  const isEarly = isSmallHours || (part === 'morning' && early >= 60);
  return { minutes: isEarly ? early : early + NOON, exact: true };
}

/** Reads words that the `clock` list matches, such as "half past 8 in the evening". */
export function readClock(words: string, lexicon: Lexicon): Clock {
  const said = capturesOf(lexicon.pattern('clock', 'whole').exec(` ${words}`));
  if (said.midnight) return { minutes: 0, exact: true };

  const digits = said.digits?.replace(/\D/, '');
  const hourText = digits?.slice(0, -2) ?? said.hour ?? (said.noon ? '12' : '1');
  const hour = Number(hourText);
  const fraction = (said.half ? 30 : 0) + (said.quarter ? 15 : 0);
  const past = Number(digits?.slice(-2) ?? said.minute ?? fraction) * (said.before ? -1 : 1);
  const at = (fullHour: number): number => (fullHour * 60 + past + MIDNIGHT) % MIDNIGHT;

  if (hour > 12) return { minutes: at(hour), exact: true };
  if (said.pm ?? said.noon) return { minutes: at((hour % 12) + 12), exact: true };
  if (said.am ?? hourText.startsWith('0')) return { minutes: at(hour % 12), exact: true };
  const likely = { minutes: at(hour < FIRST_WORKING_HOUR ? hour + 12 : hour), exact: false };
  return inDayPart(likely, dayPartIn(` ${words}`, lexicon));
}
