import { type ShiftTimes, timeOf } from '@crewlark/core';
import type { Cafe } from './cafe';
import type { Person } from './people';

type Slot = ShiftTimes & { note?: string };
type DayRota = Record<Person, Slot>;

const baking = { start: '06:00', end: '14:00', note: 'Bake the bread and pastries' };
const early = { start: '07:00', end: '15:00' };
const middle = { start: '09:00', end: '17:00' };
const late = { start: '14:00', end: '22:00' };
const night = { start: '17:00', end: '01:00', note: 'Live music. Cash up and lock the terrace' };
const lunch = { start: '11:30', end: '14:30' };
const dinner = { start: '18:00', end: '22:00' };

// Maya, Jonas, Anna and Nia cause the events of the last three opening hours, so they work them.
const morningRota: DayRota = {
  maya: early,
  jonas: early,
  anna: baking,
  nia: early,
  theo: late,
  olivia: late,
};
const afternoonRota: DayRota = {
  maya: middle,
  jonas: middle,
  anna: middle,
  nia: middle,
  theo: early,
  olivia: late,
};
const eveningRota: DayRota = {
  maya: late,
  jonas: late,
  anna: late,
  nia: late,
  theo: early,
  olivia: early,
};

/** The slots of tomorrow and the four days after it. With today and yesterday they make a week. */
const otherDays: Record<Person, Slot[][]> = {
  olivia: [[], [], [middle], [], [late]],
  maya: [[middle], [late], [], [], [middle]],
  jonas: [[], [early], [], [early], [early]],
  anna: [[middle], [], [baking], [baking], []],
  theo: [[early], [night], [late], [], []],
  nia: [[lunch, dinner], [], [], [late], []],
};

function getTodaysRota(cafe: Cafe): DayRota {
  const time = timeOf(cafe.now, cafe.zone);
  if (time < '13:00') return morningRota;
  return time < '17:00' ? afternoonRota : eveningRota;
}

/** Returns the slots that `person` works `dayOffset` days from today. They repeat weekly. */
export function getSlots(cafe: Cafe, person: Person, dayOffset: number): Slot[] {
  const week = [[getTodaysRota(cafe)[person]], ...otherDays[person], [eveningRota[person]]];
  return week.at(dayOffset % 7) ?? [];
}

export const getEarlyBarista = (cafe: Cafe, dayOffset: number): Person =>
  getSlots(cafe, 'jonas', dayOffset).includes(early) ? 'jonas' : 'theo';
