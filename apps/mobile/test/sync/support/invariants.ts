import { entityNames, groupBy } from '@crewlark/core';
import { expect } from 'vitest';
import { getPermittedRows, sharedEntities } from './permittedView';

const indexById = (rows = []) => Object.fromEntries(rows.map((row) => [row.id, row]));
const getSortedIds = (rows) => rows.map(({ id }) => id).sort();
const sumField = (rows, field) => rows.reduce((total, row) => total + row[field], 0);
const findDuplicates = (rows, field) =>
  [...groupBy(rows, (row) => row[field]).values()].filter((group) => group.length > 1);

/** The device's incrementally synced rows equal those of a first pull. */
export async function expectMatchesServer(phone) {
  const { changes } = await phone.person.pull();
  expect(phone.state.outbox).toEqual([]);
  for (const entity of entityNames)
    expect(indexById(phone.state.rows.all(entity)), entity).toEqual(indexById(changes[entity]));
}

export function expectPermittedView(phone, ownerRows) {
  const { rows } = phone.state;
  const member = ownerRows.get('member', phone.person.id);
  for (const entity of sharedEntities) {
    const expected = getPermittedRows(ownerRows, member, entity);
    expect(getSortedIds(rows.all(entity)), entity).toEqual(getSortedIds(expected));
  }
  expect(rows.all('notice').filter(({ memberId }) => memberId !== member.id)).toEqual([]);
  expect(rows.all('member').filter(({ id, pushToken }) => pushToken && id !== member.id)).toEqual(
    [],
  );
}

/** Each change has one receipt, and its device reported a refusal exactly if the receipt is one. */
export async function expectOneOutcomePerChange({ server, workspaceId }, ledger) {
  const { rows: receipts } = await server.runtime.pool.query(
    'SELECT change_id AS id, error FROM change_receipt WHERE workspace_id = $1',
    [workspaceId],
  );
  const getDurableIds = (ids) =>
    [...ids].filter((id) => !ledger.unstoredIds.has(id) && !ledger.submissionIds.has(id)).sort();
  const refusals = receipts.filter(({ error }) => error);
  expect(getDurableIds(getSortedIds(receipts)), 'receipts').toEqual(
    getDurableIds(ledger.changeIds),
  );
  expect(getDurableIds(ledger.refusedIds), 'refusals').toEqual(
    getDurableIds(getSortedIds(refusals)),
  );
}

/** Each photo submission was stored (and perhaps deleted with its task) or reported as refused. */
export async function expectNoLostSubmission({ server, workspaceId }, ledger) {
  const { rows } = await server.runtime.pool.query(
    `SELECT id FROM verification WHERE workspace_id = $1
     UNION SELECT id FROM tombstone WHERE workspace_id = $1 AND entity = 'verification'`,
    [workspaceId],
  );
  const knownIds = new Set([...getSortedIds(rows), ...ledger.refusedIds, ...ledger.unstoredIds]);
  expect(
    [...ledger.submissionIds].filter((id) => !knownIds.has(id)),
    'submissions',
  ).toEqual([]);
}

function expectOnePayoutPerTask(rows) {
  const paidTaskIds = new Set(rows.all('pointsEntry').map(({ taskId }) => taskId));
  const isPayable = (task) =>
    task.status === 'done' && task.bonusPoints > 0 && !task.personal && !task.bornOverdue;
  const tasks = rows.all('task');
  expect(findDuplicates(rows.all('pointsEntry'), 'taskId')).toEqual([]);
  expect(
    tasks.filter((task) => isPayable(task) && task.finishedBy && !paidTaskIds.has(task.id)),
  ).toEqual([]);
  expect(tasks.filter((task) => task.status !== 'done' && paidTaskIds.has(task.id))).toEqual([]);
}

function expectConsistentTotals(rows) {
  for (const { id, points } of rows.all('member')) {
    const getOwnRows = (entity) => rows.all(entity).filter(({ memberId }) => memberId === id);
    expect(sumField(getOwnRows('pointsEntry'), 'amount')).toBe(points);
    expect(sumField(getOwnRows('monthTotal'), 'points')).toBe(points);
  }
}

function expectNoShiftOverlap(rows) {
  const shifts = rows.all('shift').filter(({ status }) => status !== 'declined');
  const hasOverlap = (a, b) =>
    a !== b && a.memberId === b.memberId && a.startAt < b.endAt && b.startAt < a.endAt;
  expect(shifts.filter((a) => shifts.some((b) => hasOverlap(a, b)))).toEqual([]);
}

/** A change applied twice would increment `postponeCount` twice but write one activity row. */
function expectPostponementsCountedOnce(rows) {
  for (const { id, postponeCount } of rows.all('task')) {
    const postponements = rows
      .list('activity', id)
      .filter(({ kind }) => kind === 'skipped' || kind === 'postponed');
    expect(postponements).toHaveLength(postponeCount);
  }
}

export function expectDomainInvariants(ownerRows) {
  expect(findDuplicates(ownerRows.all('task'), 'previousTaskId')).toEqual([]);
  expectOnePayoutPerTask(ownerRows);
  expectConsistentTotals(ownerRows);
  expectNoShiftOverlap(ownerRows);
  expectPostponementsCountedOnce(ownerRows);
}
