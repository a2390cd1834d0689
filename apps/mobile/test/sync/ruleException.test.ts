import { randomUUID } from 'node:crypto';
import { createRow } from '@crewlark/core';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { rules } from '../../../../packages/core/src/rules/registry';
import { createTeam } from '../../../server/test/support/people';
import { useServer } from '../../../server/test/support/server';
import { phoneOf } from './support/phone';

const server = useServer();
const exception = new TypeError('Injected defect');

let manager, phone, logError;
beforeEach(async () => {
  ({ manager } = await createTeam(server));
  phone = await phoneOf(manager);
  phone.network.offline = true;
  phone.commit(createRow('template', randomUUID(), { title: 'Defective' }));
  phone.commit(createRow('task', randomUUID(), { title: 'Queued behind it' }));
  logError = vi.spyOn(server.runtime.log, 'error').mockImplementation(() => undefined);
  vi.spyOn(rules.template, 'create').mockImplementation(() => {
    throw exception;
  });
});
afterEach(() => vi.restoreAllMocks());

it('opens the app although a rule throws on a queued change', async () => {
  await phone.restart();
  expect(phone.state.rows.all('task')).toMatchObject([{ title: 'Queued behind it' }]);
});

it('refuses only the change whose rule throws', async () => {
  phone.network.offline = false;
  await phone.sync();
  expect(phone.state).toMatchObject({
    outbox: [],
    refused: [{ title: 'Defective', refusal: { details: { reason: 'internal_error' } } }],
  });
  expect(await manager.all('task')).toMatchObject([{ title: 'Queued behind it' }]);
});

it('logs the exception on the server', async () => {
  phone.network.offline = false;
  await phone.sync();
  expect(logError).toHaveBeenCalledExactlyOnceWith(exception);
});
