import type { Runtime } from '../runtime';
import { checkProofs } from './checkProofs';
import { createReminders } from './createReminders';
import { finishShifts } from './finishShifts';
import { mailNotices } from './mailNotices';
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
  createReminders: { cron: EVERY_MINUTE, run: createReminders },
  mailNotices: { cron: EVERY_MINUTE, run: mailNotices },
  purge: { cron: '17 3 * * *', run: purge },
};
