import winston, { type Logger } from 'winston';
import { isOutage } from './db/faults';
import type { RunningServer } from './server';
import { SetupError } from './settings';

const DRAIN_MS = 25_000;

function createLogger(): Logger {
  const { combine, errors, printf, timestamp } = winston.format;
  const line = printf(({ timestamp: at, level, message, stack }) =>
    [`${at} ${level}: ${message}`, stack].filter(Boolean).join('\n'),
  );
  return winston.createLogger({
    format: combine(errors({ stack: true }), timestamp(), line),
    transports: new winston.transports.Console({ stderrLevels: ['error'] }),
  });
}

/** Runs `command`. If it throws, logs the error and exits with status 1. */
export async function runCommand(command: (log: Logger) => Promise<void>): Promise<void> {
  const log = createLogger();
  try {
    await command(log);
  } catch (error) {
    log.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

/**
 * graphile-worker does not await the query that records a job's result, so a database outage
 * during a job causes an unhandled rejection. Any other one still ends the process.
 */
function handleRejection(error: unknown, log: Logger): void {
  if (!isOutage(error)) throw error;
  log.error(error);
}

/** Runs the server that `start` returns, and drains it on SIGTERM or SIGINT. */
export const runProcess = (start: (log: Logger) => Promise<RunningServer>): Promise<void> =>
  runCommand(async (log) => {
    process.on('unhandledRejection', (error) => handleRejection(error, log));
    const server = await start(log);
    const stopServer = (): void => {
      setTimeout(() => process.exit(1), DRAIN_MS);
      void server.close().then(() => process.exit(0));
    };
    process.once('SIGTERM', stopServer).once('SIGINT', stopServer);
    log.info(`Crewlark is listening on port ${server.port}`);
  });
