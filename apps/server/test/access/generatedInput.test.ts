import { randomUUID } from 'node:crypto';
import { createRow, editRow, entities, toChange } from '@crewlark/core';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { createOwner } from '../support/people';
import { plain } from '../support/proof';
import { createRandom } from '../support/random';
import { useServer } from '../support/server';
import { corruptFile, createNestedJson, hostileValues } from './hostileValues';
import { buildRequest, routeCases, sendRequest } from './routeCases';
import { createWorkspaceFixture, modelPorts } from './workspaceFixture';
import { buildStep, writeCases } from './writeCases';

const SEED = Number(process.env.INPUT_SEED ?? 1);
/** The percentage of `hostileValues` that each parameter and field receives. */
const SAMPLE_PERCENTAGE = Number(process.env.INPUT_PERCENTAGE ?? 20);

const server = useServer({ ports: modelPorts });
let fixture;
beforeAll(async () => void (fixture = await createWorkspaceFixture(server)));
// A constraint violation or an exception in a rule looks like an ordinary refusal.
afterEach(() => expect(server.loggedErrors.splice(0)).toEqual([]));

const sampleValues = (random) => hostileValues.filter(() => random.hasChance(SAMPLE_PERCENTAGE));
const buildEdits = (...steps) => toChange(randomUUID(), server.now(), steps).edits;

function expectSuccessOrClientError(response, input) {
  const label = JSON.stringify(input).slice(0, 200);
  expect.soft(response.status, label).toBeLessThan(500);
  if (!response.ok) expect.soft(response.body.error?.message, label).toBeTruthy();
}

describe.each(routeCases)('$route', (routeCase) => {
  async function prepareRequest() {
    const caller = routeCase.isDestructive ? await createOwner(server) : fixture.members.owner;
    return { caller, request: await buildRequest(routeCase, caller, fixture) };
  }

  it('answers hostile parameters with success or a clear 4xx', async () => {
    const random = createRandom(`${SEED} ${routeCase.route}`);
    let { caller, request } = await prepareRequest();
    const parameters = ['params', 'query', 'body'].flatMap((part) =>
      Object.keys(request[part] ?? {}).map((name) => [part, name]),
    );
    for (const [part, name] of parameters.length > 0 ? parameters : [['query', 'unknown']]) {
      for (const value of sampleValues(random)) {
        const response = await sendRequest(caller, {
          ...request,
          [part]: { ...request[part], [name]: value },
        });
        expectSuccessOrClientError(response, { [name]: value });
        if (response.ok) ({ caller, request } = await prepareRequest());
      }
    }
  });

  if (!routeCase.route.startsWith('POST')) return;

  it('answers malformed bodies with success or a clear 4xx', async () => {
    const path = routeCase.route.split(' ')[1].replace(':id', fixture.ids.submittedTask);
    const bodies = [
      ['application/json', '{"a": '],
      ['application/json', 'null'],
      ['application/json', createNestedJson(15_000)],
      ['application/json; charset=koi8-r', '{}'],
      ['text/plain', 'text'],
      ['multipart/form-data', 'no boundary'],
      ['multipart/form-data; boundary=x', '--x\r\nContent-Disposition: form-data\r\n\r\n'],
    ];
    for (const [contentType, body] of bodies) {
      const caller = routeCase.isDestructive ? await createOwner(server) : fixture.members.owner;
      const response = await caller.call('post', path).set('Content-Type', contentType).send(body);
      expectSuccessOrClientError(response, { contentType, body });
    }
  });
});

it.each(['jpeg', 'png', 'webp'])(
  'answers corrupted %s files with success or a clear 4xx',
  async (format) => {
    const random = createRandom(SEED);
    const { owner } = fixture.members;
    const uploadCase = routeCases.find(({ route }) => route === 'POST /tasks/:id/photos');
    const image = await plain(40, 30).toFormat(format).toBuffer();
    let request = await buildRequest(uploadCase, owner, fixture);
    for (let index = 0; index < SAMPLE_PERCENTAGE; index++) {
      const file = { field: 'photos', content: corruptFile(random, image) };
      const response = await sendRequest(owner, { ...request, file });
      expectSuccessOrClientError(response, { index });
      if (response.ok) request = await buildRequest(uploadCase, owner, fixture);
    }
  },
);

