import { finishShift } from '@crewlark/core';
import { findEndedShifts } from '../db/shifts';
import type { Runtime } from '../runtime';
import { runRule } from '../services/sync/writing';

export async function finishShifts(runtime: Runtime): Promise<void> {
  for (const { workspaceId, ids } of await findEndedShifts(runtime.pool, runtime.clock())) {
    await runRule(runtime, { workspaceId }, (tx) => ids.forEach((id) => finishShift(tx, id)));
  }
}
