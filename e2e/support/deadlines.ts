import { dayOf, END_OF_DAY, type Instant, instantAt, plusDays } from '@crewlark/core';
import { ZONE } from './team';

/** Returns the instant at `time`, `dayOffset` days from today in the test workspace's time zone. */
export const getDeadline = (dayOffset: number, time: string = END_OF_DAY): Instant =>
  instantAt(plusDays(dayOf(new Date().toISOString(), ZONE), dayOffset), time, ZONE);