it.each([
  'on 0000-01-01',
  'on 31/12/9999',
  'on March 3 0001',
  'at the end of March 9999',
  'in 999999999 days',
  'in 99999 months',
  'in 99999999999999999999 hours',
  'by 999999999 weeks',
  'on Monday in 99999999 weeks',
  'tomorrow at 9 for 99999999999 hours',
  'every 99999999999 days',
  'at 99:99',
])('parses spoken commands that end with "%s"', async (date) => {
  const commands = ['Create task sweep', 'Postpone descale the boiler', 'Add a shift for Ana'];
  for (const command of commands) {
    const body = { transcript: `${command} ${date}`, language: 'en' };
    await fixture.members.owner.call('post', '/voice/parse').send(body).expect(200);
  }
});

describe('a push', () => {
  /** Pushes `changes` followed by a valid one, which must be applied. */
  async function expectQueueNotBlocked(person, changes) {
    const validEdits = buildEdits(createRow('task', randomUUID(), { title: 'Valid' }));
    const { results } = await person.push([...changes.flat(), ...validEdits]);
    expect(results.at(-1).status).toBe('applied');
  }

  it('survives hostile values in every field', async () => {
    const random = createRandom(SEED);
    const { members, ids } = await createWorkspaceFixture(server);
    // Accepted values are stored, so these fields could remove the rows or roles of later cases.
    const skippedFields = ['created', 'deleted', 'active'];
    for (const writeCase of writeCases) {
      const fields = Object.keys(writeCase.set).filter((field) => !skippedFields.includes(field));
      for (const field of fields) {
        const changes = sampleValues(random).map((value) => {
          const step = buildStep(writeCase, ids);
          return buildEdits({ ...step, set: { ...step.set, [field]: value } });
        });
        await expectQueueNotBlocked(members[writeCase.allowed[0] ?? 'owner'], changes);
      }
    }
    await members.owner.pull();
  });

  it('survives hostile values in every property of an edit', async () => {
    const changes = ['changeId', 'entity', 'id', 'field', 'at'].flatMap((property) =>
      hostileValues.map((value) =>
        buildEdits(editRow('task', fixture.ids.task, { title: 'Mop' })).map((edit) => ({
          ...edit,
          [property]: value,
        })),
      ),
    );
    await expectQueueNotBlocked(fixture.members.owner, [...changes, hostileValues]);
  });

  it('survives work on repeats at the ends of the supported years', async () => {
    const changes = ['1970-01-01T00:00:00.000Z', '2199-12-31T23:59:59.999Z'].flatMap((deadline) =>
      ['daily', 'weekly', 'monthly'].flatMap((repeatRule) => {
        const id = randomUUID();
        return [
          createRow('task', id, { title: 'Repeat', deadline, repeatRule, repeatEvery: 365 }),
          ...Array(3).fill(editRow('task', id, { skip: true })),
          editRow('task', id, { status: 'in_progress' }),
          editRow('task', id, { status: 'done' }),
        ].map((step) => buildEdits(step));
      }),
    );
    await expectQueueNotBlocked(fixture.members.owner, changes);
    for (const task of await fixture.members.owner.all('task'))
      expect(entities.task.row.safeParse(task).error).toBeUndefined();
  });

  it('refuses a value nested 100,000 levels deep', async () => {
    const edits = buildEdits(editRow('template', fixture.ids.template, { subtasks: 'NESTED' }));
    const json = JSON.stringify({ edits }).replace('"NESTED"', createNestedJson(100_000));
    const { body } = await fixture.members.owner.call('post', '/sync').type('json').send(json);
    expect(body.results).toMatchObject([{ error: { code: 'invalid' } }]);
  });

  it.each([1, 2, 3])('refuses a cycle of %i tasks', async (length) => {
    const taskIds = Array.from({ length }, () => randomUUID());
    const { error } = await fixture.members.owner.attempt([
      ...taskIds.map((id) => createRow('task', id, { title: 'Cycle', parentTaskId: null })),
      ...taskIds.map((id, index) => editRow('task', id, { parentTaskId: taskIds.at(index - 1) })),
    ]);
    expect(error.details.reason).toBe('subtask_depth');
  });
});
