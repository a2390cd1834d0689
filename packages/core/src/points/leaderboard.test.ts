import { beforeEach, expect, it } from 'vitest';
import { berlin, createTeam } from '../test/team';
import { buildLeaderboard } from './leaderboard';

let team;
beforeEach(() => {
  team = createTeam();
});

const awardPoints = (member, amount) =>
  team.owner.create('pointsEntry', { memberId: member.id, amount, reason: 'Test' });

const getRows = (month) =>
  buildLeaderboard({
    members: team.all('member'),
    totals: team.all('monthTotal'),
    month,
    timezone: 'Europe/Berlin',
  }).map(({ rank, member, points }) => [rank, member.displayName, points]);

const getNames = (month) => getRows(month).map(([, name]) => name);

it('gives equal totals the same rank and skips the next rank', () => {
  awardPoints(team.manager, 30);
  awardPoints(team.ben, 20);
  awardPoints(team.ana, 20);
  expect(getRows('2027-01')).toEqual([
    [1, 'Max', 30],
    [2, 'Ana', 20],
    [2, 'Ben', 20],
    [4, 'Olga', 0],
  ]);
});

it('counts only the totals of the requested month', () => {
  awardPoints(team.ana, 20);
  team.now = berlin('02-01 00:00');
  awardPoints(team.ben, 5);
  expect(getRows('2027-01')[0]).toEqual([1, 'Ana', 20]);
  expect(getRows('2027-02')[0]).toEqual([1, 'Ben', 5]);
});

it('includes a deactivated member only in months in which they have points', () => {
  awardPoints(team.ben, 5);
  team.owner.edit('member', team.ben.id, { active: false });
  expect(getNames('2027-01')).toContain('Ben');
  expect(getNames('2027-02')).not.toContain('Ben');
});

it('excludes a member from months before they joined, in the workspace time zone', () => {
  team.now = berlin('02-01 00:30');
  team.hire('Cleo', 'employee');
  expect(getNames('2027-01')).not.toContain('Cleo');
  expect(getNames('2027-02')).toContain('Cleo');
});
