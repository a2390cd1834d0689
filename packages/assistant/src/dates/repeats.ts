import type { RepeatRule, Weekday } from '@crewlark/core';
import { capturesOf } from '../text/notation';
import type { Phrase } from '../text/phrase';
import { dayPartIn } from './clock';
import type { DayPart } from './when';

export interface Repeat {
  rule: RepeatRule;
  every: number;
  weekdays: Weekday[];
  part?: DayPart;
}

/** Reads words that the `repeat` list matches. */
export function readRepeat({ text, tokens, lexicon }: Phrase): Repeat {
  const captures = capturesOf(lexicon.pattern('repeat', 'whole').exec(text));
  const named = tokens.flatMap(({ word }) => lexicon.findWeekday(word) ?? []);
  const days = captures.workdays ? [1, 2, 3, 4, 5] : captures.weekends ? [0, 6] : named;
  const weekdays = [...new Set(days)].sort() as Weekday[];
  const isWeekly = weekdays.length === 1 || (captures.weeks && weekdays.length === 0);
  return {
    rule: captures.months ? 'monthly' : isWeekly ? 'weekly' : 'daily',
    every: captures.other ? 2 : Number(captures.count) || 1,
    weekdays,
    part: dayPartIn(text, lexicon),
  };
}
