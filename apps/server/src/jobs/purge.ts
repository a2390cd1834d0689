import { DAY, type Instant, plusTime } from '@crewlark/core';
import { purgeRows, purgeTombstones } from '../db/purge';
import type { Runtime } from '../runtime';
import { SIGN_IN_IDLE_DAYS } from '../services/accounts/signIns';

/** Drops what only sign-in and sync needed, and what has left every device's window. */
export async function purge({ pool, clock }: Runtime): Promise<void> {
  const daysAgo = (days: number): Instant => plusTime(clock(), -days * DAY);
  await purgeTombstones(pool, daysAgo(60));
  await purgeRows(pool, [
    { table: 'sign_in_code', column: 'expires_at', before: daysAgo(1) },
    { table: 'sign_in', column: 'refreshed_at', before: daysAgo(SIGN_IN_IDLE_DAYS) },
    { table: 'refresh_token', column: 'created_at', before: daysAgo(SIGN_IN_IDLE_DAYS) },
    { table: 'change_receipt', column: 'stamp', before: daysAgo(365) },
    { table: 'notice', column: 'created_at', before: daysAgo(60) },
    { table: 'voice_command', column: 'created_at', before: daysAgo(60) },
  ]);
}
