import { once } from 'node:events';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { useDeployment } from './support/deployment';
import { createTeam, Person } from './support/people';
import { waitUntil } from './support/waitUntil';

const deployment = useDeployment();
let firstServer, secondServer, manager;
beforeAll(async () => {
  [firstServer, secondServer] = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
  ({ manager } = await createTeam(firstServer));
});

const countRows = async (table) => (await deployment.pool.query(`SELECT FROM ${table}`)).rowCount;
const getHealthStatus = async ({ url }) => (await supertest(url).get('/health')).status;

/** Has `editor` write until a socket connected to `serverUrl` receives a `changed` event. */
async function expectLiveUpdate(serverUrl, editor) {
  const { token, workspaceId } = editor;
  const socket = io(serverUrl, { transports: ['websocket'], auth: { token, workspaceId } });
  onTestFinished(() => void socket.close());
  await once(socket, 'connect');

  let eventCount = 0;
  socket.on('changed', () => eventCount++);
  // A process subscribes to the others in the background, so it may miss the first write.
  await waitUntil(async () => {
    await editor.create('task', { title: 'Live update' });
    return eventCount;
  }).toBeGreaterThan(0);
}

async function interruptDatabase() {
  deployment.databaseProxy.startOutage();
  await waitUntil(() => getHealthStatus(secondServer)).toBe(503);
  deployment.databaseProxy.endOutage();
  for (const server of [firstServer, secondServer])
    await waitUntil(() => getHealthStatus(server)).toBe(200);
}

it('serves an edit made on one process from the other, with the same token', async () => {
  const { token, workspaceId } = manager;
  const taskId = await manager.create('task', { title: 'Mop' });
  const task = await new Person(secondServer, { token, workspaceId }).get('task', taskId);
  expect(task.title).toBe('Mop');
});

it('notifies a device that is connected to the other process', () =>
  expectLiveUpdate(secondServer.url, manager));

it('runs each queued job once', async () => {
  // Each run of the purge job issues one DELETE on sign_in_code.
  await deployment.pool.query(`
    CREATE TABLE job_run ();
    CREATE FUNCTION record_job_run() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN INSERT INTO job_run DEFAULT VALUES; RETURN NULL; END';
    CREATE TRIGGER record_job_run AFTER DELETE ON sign_in_code EXECUTE FUNCTION record_job_run();
    SELECT graphile_worker.add_job('purge') FROM generate_series(1, 20)`);
  await waitUntil(() => countRows(`graphile_worker.jobs WHERE task_identifier = 'purge'`)).toBe(0);
  // The daily scheduled run may coincide with this test.
  expect(await countRows('job_run')).toBeOneOf([20, 21]);
});

it('resumes live updates between processes after a database outage', async () => {
  await interruptDatabase();
  await expectLiveUpdate(secondServer.url, manager);
});

it('resumes jobs after a database outage that interrupts one', async () => {
  const client = await deployment.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN; LOCK sign_in_code');
  await deployment.pool.query(`SELECT graphile_worker.add_job('purge', job_key => 'test')`);
  await waitUntil(() => countRows(`graphile_worker.jobs WHERE key = 'test' AND attempts = 1`)).toBe(
    1,
  );
  await interruptDatabase();
  await client.query('ROLLBACK');

  await deployment.pool.query(`SELECT graphile_worker.add_job('purge', job_key => 'test')`);
  await waitUntil(() => countRows(`graphile_worker.jobs WHERE key = 'test'`)).toBe(0);
});

it('leaks no pooled connection in a database outage, which would block the shutdown', async () => {
  await interruptDatabase();
  expect(await secondServer.stop('SIGTERM'), secondServer.output).toBe(0);
});
