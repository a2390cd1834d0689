import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { gzipSync } from 'node:zlib';
import { afterEach, beforeAll, expect, it, onTestFinished } from 'vitest';
import { useDeployment } from './support/deployment';
import { createTeam } from './support/people';
import { newJpeg, plain, startedTask, upload } from './support/proof';

const MEGABYTE = 1024 * 1024;
const MAX_RESIDENT_MEGABYTES = 512;

const deployment = useDeployment();
let server, team;
beforeAll(async () => {
  // Heap limits for a container with 512 MB. Their defaults vary with the machine and Node version.
  server = await deployment.startServer({
    NODE_OPTIONS: '--max-old-space-size=256 --max-semi-space-size=4',
  });
  team = await createTeam(server);
});

afterEach(async () => {
  if (process.platform !== 'linux') return;
  const status = await readFile(`/proc/${server.child.pid}/status`, 'utf8');
  const peakMegabytes = Number(status.match(/VmHWM:\s+(\d+) kB/)[1]) / 1024;
  expect(peakMegabytes).toBeLessThan(MAX_RESIDENT_MEGABYTES);
});

/** Resets the peak, which otherwise depends on when the previous test's garbage is collected. */
async function restartServer() {
  await server.stop('SIGKILL');
  await server.start();
}

const sendPush = (person, body) => person.call('post', '/sync').type('json').send(body);

/** Calls `sendRequest` `count` times at once for each member, and returns the distinct statuses. */
async function sendConcurrently(count, sendRequest) {
  const senders = Object.values(team).flatMap((person) => Array(count).fill(person));
  const responses = await Promise.all(senders.map(sendRequest));
  return [...new Set(responses.map(({ status }) => status))];
}

const uploadToNewTask = async (person, files) =>
  upload(person, await startedTask(team.owner, person), files);

/** Starts an upload of the maximum size, and never sends its body. */
function startStalledUpload({ token }) {
  const request = createRequest(`${server.url}/tasks/${randomUUID()}/photos`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      'Content-Length': 31 * MEGABYTE,
    },
  });
  onTestFinished(() => void request.destroy());
  request.on('error', () => undefined).flushHeaders();
  return request;
}

const createPaddedJpeg = async (byteCount) => Buffer.concat([await newJpeg()], byteCount);

it('refuses a push that inflates to 100 MB', async () => {
  const response = await fetch(`${server.url}/sync`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${team.ana.token}`,
      'Content-Type': 'application/json',
      'Content-Encoding': 'gzip',
    },
    body: gzipSync(Buffer.alloc(100 * MEGABYTE, ' '), { level: 1 }),
  });
  expect(response.status).toBe(413);
});

it('refuses concurrent photos of 64 megapixels without decoding them', async () => {
  const png = await plain(8000, 8000).png({ compressionLevel: 1 }).toBuffer();
  expect(await sendConcurrently(2, (person) => uploadToNewTask(person, [png]))).toEqual([413]);
});

it('accepts a progressive JPEG of 50 megapixels', async () => {
  const jpeg = await plain(8660, 5770).jpeg({ progressive: true }).toBuffer();
  expect((await uploadToNewTask(team.ana, [jpeg])).status).toBe(200);
});

it('accepts a large progressive JPEG without chroma subsampling', async () => {
  const image = plain(6000, 4200).jpeg({ progressive: true, chromaSubsampling: '4:4:4' });
  expect((await uploadToNewTask(team.ana, [await image.toBuffer()])).status).toBe(200);
});

it('refuses a PNG that is over 65,535 pixels wide', async () => {
  const png = await plain(65_536, 2).png().toBuffer();
  expect((await uploadToNewTask(team.ana, [png])).status).toBe(413);
});

it('answers concurrent pushes whose 2 MB expand to 650,000 objects', async () => {
  await restartServer();
  const edit = { changeId: randomUUID(), value: Array(650_000).fill({}) };
  const body = JSON.stringify({ edits: [edit] });
  expect(await sendConcurrently(3, (person) => sendPush(person, body))).toEqual([200]);
});

it('accepts concurrent uploads of the maximum size', async () => {
  await restartServer();
  const files = Array(3).fill(await createPaddedJpeg(10 * MEGABYTE - 1));
  expect(await sendConcurrently(3, (person) => uploadToNewTask(person, files))).toEqual([200]);
});

it('serves other members while one stalls several uploads', async () => {
  for (let index = 0; index < 3; index++) startStalledUpload(team.ana);
  const response = await uploadToNewTask(team.ben, [await createPaddedJpeg(MEGABYTE)]);
  expect(response.status).toBe(200);
});

it('frees the capacity of aborted uploads', async () => {
  const requests = [startStalledUpload(team.ana), startStalledUpload(team.ana)];
  const taskId = await startedTask(team.owner, team.ana);
  requests.toReversed().forEach((request) => request.destroy());
  await upload(team.ana, taskId, [await createPaddedJpeg(MEGABYTE)]).expect(200);
});
