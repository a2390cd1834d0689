import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR } from '@crewlark/core';
import sharp from 'sharp';
import supertest from 'supertest';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { sweepPhotos } from '../src/jobs/sweepPhotos';
import { preparePhoto } from '../src/photos/preparePhoto';
import { saveLoosePhotos } from '../src/services/proof/files';
import { createTeam } from './support/people';
import { newJpeg, plain, startedTask, storedFiles, upload } from './support/proof';
import { useServer } from './support/server';

const server = useServer();
let manager, ana, ben, taskId;
beforeEach(async () => {
  ({ manager, ana, ben } = await createTeam(server));
  taskId = await startedTask(manager, ana);
});
afterEach(() => vi.restoreAllMocks());

const statusOfTask = async () => (await manager.get('task', taskId)).status;

async function send(file) {
  const { body } = await upload(ana, taskId, [file ?? (await newJpeg())]).expect(200);
  return `/photos/${body.photos[0].id}`;
}

const fetchImage = async (url) =>
  sharp((await manager.call('get', url).expect(200).expect('Content-Type', 'image/jpeg')).body);

async function colourAt(image, left, top) {
  const pixel = await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((value) => Math.round(value / 255));
}

describe('a photo comes back', () => {
  it('upright, within 1600 px and without metadata', async () => {
    const redAtLeft = plain(4032, 3024, 'blue').composite([
      { input: await plain(1000, 3024, 'red').png().toBuffer(), left: 0, top: 0 },
    ]);
    const sideways = await redAtLeft
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
      .jpeg()
      .toBuffer();
    const url = await send(sideways);

    const full = await fetchImage(url);
    const { width, height, exif, icc, xmp, orientation } = await full.metadata();
    expect({ width, height, exif, icc, xmp, orientation }).toEqual({ width: 1200, height: 1600 });
    expect(await colourAt(full, 1100, 10)).toEqual([1, 0, 0]);
    expect(await (await fetchImage(`${url}?size=thumb`)).metadata()).toMatchObject({
      width: 480,
      height: 640,
    });
  });

  it.each([
    ['a transparent PNG, on white', plain(20, 10, '#0000', 4).png(), [1, 1, 1]],
    [
      'a CMYK JPEG, in its own colours',
      plain(20, 10, 'red').toColourspace('cmyk').jpeg(),
      [1, 0, 0],
    ],
    ['a WebP', plain(20, 10, 'blue').webp(), [0, 0, 1]],
  ])('as a JPEG from %s', async (_, picture, colour) => {
    const full = await fetchImage(await send(await picture.toBuffer()));
    expect(await full.metadata()).toMatchObject({ format: 'jpeg', space: 'srgb', width: 20 });
    expect(await colourAt(full, 5, 5)).toEqual(colour);
  });

  it('only to those who may see its task', async () => {
    const url = await send();
    await ana.call('get', url).expect(200);
    await ben.call('get', url).expect(404);
    await (await createTeam(server)).owner.call('get', url).expect(404);
    await supertest(server.url).get(url).expect(401);
  });
});

