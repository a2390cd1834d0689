import { HOUR, plusTime } from '@crewlark/core';
import { findLoose } from '../db/proof/photos';
import type { Runtime } from '../runtime';
import { removeLoosePhotos } from '../services/proof/files';

/** Removes the files that a crash left. Younger ones may belong to an upload under way. */
export async function sweepPhotos(runtime: Runtime): Promise<void> {
  await removeLoosePhotos(runtime, await findLoose(runtime.pool, plusTime(runtime.clock(), -HOUR)));
}
