import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createRow, editRow, planWeekCopy, plusDays, shiftSpan } from '../../index';
import { createTeam } from '../../test/team';

const clockChanges = [
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-04'],
];

const time = fc.constantFrom(
  ...'00:00 01:45 02:00 02:30 03:00 03:15 06:00 10:00 18:00 22:00'.split(' '),
);
const action = fc.record({
  kind: fc.constantFrom(
    'create',
    'create',
    'create',
    'move',
    'swap',
    'trade',
    'decline',
    'return',
    'copy',
  ),
  // The nights around the change, and the same nights a week earlier.
  offset: fc.constantFrom(-8, -7, -1, 0, 1),
  times: fc.record({ start: time, end: time }),
  who: fc.nat(1),
  which: fc.nat(),
});

function stepsFor(team, { kind, offset, times, who, which }, changeDay) {
  const calendar = team.get('workspace', team.workspaceId);
  const span = shiftSpan(plusDays(changeDay, offset), times, calendar.timezone);
  const memberId = [team.ana, team.ben][who].id;
  const shifts = team.all('shift');
  const [shift, other] = [which, which + 1].map((index) => shifts[index % shifts.length]);
  const create = (fields) => createRow('shift', randomUUID(), fields);
  const edit = (fields) => editRow('shift', shift.id, fields);
  if (kind === 'create' || !shift) return [create({ memberId, ...span })];
  if (kind === 'copy') {
    return planWeekCopy(team.rows, { day: plusDays(changeDay, who * 7), calendar }).copies.map(
      create,
    );
  }
  return {
    move: [edit(span)],
    swap: [edit({ status: 'swap_requested' }), edit({ memberId })],
    trade: [
      [
        edit({ memberId: other.memberId }),
        editRow('shift', other.id, { memberId: shift.memberId }),
      ],
    ],
    decline: [edit({ status: 'declined' })],
    return: [edit({ status: 'planned' })],
  }[kind];
}

/** Worked out afresh, with none of the code under test. */
function faultsIn(shifts) {
  const worked = shifts
    .filter(({ status }) => status !== 'declined')
    .map((shift) => ({ ...shift, from: Date.parse(shift.startAt), to: Date.parse(shift.endAt) }));
  const overlap = (a, b) =>
    a !== b && a.memberId === b.memberId && Math.max(a.from, b.from) < Math.min(a.to, b.to);
  return worked.filter(
    (a) => a.to <= a.from || a.to - a.from > 16 * 3_600_000 || worked.some((b) => overlap(a, b)),
  );
}

it.each(clockChanges)(
  'never lets shifts overlap in %s around %s',
  { timeout: 30_000 },
  (timezone, changeDay) => {
    const seen = new Set();
    fc.assert(
      fc.property(fc.array(action, { minLength: 20, maxLength: 40 }), (actions) => {
        const team = createTeam();
        team.owner.edit('workspace', team.workspaceId, { timezone });
        for (const next of actions) {
          for (const steps of stepsFor(team, next, changeDay)) {
            const refusal = team.manager.refusal(steps);
            if (next.kind === 'copy' && team.all('shift').length > 0)
              expect(refusal).toBeUndefined();
            seen.add(`${next.kind} ${refusal ?? 'applied'}`);
            expect(faultsIn(team.all('shift'))).toEqual([]);
          }
        }
      }),
      { seed: 4, numRuns: 25 },
    );
    const tried = ['create', 'move', 'swap'].flatMap((kind) => [
      `${kind} applied`,
      `${kind} shift_overlap`,
    ]);
    expect([...seen]).toEqual(expect.arrayContaining([...tried, 'copy applied']));
  },
);
