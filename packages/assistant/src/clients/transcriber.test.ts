import { expect, test } from 'vitest';
import { modelServer, sends } from '../test/modelServer';
import { createTranscriber } from './transcriber';

const recording = { audio: Uint8Array.of(1, 2, 3), mimeType: 'video/webm', language: 'es' };

test.each([
  ['video/webm', 'clip.webm'],
  ['audio/x-m4a', 'clip.m4a'],
])('uploads %s as %s, with the model and the language', async (mimeType, name) => {
  const { url, requests } = await modelServer(sends({ text: 'hola' }));
  await createTranscriber({ url, model: 'ears' }).transcribe({ ...recording, mimeType });

  const { file, ...fields } = Object.fromEntries(await requests[0].formData());
  expect(fields).toEqual({ model: 'ears', language: 'es', response_format: 'json' });
  expect(file.name).toBe(name);
  expect(new Uint8Array(await file.arrayBuffer())).toEqual(recording.audio);
});

test.each([
  [' Crea una tarea\n para mañana.\n', 'Crea una tarea para mañana.'],
  [' [BLANK_AUDIO]\n', ''],
  ['mop\0 the [door slams] floor', 'mop the floor'],
])('keeps only the speech of %j', async (text, transcript) => {
  const { url } = await modelServer(sends({ text }));
  expect(await createTranscriber({ url }).transcribe(recording)).toBe(transcript);
});

test.each([
  ['an error sent as 200', 'malformed', sends({ error: 'failed to read audio' })],
  ['audio it cannot decode', 'refused', (response) => response.writeHead(415).end()],
  ['megabytes', 'oversized', sends({ text: 'a'.repeat(2_000_000) })],
])('fails on %s', async (_, failure, respond) => {
  const { url } = await modelServer(respond);
  await expect(createTranscriber({ url }).transcribe(recording)).rejects.toMatchObject({ failure });
});
