import pg from 'pg';

/** SQLSTATE classes 22 (bad value), 23 (constraint) and 54 (size limit): a retry cannot help. */
export const isBadData = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && /^(22|23|54)/.test(error.code ?? '');

/** The database is down, restarting or out of connections. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  // pg gives its own connection errors no code.
  return (
    /^(08|53|57P|25P03|ECONN|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|EPIPE)/.test(code) ||
    /connect/i.test(error.message)
  );
}
