import { randomUUID } from 'node:crypto';
import { createRow, deleteRow, editRow, toChange } from '@crewlark/core';
import supertest from 'supertest';
import { expect } from 'vitest';

/** Returns the newest sign-in code mailed to `email`, even if a notice was mailed after it. */
export const lastCode = (server, email) =>
  server.mail
    .filter(({ to }) => to === email)
    .flatMap(({ subject }) => subject.match(/\b\d{6}\b/) ?? [])
    .at(-1);

/** Someone who is signed in, and calls the API as the app does. */
export class Person {
  constructor(server, session) {
    Object.assign(this, { server, ...session });
  }

  call(method, path) {
    const request = supertest(this.server.url)[method](path).auth(this.token, { type: 'bearer' });
    return this.workspaceId ? request.set('X-Workspace-Id', this.workspaceId) : request;
  }

  /** Needed after the clock has travelled past the token's 15 minutes. */
  async refresh() {
    const { refreshToken } = this;
    Object.assign(
      this,
      (await this.call('post', '/auth/refresh').send({ refreshToken }).expect(200)).body,
    );
  }

  async enter(path, body) {
    const { workspace, member } = (await this.call('post', path).send(body).expect(200)).body;
    return Object.assign(this, { workspaceId: workspace.id, id: member.id });
  }

  async push(edits, since) {
    return (await this.call('post', '/sync').send({ edits, since }).expect(200)).body;
  }

  /** Sends steps as one change, and gives its result. */
  async attempt(steps, at = this.server.now()) {
    const { results } = await this.push(toChange(randomUUID(), at, [steps].flat()).edits);
    return results[0];
  }

  async do(steps, at) {
    expect((await this.attempt(steps, at)).error).toBeUndefined();
  }

  async create(entity, fields, at) {
    const id = randomUUID();
    await this.do(createRow(entity, id, fields), at);
    return id;
  }

  edit(entity, id, fields, at) {
    return this.do(editRow(entity, id, fields), at);
  }

  remove(entity, id, fields) {
    return this.do(deleteRow(entity, id, fields));
  }

  /** Follows every page, and gives them as one. */
  async pull(since) {
    const pages = [(await this.call('get', '/sync').query({ since }).expect(200)).body];
    while (pages.at(-1).next) {
      pages.push(
        (
          await this.call('get', '/sync')
            .query({ page: pages.at(-1).next })
            .expect(200)
        ).body,
      );
    }
    const merged = { ...pages[0], changes: {}, removed: {}, pages };
    for (const part of ['changes', 'removed']) {
      for (const [entity, list] of pages.flatMap((page) => Object.entries(page[part]))) {
        merged[part][entity] = [...(merged[part][entity] ?? []), ...list];
      }
    }
    return merged;
  }

  async all(entity) {
    return (await this.pull()).changes[entity] ?? [];
  }

  async get(entity, id) {
    return (await this.all(entity)).find((row) => row.id === id);
  }
}

export async function signIn(server, email = `${randomUUID()}@example.test`) {
  const api = supertest(server.url);
  await api.post('/auth/request-code').send({ email }).expect(204);
  const { body } = await api
    .post('/auth/verify-code')
    .send({ email, code: lastCode(server, email) })
    .expect(200);
  return new Person(server, { ...body, email });
}

export async function hire(owner, role, displayName) {
  const { code } = (await owner.call('post', '/invites').send({ role }).expect(200)).body;
  return (await signIn(owner.server)).enter('/workspaces/join', { code, displayName });
}

/** Creates a workspace in Berlin, and returns its only member. */
export async function createOwner(server) {
  const user = await signIn(server);
  return user.enter('/workspaces', {
    name: 'Corner Café',
    timezone: 'Europe/Berlin',
    displayName: 'Olga Owner',
  });
}

/** A new workspace in Berlin with an owner, a manager and two employees. */
export async function createTeam(server) {
  const owner = await createOwner(server);
  return {
    owner,
    manager: await hire(owner, 'manager', 'Max Manager'),
    ana: await hire(owner, 'employee', 'Ana'),
    ben: await hire(owner, 'employee', 'Ben'),
  };
}
