import { expect, getButton, newEmail, test } from './support';
import { catchCode } from './support/site';

let page, email, code;

const enterCode = (digits) => page.getByLabel('Code', { exact: true }).fill(digits);

async function resendCode() {
  await page.clock.fastForward('00:31');
  await getButton(page, 'Send a new code').click();
}

test.use({ settings: { RATE_LIMIT_SCALE: '1' } });
// These settings need a separate server, so the tests share one worker.
test.describe.configure({ mode: 'default' });

test.beforeEach(async ({ device, server, allowConsoleError }) => {
  allowConsoleError(/401|429/);
  email = newEmail();
  page = await device();
  await page.clock.install();
  await page.getByLabel('E-mail').fill(email);
  code = await catchCode(server, email, () => getButton(page, 'Send code').click());
  await page.getByLabel('Code', { exact: true }).waitFor();
});

test('a wrong code is reported as wrong', async () => {
  await enterCode(code === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code is not right.')).toBeVisible();
});

test('a code that another device used is reported as used', async ({ server, request }) => {
  await request.post(`${server.url}/auth/verify-code`, { data: { email, code } });
  await enterCode(code);
  await expect(page.getByText('That code has already been used.')).toBeVisible();
});

test('an expired code is reported as expired, and a resent one works', async ({ server }) => {
  // The production server's clock cannot be advanced, so its response is stubbed.
  const response = { status: 401, json: { error: { code: 'code_expired' } } };
  await page.route('**/auth/verify-code', (route) => route.fulfill(response), { times: 1 });
  await enterCode(code);
  await expect(page.getByText('That code has expired.')).toBeVisible();

  const resentCode = await catchCode(server, email, resendCode);
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await enterCode(resentCode);
  await expect(page.getByRole('heading', { name: 'Welcome to Crewlark' })).toBeVisible();
});

test('the sixth code request in an hour shows the time to wait', async ({ server, request }) => {
  for (let requestCount = 1; requestCount < 5; requestCount++) {
    await request.post(`${server.url}/auth/request-code`, { data: { email } });
  }
  await resendCode();
  await expect(page.getByText(/Too many tries. Try again in \d+ min./)).toBeVisible();
});

test('an unreachable server is reported as unreachable', async () => {
  await page.context().setOffline(true);
  await enterCode(code);
  await expect(page.getByText('Can’t reach the server. Try again')).toBeVisible();
});
