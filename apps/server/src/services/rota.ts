import { type Day, type RotaRows, weekSpan, weekStartOf } from '@crewlark/core';
import { findDaysOffInWeek, findShiftsStartingIn } from '../db/shifts';
import type { Runtime } from '../runtime';
import type { Caller } from './accounts/identify';
import { tryRule } from './sync/writing';

/** What the caller may see of the week that holds `day`, however long ago it was. */
export async function readRota(runtime: Runtime, caller: Caller, day: Day): Promise<RotaRows> {
  const workspace = await tryRule(runtime, caller, (tx) => tx.workspace);
  const [shifts, daysOff] = await Promise.all([
    findShiftsStartingIn(runtime.pool, caller, weekSpan(day, workspace)),
    findDaysOffInWeek(runtime.pool, caller, weekStartOf(day, workspace.weekStartsOn)),
  ]);
  return { shifts, daysOff };
}
