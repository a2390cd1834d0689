import { createZoneSearch } from '@crewlark/core';
import { beforeAll, expect, it } from 'vitest';
import { signIn } from './support/people';
import { useServer } from './support/server';

const server = useServer();
let user;

beforeAll(async () => {
  server.travelTo('2027-07-01T10:00:00.000Z');
  user = await signIn(server);
});

const fetchZones = async (language) =>
  (await user.call('get', '/time-zones').query({ language }).expect(200)).body.timeZones;

it('describes a zone in the requested language, with its daylight-saving time', async () => {
  const zones = await fetchZones('es');
  expect(zones.find(({ name }) => name === 'Europe/Madrid')).toMatchObject({
    country: 'España',
    localTime: expect.stringMatching(/^12:/),
  });
});

it('rejects an unsupported language', async () => {
  expect((await user.call('get', '/time-zones?language=xx')).status).toBe(400);
});

it.each([
  ['en', ' new  YORK', 'America/New_York'],
  ['en', 'mex', 'America/Mexico_City'],
  ['en', 'barcelona spain', 'Europe/Madrid'],
  ['en', 'San Francisco', 'America/Los_Angeles'],
  ['en', 'india', 'Asia/Kolkata'],
  ['en', 'Asia/Calcutta', 'Asia/Kolkata'],
  ['en', 'utc', 'Etc/UTC'],
  ['es', 'Bogotá', 'America/Bogota'],
  ['es', 'nueva york', 'America/New_York'],
  ['es', 'alemania', 'Europe/Berlin'],
])('ranks first, in %s for "%s", the zone %s', async (language, query, expected) => {
  const searchZones = createZoneSearch(await fetchZones(language));
  expect(searchZones(query)[0].name).toBe(expected);
});
