import { expect, test } from 'vitest';
import { parseLabelled } from '../test/fixture';

test.each([
  ['LIAM', 'Liam Doyle'],
  ['doyle', 'Liam Doyle'],
  ['inaki', 'Iñaki Beltrán'],
  ['catherine', 'Katherine Boyle'],
  ['kath', 'Katherine Boyle'],
  ['sarah berg', 'Sara Berg'],
  ['mark', 'Mark Petrov'],
  ['april', 'April Yang'],
  ['sara', { choices: ['Sara Berg', 'Sara Mendes'] }],
])('resolves the member %s', (name, assignee) => {
  expect(parseLabelled('en', `ask ${name} to sweep the yard`)).toEqual([
    { type: 'task.create', title: 'Sweep the yard', assignee },
  ]);
});

test.each([
  ['en', 'add a task to sweep the yard for April 2nd', '2028-04-02T23:59'],
  ['es', 'crea una tarea barrer el patio para el domingo', '2027-05-16T23:59'],
  ['es', 'crea una tarea barrer el patio mañana a las diez', '2027-05-13T10:00'],
])('%s: reads a date, not a member, in: %s', (language, transcript, deadline) => {
  expect(parseLabelled(language, transcript)).toEqual([
    { type: 'task.create', title: expect.any(String), deadline },
  ]);
});

test('picks the only namesake who is in the group', () => {
  expect(parseLabelled('en', 'remove Sara from Kitchen')).toMatchObject([
    { member: 'Sara Mendes' },
  ]);
});

test.each([
  ['the gate repair', 'Repair the gate'],
  ['the towel', 'Wash the towels'],
  ['wash the towles', 'Wash the towels'],
  ['the bins', 'Put the bins out'],
  ['room fourteen', 'Paint room 14'],
  ["Mark's painting", 'Paint room 12'],
  ['the painting', { choices: ['Paint room 12', 'Paint room 14'] }],
])('resolves the task %s', (words, task) => {
  expect(parseLabelled('en', `cancel ${words}`)).toEqual([
    { type: 'task.status', task, status: 'cancelled' },
  ]);
});

test.each([
  'assign the towels to Zoltan',
  'add Zoltan to the kitchen group',
  'add Liam to the astronauts group',
  "cancel Zoltan's shift on Friday",
  'cancel zoltans shift on friday',
  "cancel Liam's shift on Sunday",
  'postpone the roof repair to Friday',
  'mark paint room 16 as done',
])('returns no action for an unknown subject: %s', (transcript) => {
  expect(parseLabelled('en', transcript)).toEqual([]);
});
