import supertest from 'supertest';
import { expect, it } from 'vitest';
import { useServer } from './support/server';

const messages = [];
const server = useServer({
  ports: { sms: { send: async (message) => void messages.push(message) } },
});

const postJson = (path, body) => supertest(server.url).post(path).send(body);

async function signInByPhone(phone) {
  await postJson('/auth/request-code', { phone }).expect(204);
  const [code] = messages.at(-1).text.match(/\d{6}/);
  return (await postJson('/auth/verify-code', { phone, code }).expect(200)).body.user;
}

it('reports the SMS capability', async () => {
  expect((await supertest(server.url).get('/capabilities')).body.sms).toBe(true);
});

it('signs in with a code sent by SMS', async () => {
  const user = await signInByPhone('+34 600 123 456');
  expect(messages.at(-1).to).toBe('+34600123456');
  expect(user).toMatchObject({ phone: '+34600123456', email: null });
});

it('resolves differently formatted numbers to one account', async () => {
  const user = await signInByPhone('+1 (202) 555-0143');
  expect((await signInByPhone('001.202.555.0143')).id).toBe(user.id);
});

it('rejects a number without a country code', async () => {
  const { body } = await postJson('/auth/request-code', { phone: '600 123 456' }).expect(400);
  expect(body.error.details.field).toBe('phone');
});
