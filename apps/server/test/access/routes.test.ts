import { beforeAll, expect, it } from 'vitest';
import { createApp } from '../../src/app';
import { createOwner, Person } from '../support/people';
import { useServer } from '../support/server';
import { buildRequest, callerNames, routeCases, sendRequest } from './routeCases';
import { createWorkspaceFixture, modelPorts } from './workspaceFixture';

const DENIAL_CODES = ['unauthorized', 'no_access', 'forbidden', 'not_found', 'owns_workspace'];

const server = useServer({ ports: modelPorts });

async function createFixture() {
  const fixture = await createWorkspaceFixture(server);
  const workspaceId = fixture.ids.workspace;
  const outsider = Object.assign(await createOwner(server), { workspaceId });
  const anonymous = new Person(server, { token: '', workspaceId });
  return { ...fixture, callers: { ...fixture.members, outsider, anonymous } };
}

let sharedFixture;
beforeAll(async () => void (sharedFixture = await createFixture()));

/** Leaves out the web app's fallback route, whose path is a regular expression. */
const listRoutes = (router) =>
  router.stack.flatMap(({ route, handle }) => {
    if (handle.stack) return listRoutes(handle);
    if (!route || route.path instanceof RegExp) return [];
    return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
  });

it('has a case in routeCases.ts for every route', () => {
  const routes = listRoutes(createApp(server.runtime).router);
  expect(new Set(routeCases.map(({ route }) => route))).toEqual(new Set(routes));
});

it.each(routeCases)('$route serves only the allowed callers', async (routeCase) => {
  const fixture = routeCase.isDestructive ? await createFixture() : sharedFixture;
  // The owner calls last, since that call may delete the workspace.
  for (const name of callerNames.toReversed()) {
    const caller = fixture.callers[name];
    const response = await sendRequest(caller, await buildRequest(routeCase, caller, fixture));
    if (routeCase.allowed.includes(name)) expect.soft(response.status, name).toBeLessThan(300);
    else expect.soft(response.body.error?.code, name).toBeOneOf(DENIAL_CODES);

    for (const [row, recipients] of Object.entries(routeCase.recipientsByRow ?? {}))
      expect
        .soft(response.text.includes(fixture.ids[row]), `${name} receives ${row}`)
        .toBe(recipients.includes(name));
  }
});
