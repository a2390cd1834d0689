import { expect, test } from 'vitest';
import { useServer } from './support/server';

const server = useServer();

test('no table collects planner statistics on workspace_id', async () => {
  const { rows } = await server.runtime.pool.query(
    `SELECT relname FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
     WHERE attname = 'workspace_id' AND relkind = 'r' AND attstattarget IS DISTINCT FROM 0`,
  );
  expect(rows).toEqual([]);
});
