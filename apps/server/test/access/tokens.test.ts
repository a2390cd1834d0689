import { DAY } from '@crewlark/core';
import jwt from 'jsonwebtoken';
import { beforeEach, expect, it } from 'vitest';
import { lastCode, Person, signIn } from '../support/people';
import { useServer } from '../support/server';

const server = useServer();
let user;
beforeEach(async () => void (user = await signIn(server)));

const requestAccount = (token) => new Person(server, { token }).call('get', '/me');

it('refuses an unsigned token', () =>
  requestAccount(jwt.sign(jwt.decode(user.token), null, { algorithm: 'none' })).expect(401));

it('refuses a token signed with another key', () =>
  requestAccount(jwt.sign(jwt.decode(user.token), 'another key')).expect(401));

it('refuses a refresh token in place of an access token', () =>
  requestAccount(user.refreshToken).expect(401));

it('refuses the token of a deleted account', async () => {
  await user.call('delete', '/me').expect(204);
  await requestAccount(user.token).expect(401);
});

it('refuses a refresh token after 90 idle days', async () => {
  server.travelBy(91 * DAY);
  await user.call('post', '/auth/refresh').send({ refreshToken: user.refreshToken }).expect(401);
});

it('stores no code or token in readable form', async () => {
  const { rows } = await server.runtime.pool.query(
    `SELECT t::text FROM sign_in t UNION SELECT t::text FROM refresh_token t
     UNION SELECT t::text FROM sign_in_code t`,
  );
  const values = rows.flatMap(({ t }) => t.split(/[(,)]/));
  for (const secret of [lastCode(server, user.email), user.token, user.refreshToken])
    expect(values).not.toContain(secret);
});
