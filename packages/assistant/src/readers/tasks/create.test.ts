import { expect, test } from 'vitest';
import { parseLabelled } from '../../test/fixture';

const type = 'task.create';

test.each([
  'Create a task for Liam to mop the hall tomorrow at five.',
  'um new task liam mop the hall by five pm tomorrow thanks',
  'Could you ask Liam to mop the hall tomorrow at 5?',
  'tomorrow at five liam has to mop the hall',
  'Liam, I need you to mop the hall by 17:00 tomorrow.',
  'Add a task: mop the hall. Assign it to Liam. Due tomorrow at 5 p.m.',
  'give liam the job of mopping the hall tomorrow at five',
  'Add a task for Mark, I mean Liam, to mop the hall tomorrow at five.',
])('creates an assigned task from: %s', (transcript) => {
  expect(parseLabelled('en', transcript)).toEqual([
    { type, title: 'Mop the hall', assignee: 'Liam Doyle', deadline: '2027-05-13T17:00' },
  ]);
});

test.each([
  'Crea una tarea para Iñaki: fregar la sala, mañana a las cinco.',
  'dile a inaki que friegue la sala manana a las cinco',
  'Mañana a las cinco Iñaki tiene que fregar la sala.',
  'crea una tarea para que inaki friegue la sala mañana a las 5',
  'Iñaki, necesito que friegues la sala mañana a las cinco.',
  'Me gustaría que Iñaki fregara la sala mañana a las cinco.',
])('creates an assigned task from: %s', (transcript) => {
  expect(parseLabelled('es', transcript)).toEqual([
    { type, title: 'Fregar la sala', assignee: 'Iñaki Beltrán', deadline: '2027-05-13T17:00' },
  ]);
});

test.each([
  ['en', 'add an urgent task to sweep the yard', { priority: 'high' }],
  ['en', 'add a task to sweep the yard, not urgent', { priority: 'low' }],
  ['en', 'add a task to sweep the yard with photo proof', { photoRequired: true }],
  ['en', 'add a task to sweep the yard, no photo needed', { photoRequired: false }],
  ['en', 'add a task to sweep the yard worth twenty five points', { bonusPoints: 25 }],
  ['en', 'add a task for the kitchen team to sweep the yard', { group: 'Kitchen' }],
  ['en', 'remind me to sweep the yard', { assignee: 'Nora Field' }],
  [
    'en',
    'add a task to sweep the yard every Friday at 9',
    { repeatRule: 'weekly', deadline: '2027-05-14T09:00' },
  ],
  ['es', 'nueva tarea barrer el patio sin prisa', { priority: 'low' }],
  ['es', 'nueva tarea barrer el patio con foto', { photoRequired: true }],
  ['es', 'nueva tarea barrer el patio diez puntos', { bonusPoints: 10 }],
  ['es', 'recuérdame que barra el patio', { assignee: 'Nora Field' }],
])('%s: keeps the setting out of the title in: %s', (language, transcript, fields) => {
  const title = { en: 'Sweep the yard', es: 'Barrer el patio' }[language];
  expect(parseLabelled(language, transcript)).toEqual([{ type, title, ...fields }]);
});

test.each([
  'Order 12 cases of tonic',
  'Set table 4 for 6 people',
  'Deliver the keys to 14 Mill Lane',
  'Call the five members who left',
  'Print the Sunday menu',
  'Take a photo of the meter',
  'Answer the urgent mail',
  'Cancel the magazine subscription',
])('reads no date, setting or command in the title: %s', (title) => {
  expect(parseLabelled('en', `Add a task: ${title}`)).toEqual([{ type, title }]);
});

test('reads nothing inside quotes', () => {
  expect(parseLabelled('en', 'Add a task "Call Liam tomorrow"')).toEqual([
    { type, title: 'Call Liam tomorrow' },
  ]);
});

test.each([
  ['en', 'The tap is dripping, add a task to fix it.', 'Fix the tap'],
  ['en', "The lobby's a mess, add a task to vacuum it properly.", 'Vacuum the lobby properly'],
  ['es', 'El canalón está atascado, crea una tarea para limpiarlo.', 'Limpiar el canalón'],
])('%s: replaces the pronoun in: %s', (language, transcript, title) => {
  expect(parseLabelled(language, transcript)).toEqual([{ type, title }]);
});

test('reports a missing title', () => {
  expect(parseLabelled('en', 'create a task for Liam')).toEqual([
    { type, assignee: 'Liam Doyle', missing: ['title'] },
  ]);
});

test.each([
  ['en', 'ask Liam to mop the hall tomorrow without bleach', 'Mop the hall without bleach'],
  [
    'en',
    'ask Liam to dust the shelves but not the top one',
    'Dust the shelves but not the top one',
  ],
  ['en', "ask Liam to drop the keys at the landlord's", "Drop the keys at the landlord's"],
  ['en', 'add a task to rinse and dry the cups for Liam', 'Rinse and dry the cups'],
  ['es', 'dile a Liam que barra mañana detrás del mostrador', 'Barrer detrás del mostrador'],
  ['es', 'dile a Liam que barra el patio y saque la basura', 'Barrer el patio y sacar la basura'],
])('%s: keeps the whole title of: %s', (language, transcript, title) => {
  expect(parseLabelled(language, transcript)).toMatchObject([{ title }]);
});

test('reads "photo" as a list item', () => {
  const [action] = parseLabelled('en', 'task for Liam mop the hall ten points photo');
  expect(action.photoRequired).toBe(true);
});

test('returns no action for bonus points over the limit', () => {
  expect(parseLabelled('en', 'ask Liam to mop the hall for 99999 points')).toEqual([]);
});

test.each([
  ['en', 'Liam is going to ring the bank, note that as a task', 'Ring the bank'],
  ['es', 'Liam va a llamar al banco, apúntalo como tarea', 'Llamar al banco'],
])('%s: keeps the assignee of a statement saved as a task', (language, transcript, title) => {
  expect(parseLabelled(language, transcript)).toEqual([
    { type: 'task.create', title, assignee: 'Liam Doyle' },
  ]);
});

test.each([
  ['en', "we're out of cups so get Liam to buy some more", 'Buy some more cups'],
  ['es', 'no quedan vasos, dile a Liam que compre más', 'Comprar más vasos'],
])('%s: completes the title with the missing item', (language, transcript, title) => {
  expect(parseLabelled(language, transcript)).toMatchObject([{ title }]);
});

test.each([
  ['en', 'create a task unblock drain 3 tomorrow', 'Unblock drain 3'],
  ['es', 'crea una tarea desatascar el desagüe 3 mañana', 'Desatascar el desagüe 3'],
])('%s: keeps a number between a noun and a day in the title', (language, transcript, title) => {
  expect(parseLabelled(language, transcript)).toMatchObject([
    { title, deadline: '2027-05-13T23:59' },
  ]);
});
