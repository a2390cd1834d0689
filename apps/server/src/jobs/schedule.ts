import type { Runtime } from '../runtime';
import { checkProofs } from './checkProofs';
import { finishShifts } from './finishShifts';
import { purge } from './purge';
import { sweepPhotos } from './sweepPhotos';

interface Job {
  cron: string;
  run(runtime: Runtime): Promise<void>;
}

const EVERY_MINUTE = '* * * * *';

export const schedule: Record<string, Job> = {
  checkProofs: { cron: EVERY_MINUTE, run: checkProofs },
  sweepPhotos: { cron: '41 * * * *', run: sweepPhotos },
  finishShifts: { cron: EVERY_MINUTE, run: finishShifts },
  purge: { cron: '17 3 * * *', run: purge },
};
