import pg from 'pg';

/** The database refused the data itself (a bad value or a constraint), so a retry cannot help. */
export const isBadData = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && /^2[23]/.test(error.code ?? '');

/** The database is down, restarting or out of connections. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  // pg gives its own connection errors no code.
  return /^(08|53|57P|ECONN|ETIMEDOUT|EPIPE)/.test(code) || /connect/i.test(error.message);
}
