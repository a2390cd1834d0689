import { randomUUID } from 'node:crypto';
import { editRow, entities, entityNames, toChange } from '@crewlark/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { useServer } from '../support/server';
import { createWorkspaceFixture, resolveIds } from './workspaceFixture';
import { audiences, buildStep, describeCase, writeCases } from './writeCases';

const { owner, employee, managers, managersAndEmployee, managersAndGroup, everyone } = audiences;

const server = useServer();
let members, ids, otherWorkspace;
beforeAll(async () => {
  [{ members, ids }, otherWorkspace] = await Promise.all([
    createWorkspaceFixture(server),
    createWorkspaceFixture(server),
  ]);
});

const listWritableFields = (entity) =>
  Object.keys({ ...entities[entity].fields.shape, ...entities[entity].intents.shape });

/**
 * Returns for each step 'allowed', 'denied' or the code of another refusal. Nothing is stored:
 * each change ends with a malformed edit, which the server reaches only if it accepted the step.
 */
async function dryRunSteps(person, steps) {
  const rollback = editRow('monthTotal', randomUUID(), { dryRun: true });
  const { results } = await person.push(
    steps.flatMap((step) => toChange(randomUUID(), server.now(), [step, rollback]).edits),
  );
  return results.map(({ error }) => {
    if (error.details.field === 'dryRun') return 'allowed';
    return ['forbidden', 'not_found'].includes(error.code) ? 'denied' : error.code;
  });
}

async function findAllowedSteps(person, steps) {
  const results = await dryRunSteps(person, steps);
  return steps.filter((_, index) => results[index] === 'allowed');
}

describe('writes', () => {
  it('have a case for every field and operation of every entity', () => {
    const covered = writeCases.flatMap(({ entity, set }) =>
      Object.keys(set).map((field) => `${entity}.${field}`),
    );
    const required = entityNames.flatMap((entity) =>
      [...listWritableFields(entity), 'created', 'deleted'].map((field) => `${entity}.${field}`),
    );
    expect(
      required.filter((name) => !covered.includes(name)),
      'missing from writeCases.ts',
    ).toEqual([]);
  });

  it.each(everyone)('by the %s match the table', async (name) => {
    const results = await dryRunSteps(
      members[name],
      writeCases.map((writeCase) => buildStep(writeCase, ids)),
    );
    writeCases.forEach((writeCase, index) => {
      const expected = writeCase.allowed.includes(name) ? 'allowed' : 'denied';
      expect.soft(results[index], describeCase(writeCase)).toBe(expected);
    });
  });

  it('to fields that the server fills are refused even for the owner', async () => {
    const steps = writeCases
      .filter(({ set }) => set.created || set.deleted)
      .map((writeCase) => buildStep(writeCase, ids))
      .map(({ entity, id, set: { deleted, ...fields } }) =>
        Object.keys(entities[entity].row.shape)
          .filter((field) => !listWritableFields(entity).includes(field))
          .map((field) => editRow(entity, id, { ...fields, [field]: null })),
      );
    for (const stepsOfRow of steps)
      expect(new Set(await dryRunSteps(members.owner, stepsOfRow))).toEqual(new Set(['denied']));
  });

  it('to the rows of another workspace are refused', async () => {
    const steps = writeCases
      .filter(({ set }) => !set.created)
      .map((writeCase) => buildStep(writeCase, ids));
    expect(await findAllowedSteps(otherWorkspace.members.owner, steps)).toEqual([]);
  });

  it('with an id from another workspace in a field are refused', async () => {
    const steps = writeCases
      // Removing an unknown member from a group stores no id, and succeeds.
      .filter(({ set }) => JSON.stringify(set).includes('$') && !set.removeMember)
      .map((writeCase) => ({
        ...buildStep(writeCase, ids),
        set: resolveIds(writeCase.set, otherWorkspace.ids),
      }));
    expect(await findAllowedSteps(members.owner, steps)).toEqual([]);
  });

  it.each(everyone)('by the %s cannot change the number of owners', async (name) => {
    const steps = [
      editRow('member', ids.manager, { role: 'owner' }),
      editRow('member', ids.employee, { role: 'owner' }),
      editRow('member', ids.owner, { role: 'manager' }),
      editRow('member', ids.owner, { active: false }),
      editRow('workspace', ids.workspace, { ownerId: ids.deactivated }),
    ];
    expect(await findAllowedSteps(members[name], steps)).toEqual([]);
  });
});

describe('pulls', () => {
  const readCases = [
    ['workspace', 'workspace', everyone],
    ['member', 'employee', everyone],
    ['invite', 'invite', owner],
    ['group', 'group', everyone],
    ['bonusRule', 'bonusRule', everyone],
    ['clientRequest', 'request', managersAndGroup],
    ['clientRequest', 'unlinkedRequest', managers],
    ['task', 'task', managersAndGroup],
    ['task', 'unassignedTask', managersAndGroup],
    ['task', 'parentTask', managersAndEmployee],
    ['task', 'personalTask', managersAndEmployee],
    ['checklistItem', 'item', managersAndGroup],
    ['checklistItem', 'personalItem', managersAndEmployee],
    ['activity', 'comment', managersAndGroup],
    ['verification', 'submission', managersAndGroup],
    ['proofPhoto', 'photo', managersAndGroup],
    ['template', 'template', managers],
    ['shift', 'shift', managersAndEmployee],
    ['shift', 'swapShift', everyone],
    ['dayOff', 'dayOff', managersAndEmployee],
    ['pointsEntry', 'award', managersAndEmployee],
    ['monthTotal', 'monthTotal', everyone],
    ['notice', 'notice', employee],
    ['voiceCommand', 'voiceCommand', employee],
  ];

  const changesByName = {};
  beforeAll(async () => {
    for (const name of everyone) changesByName[name] = (await members[name].pull()).changes;
    changesByName.outsider = (await otherWorkspace.members.owner.pull()).changes;
  });

  const findRecipients = (hasData) =>
    Object.keys(changesByName).filter((name) => hasData(changesByName[name]));

  it('have a case for every entity', () => {
    expect(new Set(readCases.map(([entity]) => entity))).toEqual(new Set(entityNames));
  });

  it.each(readCases)('deliver %s (%s) to %j', (entity, row, expected) => {
    expect(findRecipients((changes) => changes[entity]?.some(({ id }) => id === ids[row]))).toEqual(
      expected,
    );
  });

  it('deliver a push token only to its member', () => {
    expect(
      findRecipients((changes) =>
        changes.member.some(({ id, pushToken }) => id === ids.employee && pushToken),
      ),
    ).toEqual(employee);
  });

  it('deliver no e-mail address', () => {
    expect(findRecipients((changes) => JSON.stringify(changes).includes('@'))).toEqual([]);
  });
});
