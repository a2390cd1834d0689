import { expect, test } from 'vitest';
import { closedSections, workSections } from '../index';
import { berlin, createTeam } from '../test/team';

const ZONE = 'Europe/Berlin';

const outline = (sections) =>
  sections.map(({ day, heading, tasks }) => [day ?? heading, ...tasks.map(({ title }) => title)]);

test("open work is listed by the workspace's days, across a clock change", () => {
  const team = createTeam(berlin('03-27 12:00'));
  for (const title of ['03-29 00:00', '03-28 23:59', '03-28 00:00', '03-27 12:01', '03-27 11:59']) {
    team.manager.create('task', { title, deadline: berlin(title) });
  }
  const undated = team.get('task', team.manager.create('task', { title: 'Some day' }));
  const sent = { ...undated, title: 'Sent', status: 'review', deadline: berlin('03-26 10:00') };

  expect(outline(workSections([sent, ...team.all('task')], team.now, ZONE))).toEqual([
    ['overdue', '03-27 11:59'],
    ['2027-03-27', '03-27 12:01'],
    ['2027-03-28', '03-28 00:00', '03-28 23:59'],
    ['2027-03-29', '03-29 00:00'],
    ['undated', 'Some day'],
    ['review', 'Sent'],
  ]);
});

test('finished work stays in the list for its day, and in the history after it', () => {
  const team = createTeam();
  for (const title of ['01-04 23:59', '01-05 00:00', '01-05 09:00']) {
    team.now = berlin(title);
    team.ana.complete(team.ana.create('task', { title }));
  }
  expect(outline(workSections(team.all('task'), team.now, ZONE))).toEqual([
    ['doneToday', '01-05 09:00', '01-05 00:00'],
  ]);
  expect(outline(closedSections(team.all('task'), ZONE))).toEqual([
    ['2027-01-05', '01-05 09:00', '01-05 00:00'],
    ['2027-01-04', '01-04 23:59'],
  ]);
});
