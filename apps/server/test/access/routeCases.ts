import { randomUUID } from 'node:crypto';
import { createOwner, lastCode } from '../support/people';
import { newJpeg, startedTask } from '../support/proof';
import { resolveIds, tomorrow } from './workspaceFixture';
import { audiences } from './writeCases';

const { owner, managers, managersAndEmployee, managersAndGroup, everyone } = audiences;

/** `outsider` owns another workspace, and names this one in X-Workspace-Id. */
const signedIn = [...everyone, 'deactivated', 'outsider'];
export const callerNames = [...signedIn, 'anonymous'];

const webmHeader = Buffer.from('1a45dfa3874282847765626d', 'hex');
const day = tomorrow.slice(0, 10);
const reportRange = { from: day, to: day };
const csvQuery = { ...reportRange, language: 'en', decimal: 'comma' };

async function requestCode(caller) {
  const email = `${randomUUID()}@example.test`;
  await caller.call('post', '/auth/request-code').send({ email }).expect(204);
  return { body: { email, code: lastCode(caller.server, email) } };
}

async function createForeignInvite({ server }) {
  const inviter = await createOwner(server);
  const { body } = await inviter.call('post', '/invites').send({ role: 'employee' });
  return { body: { code: body.code, displayName: 'Eve', language: 'en' } };
}

const prepareUpload = async (_caller, { members, ids }) => ({
  params: { id: await startedTask(members.manager, members.employee, { groupId: ids.group }) },
  body: { submissionId: randomUUID(), source: 'camera', takenAt: tomorrow, submittedAt: tomorrow },
  file: { field: 'photos', content: await newJpeg() },
});

/**
 * A valid request for every route, with the callers whom it must serve. `prepare` returns the parts
 * that can be used only once. `recipientsByRow` lists the callers whose response must
 * contain the id of a fixture row; no other response may. A route that `isDestructive` gets a fixture of its own.
 */
export const routeCases = [
  { route: 'GET /health', allowed: callerNames },
  { route: 'GET /capabilities', allowed: callerNames },
  {
    route: 'POST /auth/request-code',
    body: { email: 'eve@example.test', language: 'en' },
    allowed: callerNames,
  },
  { route: 'POST /auth/verify-code', prepare: requestCode, allowed: callerNames },
  {
    route: 'POST /auth/refresh',
    prepare: ({ refreshToken = '' }) => ({ body: { refreshToken } }),
    allowed: signedIn,
  },
  {
    route: 'POST /auth/sign-out',
    body: { everywhere: false },
    allowed: signedIn,
    isDestructive: true,
  },
  { route: 'GET /me', allowed: signedIn, recipientsByRow: { workspace: everyone } },
  {
    route: 'DELETE /me',
    allowed: ['manager', 'employee', 'groupmate', 'colleague', 'deactivated'],
    isDestructive: true,
  },
  { route: 'GET /time-zones', query: { language: 'en' }, allowed: signedIn },
  {
    route: 'POST /workspaces',
    body: { name: 'Salon', timezone: 'Europe/Madrid', displayName: 'Eve', weekStartsOn: 0 },
    allowed: signedIn,
  },
  { route: 'POST /workspaces/join', prepare: createForeignInvite, allowed: signedIn },
  {
    route: 'DELETE /workspaces/:id',
    params: { id: '$workspace' },
    allowed: owner,
    isDestructive: true,
  },
  { route: 'POST /invites', body: { role: 'manager' }, allowed: owner },

  { route: 'GET /sync', query: { since: '2020-01-01T00:00:00.000000Z' }, allowed: everyone },
  {
    route: 'GET /sync',
    query: { page: `2020-01-01T00:00:00Z_${tomorrow}_tombstone_2020-01-01T00:00:00Z_$task` },
    allowed: everyone,
    recipientsByRow: { invite: owner, template: managers, award: managersAndEmployee },
  },
  {
    route: 'POST /sync',
    body: { edits: [], since: '2020-01-01T00:00:00.000000Z' },
    allowed: everyone,
    recipientsByRow: { request: managersAndGroup },
  },

  {
    route: 'GET /records/search',
    query: { q: 'Marta', entity: 'clientRequest', page: 0 },
    allowed: everyone,
    recipientsByRow: { oldRequest: managers },
  },
  {
    route: 'GET /records/clients',
    query: { q: 'Marta' },
    allowed: everyone,
    recipientsByRow: { oldRequest: managers },
  },
  {
    route: 'GET /records/client',
    query: { name: 'Marta' },
    allowed: everyone,
    recipientsByRow: { oldRequest: managers },
  },
  {
    route: 'GET /records/:entity/:id',
    params: { entity: 'task', id: '$task' },
    allowed: everyone,
    recipientsByRow: { task: managersAndGroup },
  },
  {
    route: 'GET /rota/:day',
    params: { day },
    allowed: everyone,
    recipientsByRow: { dayOff: managersAndEmployee },
  },
  {
    route: 'GET /points',
    query: { memberId: '$employee', month: day.slice(0, 7) },
    allowed: managersAndEmployee,
  },

  { route: 'POST /tasks/:id/photos', prepare: prepareUpload, allowed: managersAndEmployee },
  {
    route: 'POST /tasks/:id/verify',
    params: { id: '$submittedTask' },
    allowed: managersAndEmployee,
  },
  {
    route: 'GET /photos/:id',
    params: { id: '$photo' },
    query: { size: 'thumb' },
    allowed: managersAndGroup,
  },

  { route: 'GET /reports/summary', query: reportRange, allowed: managers },
  {
    route: 'GET /reports/events',
    query: { ...reportRange, kind: 'done', memberId: '$employee', page: 0 },
    allowed: managers,
  },
  { route: 'GET /reports/tasks.csv', query: csvQuery, allowed: managers },
  { route: 'GET /reports/hours.csv', query: csvQuery, allowed: managers },
  { route: 'GET /reports/points.csv', query: csvQuery, allowed: managers },

  {
    route: 'POST /voice/transcribe',
    body: { language: 'en' },
    file: { field: 'audio', content: webmHeader },
    allowed: everyone,
  },
  {
    route: 'POST /voice/parse',
    body: { transcript: 'Start task descale the boiler', language: 'en', spokenAt: tomorrow },
    allowed: everyone,
    recipientsByRow: { personalTask: managersAndEmployee },
  },
];

/** Returns the valid request of `routeCase` for `caller`. */
export async function buildRequest(routeCase, caller, fixture) {
  const { route, params, query, body, file, prepare } = routeCase;
  return {
    route,
    file,
    ...resolveIds({ params, query, body }, fixture.ids),
    ...(await prepare?.(caller, fixture)),
  };
}

/** With a `file`, `body` is sent as the text fields of a multipart form. */
export function sendRequest(caller, { route, params, query, body, file }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const request = caller.call(method.toLowerCase(), `${path}?${new URLSearchParams(query)}`);
  if (!file) return request.send(body);
  for (const [name, value] of Object.entries(body)) request.field(name, String(value));
  return request.attach(file.field, file.content, 'upload');
}
