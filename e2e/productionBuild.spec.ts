import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from './support';

/** Strings from the test logins, the demo data, the stand-ins and the dev entry points. */
const DEV_MARKERS = [
  '@aurora.test',
  'Cafe Aurora',
  'Stand-in check',
  'stand-in transcript',
  'Stand-in: count the till',
  '/dev/mail',
  'scheduleNotificationAsync',
  'postgres:postgres@',
];

/** Returns the markers that occur in any file below `directory`. */
async function findDevMarkers(directory) {
  const entries = await readdir(path.join(import.meta.dirname, '..', directory), {
    recursive: true,
    withFileTypes: true,
  });
  const contents = await Promise.all(
    entries
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => readFile(path.join(parentPath, name))),
  );
  return DEV_MARKERS.filter((marker) => contents.some((content) => content.includes(marker)));
}

test('every dev marker occurs in dev/', async () => {
  expect(await findDevMarkers('dev')).toEqual(DEV_MARKERS);
});

for (const directory of ['apps/server/dist', 'apps/mobile/dist']) {
  test(`${directory} contains no stand-in or test login`, async () => {
    expect(await findDevMarkers(directory)).toEqual([]);
  });
}

test('the content policy allows only scripts and connections of its own origin', async ({
  server,
  request,
}) => {
  const response = await request.get(server.url);
  expect(response.headers()['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self'",
      "script-src-attr 'none'",
      "connect-src 'self' blob:",
      "object-src 'none'",
      "base-uri 'self'",
      "form-action 'self'",
      "frame-ancestors 'none'",
    ]),
  );
});
