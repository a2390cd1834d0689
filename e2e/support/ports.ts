import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

const FIRST_EPHEMERAL_PORT = 32_768;

/**
 * Finds a port for a child process. It is below the ephemeral range, so the kernel cannot assign it
 * to another socket while the process starts or restarts.
 */
export const findFreePort = (): Promise<number> =>
  getPort({ port: portNumbers(randomInt(11_000, 32_000), FIRST_EPHEMERAL_PORT - 1) });
