import { expect, goOffline, restart, test } from './support';

test('the app starts at any of its addresses with no network', async ({ device }) => {
  const page = await device(undefined, { serviceWorkers: 'allow' });
  await expect(page.getByRole('heading').first()).toBeVisible();
  await goOffline(page);
  const missing = [];
  page.on('requestfailed', (request) => missing.push(request.resourceType()));

  await restart(page, '/tasks?scope=all');

  await expect(page.getByRole('heading').first()).toBeVisible();
  expect(missing.filter((type) => type !== 'xhr' && type !== 'fetch')).toEqual([]);
});

test('the service worker leaves the API to the server', async ({ device, allowConsoleError }) => {
  allowConsoleError(/status of 40[14]/);
  const page = await device(undefined, { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  expect((await page.goto('/team')).fromServiceWorker()).toBe(true);
  for (const path of ['/health', '/me', '/sync?since=x', '/photos/1', '/reports/hours.csv?to=x']) {
    expect((await page.goto(path)).fromServiceWorker(), path).toBe(false);
  }
});

test('the browser can install the app', async ({ device }) => {
  const page = await device();
  const devtools = await page.context().newCDPSession(page);

  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data);
  expect(manifest).toMatchObject({ name: 'Crewlark', start_url: '/', display: 'standalone' });
  for (const { src, sizes } of manifest.icons) {
    const size = await page.evaluate(async (url) => {
      const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
      return `${width}x${height}`;
    }, src);
    expect(size, src).toBe(sizes);
  }
});

test('the bundle is sent compressed, to be kept for good', async ({ server, request }) => {
  const [bundle] = (await (await request.get(server.url)).text()).match(/\/_expo\/[^"]+\.js/);
  const response = await request.get(server.url + bundle, { headers: { 'Accept-Encoding': 'br' } });

  expect(response.headers()).toMatchObject({
    'content-encoding': 'br',
    'content-length': expect.any(String),
    'cache-control': expect.stringContaining('immutable'),
  });
});
