import { setTimeout as sleep } from 'node:timers/promises';
import { getDeadline } from './deadlines';

/** Longer than the slowest test. */
const MARGIN_MS = 90_000;

/** If midnight in the test workspace is near, waits until it has passed. */
export async function waitForStableDate(): Promise<void> {
  const midnight = Date.parse(getDeadline(1, '00:00'));
  if (midnight - Date.now() > MARGIN_MS) return;
  while (Date.now() < midnight) await sleep(midnight - Date.now());
}
