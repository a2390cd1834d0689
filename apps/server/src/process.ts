import winston, { type Logger } from 'winston';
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

/** Runs a server as a process: it says why it cannot start, and drains when told to stop. */
export async function runProcess(start: (log: Logger) => Promise<RunningServer>): Promise<void> {
  const log = createLogger();
  try {
    const server = await start(log);
    log.info(`Crewlark is listening on port ${server.port}`);
    const stop = (): void => {
      setTimeout(() => process.exit(1), DRAIN_MS);
      void server.close().then(() => process.exit(0));
    };
    process.once('SIGTERM', stop).once('SIGINT', stop);
  } catch (error) {
    log.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