describe('an upload is refused, and leaves nothing', () => {
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(64, '\0'), 'latin1');
  const cutShort = async () => (await plain(900, 900).jpeg().toBuffer()).subarray(0, 2000);

  it.each([
    ['HEIC named .jpg', () => [heic], 415, 'HEIC'],
    [
      'SVG',
      () => [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
      415,
      'JPEG, PNG or WebP',
    ],
    ['an empty file', () => [Buffer.alloc(0)], 415, 'not a photo'],
    ['a good photo and a damaged one', () => [newJpeg(), cutShort()], 400, 'damaged'],
    ['over 10 MB', () => [Buffer.alloc(10 * 1024 * 1024 + 1)], 413, '10 MB'],
    [
      'over 50 megapixels',
      () => [plain(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer()],
      413,
      '50 megapixels',
    ],
    ['no photo', () => [], 400, '1 to 3 files'],
    ['four photos', () => Array.from({ length: 4 }, newJpeg), 400, '1 to 3 files'],
  ])('for %s', async (_, files, status, words) => {
    const { body } = await upload(ana, taskId, await Promise.all(files())).expect(status);
    expect(body.error.message).toContain(words);
    expect([await statusOfTask(), await storedFiles(ana)]).toEqual(['in_progress', []]);
  });

  it('for a form that cannot be read', async () => {
    const post = (type, body) => ana.call('post', `/tasks/${taskId}/photos`).type(type).send(body);
    await post('multipart/form-data', 'no boundary').expect(400);
    await post('multipart/form-data; boundary=x', '--x\r\nContent-Disposition: form').expect(400);
    await post('json', {}).expect(400);
    await upload(ana, taskId, [await newJpeg()], { submissionId: 'soon' }).expect(400);
    await upload(ana, taskId, [await newJpeg()], { 'a[b][c]': 'nested' }).expect(400);
    await supertest(server.url)
      .post(`/tasks/${taskId}/photos`)
      .type('multipart/form-data')
      .expect(401);
  });

  it('for someone else’s task, or an unfinished checklist', async () => {
    await upload(ben, taskId, [await newJpeg()]).expect(404);
    await manager.create('checklistItem', { taskId, text: 'Corners' });
    const { body } = await upload(ana, taskId, [await newJpeg()]).expect(409);
    expect(body.error).toMatchObject({
      code: 'blocked',
      details: { items: [{ text: 'Corners' }] },
    });
    expect(await storedFiles(ana)).toEqual([]);
  });
});

describe('files', () => {
  it('are stored once, however often a submission is sent', async () => {
    const [files, fields] = [[await newJpeg(), await newJpeg()], { submissionId: randomUUID() }];
    const again = () => upload(ana, taskId, files, fields).expect(200);
    const replies = [...(await Promise.all([again(), again(), again()])), await again()];
    for (const { body } of replies) expect(body).toEqual(replies[0].body);
    expect(await manager.all('verification')).toMatchObject([
      { verdict: null, checkState: 'unavailable' },
    ]);
    expect(await storedFiles(ana)).toHaveLength(4);
  });

  it('that cannot be written give an error after which the same upload works', async () => {
    vi.spyOn(server.runtime.log, 'error').mockReturnThis();
    const inTheWay = path.join(server.photoDir, ana.workspaceId);
    await writeFile(inTheWay, '');
    const [files, fields] = [[await newJpeg()], { submissionId: randomUUID() }];
    const { body } = await upload(ana, taskId, files, fields).expect(503);
    expect(body.error.message).toContain('cannot store photos');
    expect(await statusOfTask()).toBe('in_progress');

    await rm(inTheWay);
    await upload(ana, taskId, files, fields).expect(200);
    expect(await statusOfTask()).toBe('review');
  });

  it('that a crash left are swept up an hour later, and no others', async () => {
    await send();
    const left = {
      ...(await preparePhoto(await newJpeg())),
      workspaceId: ana.workspaceId,
      fileRef: randomUUID(),
    };
    await saveLoosePhotos(server.runtime, [left]);
    await sweepPhotos(server.runtime);
    expect(await storedFiles(ana)).toHaveLength(4);

    server.travelBy(2 * HOUR);
    await sweepPhotos(server.runtime);
    expect(await storedFiles(ana)).toEqual(
      Array(2).fill(expect.not.stringContaining(left.fileRef)),
    );
  });

  it('go with their task', async () => {
    const url = await send();
    await manager.remove('task', taskId);
    expect(await storedFiles(ana)).toEqual([]);
    await manager.call('get', url).expect(404);
  });
});

it('says that no check is set up, and leaves the decision to a manager', async () => {
  await send();
  const { body } = await ana.call('post', `/tasks/${taskId}/verify`).expect(503);
  expect(body.error.code).toBe('not_set_up');
  await manager.edit('task', taskId, { status: 'done' });
  expect(await manager.all('verification')).toMatchObject([
    { verdict: null, finalDecision: 'approved' },
  ]);
});
