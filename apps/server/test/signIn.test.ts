import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@crewlark/core';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { lastCode, signIn } from './support/people';
import { useServer } from './support/server';

const server = useServer({ settings: { RATE_LIMIT_SCALE: '1', TRUST_PROXY: '1' } });

const post = (path, body, ip = '198.51.100.1') =>
  supertest(server.url).post(path).set('X-Forwarded-For', ip).send(body);

async function newCode(email = `${randomUUID()}@example.test`, ip = undefined) {
  await post('/auth/request-code', { email }, ip).expect(204);
  return { email, code: lastCode(server, email) };
}

const wrong = ({ email, code }) => ({ email, code: code === '000000' ? '000001' : '000000' });

async function refusal(body, ip) {
  return (await post('/auth/verify-code', body, ip).expect(401)).body.error.code;
}

describe('sign-in codes', () => {
  it('ignore case and spaces, and lead to one account', async () => {
    await post('/auth/request-code', { email: ' Cook@Example.com ' }).expect(204);
    const code = lastCode(server, 'cook@example.com').replace(/^.../, ' $&-');
    const first = await post('/auth/verify-code', { email: 'cook@example.com', code }).expect(200);
    expect(first.body).toMatchObject({ user: { email: 'cook@example.com' }, memberships: [] });
    expect((await signIn(server, 'cook@example.com')).user.id).toBe(first.body.user.id);
  });

  it('tell wrong, used and expired apart', async () => {
    const sent = await newCode();
    expect(await refusal(wrong(sent))).toBe('code_wrong');
    await post('/auth/verify-code', sent).expect(200);
    expect(await refusal(sent)).toBe('code_used');

    const late = await newCode();
    server.travelBy(10 * MINUTE);
    expect(await refusal(late)).toBe('code_expired');
  });

  it('stay valid after a resend, until one is used', async () => {
    const first = await newCode();
    const second = await newCode(first.email);
    await post('/auth/verify-code', first).expect(200);
    expect(await refusal(second)).toBe('code_used');
  });

  it('allow five wrong tries, even in parallel', async () => {
    const sent = await newCode();
    const answers = await Promise.all(Array.from({ length: 8 }, () => refusal(wrong(sent))));
    expect(answers.filter((code) => code === 'code_wrong')).toHaveLength(5);
    expect(await refusal(sent)).toBe('code_locked');
  });

  it('cannot be spoiled or used up by one stranger', async () => {
    const sent = await newCode();
    for (let turn = 0; turn < 5; turn++) await newCode(sent.email, '198.51.100.66');
    for (let turn = 0; turn < 12; turn++) await refusal(wrong(sent), '198.51.100.66');
    const limited = await post('/auth/request-code', sent, '198.51.100.66').expect(429);
    expect(Number(limited.headers['retry-after'])).toBeGreaterThan(0);

    await newCode(sent.email);
    await post('/auth/verify-code', sent).expect(200);
  });

  it.each([
    ['one IPv6 prefix', (index) => `2001:db8:0:${index}::${index}`],
    ['one IPv4 address in both notations', (index) => `${index % 2 ? '::ffff:' : ''}203.0.113.9`],
  ])('count %s as one client', async (_, getIp) => {
    const email = `${randomUUID()}@example.test`;
    for (let index = 1; index <= 5; index++) await newCode(email, getIp(index));
    await post('/auth/request-code', { email }, getIp(6)).expect(429);
    await post('/auth/request-code', { email }, '2001:db8:0:100::1').expect(204);
  });

  it('are limited to ten a day for one address and client', async () => {
    const email = `${randomUUID()}@example.test`;
    for (let hour = 0; hour < 10; hour++) {
      await newCode(email);
      await server.runtime.pool.query('UPDATE rate_limit SET expire = expire - $1', [HOUR]);
    }
    await post('/auth/request-code', { email }).expect(429);
  });

  it('do not count towards the daily limit once used', async () => {
    const email = `${randomUUID()}@example.test`;
    for (let hour = 0; hour < 10; hour++) {
      await post('/auth/verify-code', await newCode(email)).expect(200);
      await server.runtime.pool.query('UPDATE rate_limit SET expire = expire - $1', [HOUR]);
    }
    await post('/auth/request-code', { email }).expect(204);
  });

  it('are limited to 500 attempts an hour from one client, across all addresses', async () => {
    const ip = '203.0.113.50';
    const { secrets, pool } = server.runtime;
    await refusal({ email: 'first@example.test', code: '000000' }, ip);
    await pool.query('UPDATE rate_limit SET points = 499 WHERE key = $1', [
      `rlflx:${secrets.hash('triesByIp', ip)}`,
    ]);
    await refusal({ email: 'second@example.test', code: '000000' }, ip);
    await post('/auth/verify-code', { email: 'last@example.test', code: '000000' }, ip).expect(429);
  });

  it.each([{}, { email: 'nobody' }, { email: 7 }, { phone: '+34600123456' }])(
    'are not sent for %j',
    async (body) => {
      expect((await post('/auth/request-code', body).expect(400)).body.error.code).toBe('invalid');
    },
  );
});

describe('tokens', () => {
  const refresh = (refreshToken) => post('/auth/refresh', { refreshToken });

  it('last 15 minutes, and are renewed by the refresh token', async () => {
    const person = await signIn(server);
    server.travelBy(16 * MINUTE);
    await person.call('get', '/me').expect(401);
    await person.refresh();
    expect((await person.call('get', '/me').expect(200)).body.user).toEqual(person.user);
  });

  it('survive a lost reply, but end the sign-in when an outdated one comes back', async () => {
    const { refreshToken } = await signIn(server);
    await refresh(refreshToken).expect(200);
    const second = (await refresh(refreshToken).expect(200)).body;
    const third = (await refresh(second.refreshToken).expect(200)).body;
    expect((await refresh(refreshToken)).status).toBe(401);
    expect((await refresh(third.refreshToken)).status).toBe(401);
  });

  it('stop working on sign-out, here or everywhere', async () => {
    const here = await signIn(server);
    const [there, elsewhere] = [await signIn(server, here.email), await signIn(server, here.email)];
    await here.call('post', '/auth/sign-out').expect(204);
    expect((await here.call('get', '/me')).status).toBe(401);
    expect((await refresh(here.refreshToken)).status).toBe(401);

    await there.call('post', '/auth/sign-out').send({ everywhere: true }).expect(204);
    expect((await elsewhere.call('get', '/me')).status).toBe(401);
  });
});
