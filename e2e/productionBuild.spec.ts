import { expect, test } from './support';
import { DEV_MARKERS, findDevMarkers } from './support/devMarkers';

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
