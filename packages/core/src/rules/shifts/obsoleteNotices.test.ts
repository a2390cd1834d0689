import { beforeEach, describe, expect, it } from 'vitest';
import { finishShift } from '../../index';
import { plan } from '../../test/shifts';
import { berlin, createTeam } from '../../test/team';

let team, owner, manager, ana, ben, id;

const getUnreadKinds = (member) =>
  member
    .notices()
    .filter(({ read }) => !read)
    .map(({ kind }) => kind)
    .sort();

beforeEach(() => {
  ({ owner, manager, ana, ben } = team = createTeam());
});

describe("a swap request's notices", () => {
  beforeEach(() => {
    id = plan(team, ana, '01-11 09:00-17:00');
    ana.edit('shift', id, { status: 'swap_requested' });
    ben.edit('shift', id, { offerCover: true });
  });

  it('stay unread while the shift needs cover', () => {
    manager.edit('shift', id, { note: 'Bring the keys' });
    expect(getUnreadKinds(owner)).toEqual(['cover_offered', 'swap_asked']);
  });

  it.each([
    ['approved', () => manager.edit('shift', id, { memberId: ben.id })],
    ['refused', () => manager.edit('shift', id, { status: 'planned' })],
    ['withdrawn', () => ana.edit('shift', id, { status: 'confirmed' })],
    ['deleted', () => manager.remove('shift', id)],
  ])('are marked read when it is %s', (_, resolveRequest) => {
    resolveRequest();
    expect(getUnreadKinds(owner)).toEqual([]);
  });

  it('are marked read when the shift ends', () => {
    team.now = berlin('01-11 17:01');
    team.run(null, (tx) => finishShift(tx, id));
    expect(getUnreadKinds(owner)).toEqual([]);
  });
});

it("marks a declined shift's notice read when it is reassigned", () => {
  id = plan(team, ana, '01-11 09:00-17:00');
  ana.edit('shift', id, { status: 'declined' });
  manager.edit('shift', id, { memberId: ben.id });
  expect(getUnreadKinds(owner)).toEqual([]);
});

describe("a days-off request's notice", () => {
  beforeEach(() => {
    id = ana.create('dayOff', { startDay: '2027-01-11', endDay: '2027-01-12' });
  });

  it.each([
    ['approved', () => manager.edit('dayOff', id, { status: 'approved' })],
    ['declined', () => manager.edit('dayOff', id, { status: 'declined' })],
    ['withdrawn', () => ana.remove('dayOff', id)],
  ])('is marked read when it is %s', (_, resolveRequest) => {
    resolveRequest();
    expect(getUnreadKinds(owner)).toEqual([]);
  });

  it('is unread again when the member changes approved days', () => {
    manager.edit('dayOff', id, { status: 'approved' });
    ana.edit('dayOff', id, { endDay: '2027-01-13' });
    expect(getUnreadKinds(owner)).toEqual(['days_off_asked']);
  });
});
