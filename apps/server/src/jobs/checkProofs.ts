import { MINUTE, plusTime } from '@crewlark/core';
import { findUnchecked } from '../db/proof/checks';
import type { Runtime } from '../runtime';
import { checkOnce } from '../services/proof/check';

/** The phone asks for the check itself, as a rule. */
const HEAD_START_MS = 20_000;

/** Checks proof whose sender vanished after the upload. */
export async function checkProofs(runtime: Runtime): Promise<void> {
  const { pool, clock, log } = runtime;
  // Behind a slow model, runs would otherwise pile up and leave no worker for other jobs.
  const stopAt = plusTime(clock(), MINUTE / 2);
  for (const submission of await findUnchecked(pool, plusTime(clock(), -HEAD_START_MS))) {
    if (clock() > stopAt) return;
    await checkOnce(runtime, submission).catch((error: unknown) => log.error(error));
  }
}
