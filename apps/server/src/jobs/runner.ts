import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Runtime } from '../runtime';
import { schedule } from './schedule';

/** Runs the scheduled jobs. However many server processes there are, each run happens once. */
export function startJobs(runtime: Runtime): Promise<Runner> {
  const jobs = Object.entries(schedule);
  return run({
    pgPool: runtime.pool,
    concurrency: 3,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      runtime.log.log(String(level) === 'error' ? 'error' : 'debug', `Jobs: ${message}`);
    }),
    taskList: Object.fromEntries(jobs.map(([name, job]) => [name, () => job.run(runtime)])),
    // Every job works from the database's present state, so the next run makes up for a failure.
    parsedCronItems: parseCronItems(
      jobs.map(([task, { cron }]) => ({
        task,
        match: cron,
        options: { maxAttempts: 1, jobKey: task },
      })),
    ),
  });
}
