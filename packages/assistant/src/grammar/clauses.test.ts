import { expect, test } from 'vitest';
import { parseLabelled } from '../test/fixture';

test.each([
  [
    'en',
    'The towels are done, and remind me to order cups.',
    [
      { type: 'task.status', status: 'done' },
      { type: 'task.create', title: 'Order cups' },
    ],
  ],
  [
    'en',
    'postpone the towels to monday reassign the gate to liam',
    [
      { type: 'task.postpone', task: 'Wash the towels' },
      { type: 'task.update', task: 'Repair the gate' },
    ],
  ],
  [
    'es',
    'crea el grupo reparto y rechaza mi turno del sabado',
    [{ type: 'group.create', name: 'Reparto' }, { type: 'shift.decline' }],
  ],
])('%s: separates the commands in: %s', (language, transcript, expected) => {
  expect(parseLabelled(language, transcript)).toMatchObject(expected);
});

test('applies one date to each listed task', () => {
  expect(parseLabelled('en', 'Postpone the towels and the gate to next Friday.')).toMatchObject([
    { task: 'Wash the towels', deadline: '2027-05-21T16:00' },
    { task: 'Repair the gate', deadline: '2027-05-21T12:00' },
  ]);
});

test('repeats an omitted verb', () => {
  expect(
    parseLabelled('en', 'tell Mark to grit the steps and Liam to lock the cellar'),
  ).toMatchObject([
    { title: 'Grit the steps', assignee: 'Mark Petrov' },
    { title: 'Lock the cellar', assignee: 'Liam Doyle' },
  ]);
});

test('resolves a pronoun to the member named last', () => {
  expect(parseLabelled('es', 'Saca a Iñaki de Limpieza y mételo en Kitchen.')).toMatchObject([
    { type: 'group.removeMember', member: 'Iñaki Beltrán' },
    { type: 'group.addMember', member: 'Iñaki Beltrán' },
  ]);
});

test.each([
  ['en', "excuse me ask liam to sweep the yard that's all", 'Sweep the yard'],
  ['en', 'good afternoon id like liam to sweep the yard ok bye', 'Sweep the yard'],
  ['es', 'hola que tal dile a liam que barra el patio eso es todo', 'Barrer el patio'],
])('%s: ignores the greeting and sign-off in: %s', (language, transcript, title) => {
  expect(parseLabelled(language, transcript)).toEqual([
    { type: 'task.create', title, assignee: 'Liam Doyle' },
  ]);
});

test('keeps "and" inside a title', () => {
  expect(parseLabelled('en', 'ask Liam to sand the door and finish the tiling')).toMatchObject([
    { title: 'Sand the door and finish the tiling' },
  ]);
});

test('returns an action that is stated twice only once', () => {
  expect(parseLabelled('en', "liam doesn't belong in kitchen take him out")).toHaveLength(1);
});
