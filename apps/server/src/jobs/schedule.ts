import type { Runtime } from '../runtime';
import { finishShifts } from './finishShifts';
import { purge } from './purge';

interface Job {
  cron: string;
  run(runtime: Runtime): Promise<void>;
}

const EVERY_MINUTE = '* * * * *';

export const schedule: Record<string, Job> = {
  finishShifts: { cron: EVERY_MINUTE, run: finishShifts },
  purge: { cron: '17 3 * * *', run: purge },
};
