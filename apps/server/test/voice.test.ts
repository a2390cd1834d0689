import { buildResolveStep, limits } from '@crewlark/core';
import supertest from 'supertest';
import { beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createTeam, hire } from './support/people';
import { useServer } from './support/server';

const fallbackParser = { parse: vi.fn() };
const transcriber = { transcribe: vi.fn() };
const server = useServer({
  ports: { fallbackParser, transcriber },
  settings: { RATE_LIMIT_SCALE: '1' },
});

const webmHeader = Buffer.from('1a45dfa3874282847765626d', 'hex');
const createMp4Header = (brand) => Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0isommp42`);

let team;

beforeAll(async () => {
  team = await createTeam(server);
  team.kitchenId = await team.manager.create('group', { name: 'Kitchen' });
});

beforeEach(() => {
  fallbackParser.parse.mockReset().mockResolvedValue([]);
  transcriber.transcribe.mockReset().mockResolvedValue('Hola');
});

const postCommand = (person, transcript, fields) =>
  person.call('post', '/voice/parse').send({ transcript, language: 'en', ...fields });
const parseCommand = async (...args) => (await postCommand(...args).expect(200)).body;
const postAudio = (person, audio, language = 'es') =>
  person
    .call('post', '/voice/transcribe')
    .field('language', language)
    .attach('audio', audio, 'clip.m4a');

describe('POST /voice/parse', () => {
  test('resolves dates against spokenAt in the workspace’s time zone', async () => {
    const { actions } = await parseCommand(team.manager, 'Create task clean terrace for tomorrow', {
      spokenAt: '2027-03-10T23:30:00.000Z',
    });
    const fields = { title: 'Clean terrace', deadline: '2027-03-12T22:59:00.000Z' };
    expect(actions).toEqual([{ type: 'task.create', allowed: true, fields }]);
  });

  test('stores the command and changes nothing else', async () => {
    const { cursor } = await team.manager.pull();
    const { id } = await parseCommand(team.manager, 'Delete group kitchen');
    const expected = { id, transcript: 'Delete group kitchen', status: 'proposed' };
    const { changes } = await team.manager.pull(cursor);
    expect(changes).toEqual({ voiceCommand: [expect.objectContaining(expected)] });
  });

  test('sends a command to its speaker only', async () => {
    const { id } = await parseCommand(team.ana, 'Remind me to buy gloves');
    expect(await team.owner.get('voiceCommand', id)).toBeUndefined();
  });

  test('refuses to resolve a stored action twice', async () => {
    const { id } = await parseCommand(team.ana, 'Remind me to buy gloves');
    const step = buildResolveStep({ commandId: id, index: 0 }, 'confirmed');
    await team.ana.do(step);
    expect((await team.ana.attempt(step)).error.code).toBe('invalid_transition');
  });

  test('marks an action outside the role as not allowed', async () => {
    const { actions } = await parseCommand(team.ana, 'Delete group kitchen');
    const fields = { groupId: team.kitchenId };
    expect(actions).toEqual([{ type: 'group.delete', allowed: false, fields }]);
  });

  test('gives the parser only open rows that the speaker may see', async () => {
    const { manager, ana, ben } = team;
    const span = { startAt: '2099-01-05T08:00:00.000Z', endAt: '2099-01-05T14:00:00.000Z' };
    await manager.create('task', { title: 'Own', assigneeId: ana.id });
    await manager.create('task', { title: 'Closed', assigneeId: ana.id, status: 'cancelled' });
    await manager.create('task', { title: 'Hidden', assigneeId: ben.id });
    await manager.create('clientRequest', { clientName: 'Hidden' });
    await manager.create('shift', { memberId: ben.id, ...span });
    await parseCommand(ana, 'Lovely weather');
    const [, context] = fallbackParser.parse.mock.lastCall;
    expect(context).toMatchObject({ tasks: [{ title: 'Own' }], requests: [], shifts: [] });
  });

  test('does not call the fallback parser for a command that the grammar parses', async () => {
    await parseCommand(team.manager, 'Delete group kitchen');
    expect(fallbackParser.parse).not.toHaveBeenCalled();
  });

  test('returns 502 if the fallback parser fails', async () => {
    fallbackParser.parse.mockRejectedValue(new Error('timeout'));
    const { body } = await postCommand(team.manager, 'Lovely weather').expect(502);
    expect(body.error.code).toBe('command_failed');
  });

  test.each([
    ['a blank transcript', { transcript: ' ' }],
    ['a transcript over the limit', { transcript: 'a'.repeat(limits.transcript + 1) }],
    ['an unknown language', { language: 'fr' }],
    ['a malformed spokenAt', { spokenAt: 'yesterday' }],
  ])('returns 400 for %s', async (_name, fields) => {
    const { body } = await postCommand(team.manager, 'Hello', fields).expect(400);
    expect(body.error.code).toBe('invalid');
  });
});

describe('members’ names', () => {
  test('choice labels are returned but not stored', async () => {
    await hire(team.owner, 'employee', 'Rosa Klein');
    await hire(team.owner, 'employee', 'Rosa Vidal');
    const { id, actions } = await parseCommand(team.manager, 'Add Rosa to the kitchen group');
    const { memberId: choices } = actions[0].choices;
    expect(choices.map(({ label }) => label)).toEqual(['Rosa Klein', 'Rosa Vidal']);
    const stored = await team.manager.get('voiceCommand', id);
    expect(stored.actions[0].choices.memberId).toEqual(choices.map(({ id }) => ({ id })));
  });

  test('deleting an account deletes only the commands that mention it', async () => {
    const speaker = await hire(team.owner, 'manager', 'Sam');
    const leaver = await hire(team.owner, 'employee', 'Zoë Quint');
    await parseCommand(speaker, 'Add Zoe to the kitchen group');
    await parseCommand(speaker, 'What is Quint’s favourite colour');
    const { id } = await parseCommand(speaker, 'Create task clean terrace');
    await leaver.call('delete', '/me').expect(204);
    expect(await speaker.all('voiceCommand')).toMatchObject([{ id }]);
  });
});

describe('POST /voice/transcribe', () => {
  test.each([
    ['a browser', webmHeader],
    ['iOS', createMp4Header('M4A ')],
    ['Android', createMp4Header('mp42')],
  ])('transcribes the format of %s', async (_name, audio) => {
    await postAudio(team.ana, audio).expect(200, { transcript: 'Hola' });
    expect(transcriber.transcribe.mock.lastCall).toMatchObject([{ audio, language: 'es' }]);
  });

  test.each([
    ['a file that is not audio', Buffer.from('hello'), 'es', 415],
    ['an empty file', Buffer.alloc(0), 'es', 415],
    ['a file over the limit', Buffer.alloc(limits.recordingMegabytes * 2 ** 20 + 1), 'es', 413],
    ['an unknown language', webmHeader, 'fr', 400],
  ])('refuses %s', async (_name, audio, language, expectedStatus) => {
    await postAudio(team.ana, audio, language).expect(expectedStatus);
    expect(transcriber.transcribe).not.toHaveBeenCalled();
  });

  test('returns 502 if the speech server fails', async () => {
    transcriber.transcribe.mockRejectedValue(new Error('timeout'));
    const { body } = await postAudio(team.ana, webmHeader).expect(502);
    expect(body.error.code).toBe('speech_failed');
  });
});

describe('once a member’s model calls are used up', () => {
  beforeAll(async () => {
    const spendCall = () => server.runtime.rateLimits.spend('modelCallsByMember', team.ben.id);
    await Promise.all(Array.from({ length: 240 }, spendCall));
  });

  test.each([
    ['a transcription', () => postAudio(team.ben, webmHeader)],
    ['a command for the fallback parser', () => postCommand(team.ben, 'Lovely weather')],
  ])('%s returns 429 with Retry-After', async (_name, sendRequest) => {
    const { headers } = await sendRequest().expect(429);
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  });

  test('the grammar still parses commands', async () => {
    const { actions } = await parseCommand(team.ben, 'Remind me to buy gloves');
    expect(actions).toHaveLength(1);
  });
});

test.each(['/voice/parse', '/voice/transcribe'])('%s requires a sign-in', async (path) => {
  const { status } = await supertest(server.url).post(path);
  expect(status).toBe(401);
});

describe('without model servers', () => {
  const plainServer = useServer();

  test('a transcription returns 503', async () => {
    const { ana } = await createTeam(plainServer);
    const { body } = await postAudio(ana, webmHeader).expect(503);
    expect(body.error.code).toBe('not_set_up');
  });

  test('a transcript that the grammar does not parse has no actions', async () => {
    const { ana } = await createTeam(plainServer);
    expect((await parseCommand(ana, 'Lovely weather')).actions).toEqual([]);
  });
});
