import type { Day } from '@crewlark/core';
import type { ParsedComponents, ParsedResult, ParsingComponents, ParsingResult } from 'chrono-node';
import { type Clock, dayParts, NOON, twoDigits, type When } from './when';

const FLOATING = 'floating';

function writeClock(components: ParsingComponents, { minutes, exact }: Clock): ParsingComponents {
  components.assign('hour', Math.floor(minutes / 60)).assign('minute', minutes % 60);
  if (exact) components.assign('meridiem', minutes < NOON ? 0 : 1);
  else components.delete('meridiem');
  return components;
}

/** Adds what is known of a date to one of chrono's results. */
export function writeWhen(result: ParsingResult, when: When): ParsingResult {
  if (when.day) {
    const [year = 0, month = 0, day = 0] = when.day.split('-').map(Number);
    result.start.assign('year', year).assign('month', month).assign('day', day);
  }
  if (when.time) writeClock(result.start, when.time);
  if (when.until) result.end = writeClock(result.start.clone(), when.until);
  if (when.part) result.addTag(when.part);
  if (when.floating) result.addTag(FLOATING);
  return result;
}

function clockOf(components?: ParsedComponents): Clock | undefined {
  if (!components?.isCertain('hour')) return undefined;
  const minutes = Number(components.get('hour')) * 60 + Number(components.get('minute'));
  return { minutes, exact: components.isCertain('meridiem') };
}

const dayOf = (components: ParsedComponents): Day =>
  (['year', 'month', 'day'] as const)
    .map((name) => twoDigits(Number(components.get(name))))
    .join('-');

/** Reads only components, never chrono's `Date`s, which depend on the zone of the process. */
export const whenOf = (result: ParsedResult): When => ({
  ...(result.start.isCertain('day') && {
    day: dayOf(result.start),
    floating: result.tags().has(FLOATING),
  }),
  ...(result.start.isCertain('hour') && {
    time: clockOf(result.start),
    until: clockOf(result.end),
  }),
  ...dayParts.filter((part) => result.tags().has(part)).map((part) => ({ part }))[0],
});
