import { expect, test } from 'vitest';
import { parseLabelled } from '../../test/fixture';

const taskTitles = { en: 'Wash the towels', es: 'Regar las macetas' };

test.each([
  ['en', 'Reassign wash the towels to Mark.', { assignee: 'Mark Petrov' }],
  ['en', "Liam's not doing the towels, Katherine is.", { assignee: 'Katherine Boyle' }],
  ['en', "I'll take the towels", { assignee: 'Nora Field' }],
  ['en', 'Katherine will wash the towels.', { assignee: 'Katherine Boyle' }],
  ['en', 'unassign the towels task', { assignee: null }],
  ['en', 'give the towels to the kitchen team', { group: 'Kitchen' }],
  ['en', 'make the towels urgent', { priority: 'high' }],
  ['en', 'the towels need a photo', { photoRequired: true }],
  ['en', 'change the points on the towels to 15', { bonusPoints: 15 }],
  ['en', 'make the towels repeat every week', { repeatRule: 'weekly' }],
  [
    'en',
    'rename the towels task to wash and fold the towels',
    { title: 'Wash and fold the towels' },
  ],
  ['en', 'set the deadline of the towels to Monday', { deadline: '2027-05-17T16:00' }],
  ['en', 'bring the towels forward two hours', { deadline: '2027-05-13T14:00' }],
  ['es', 'las macetas que las riegue liam', { assignee: 'Liam Doyle' }],
  ['es', '¿Puede Liam regar las macetas en vez de Iñaki?', { assignee: 'Liam Doyle' }],
  ['es', 'De las macetas me encargo yo.', { assignee: 'Nora Field' }],
  ['es', 'Lo de las macetas es urgente.', { priority: 'high' }],
  ['es', 'sube los puntos de las macetas a 20', { bonusPoints: 20 }],
  ['es', 'Necesito las macetas para hoy, no para mañana.', { deadline: '2027-05-12T19:00' }],
])('%s: updates a task from: %s', (language, transcript, fields) => {
  expect(parseLabelled(language, transcript)).toEqual([
    { type: 'task.update', task: taskTitles[language], ...fields },
  ]);
});

test.each([
  ['en', 'Postpone the towels to Saturday.', '2027-05-15T16:00'],
  ['en', 'the towels can wait until monday at noon', '2027-05-17T12:00'],
  ['en', 'push the towels back a couple of hours', '2027-05-13T18:00'],
  ['en', 'Liam needs two more days for the towels.', '2027-05-15T16:00'],
  ['en', 'move the towels to Wednesday', '2027-05-19T16:00'],
  ['en', "let's shelve the towels until Friday", '2027-05-14T16:00'],
  ['es', 'Aplaza regar las macetas al sábado.', '2027-05-15T19:00'],
  ['es', 'pospon lo de las macetas una semana', '2027-05-20T19:00'],
  ['es', 'Las macetas quedan para el lunes.', '2027-05-17T19:00'],
])('%s: postpones a task from: %s', (language, transcript, deadline) => {
  expect(parseLabelled(language, transcript)).toEqual([
    { type: 'task.postpone', task: taskTitles[language], deadline },
  ]);
});

test('reports the missing deadline of a postponement', () => {
  expect(parseLabelled('en', 'postpone the towels')).toEqual([
    { type: 'task.postpone', task: 'Wash the towels', missing: ['deadline'] },
  ]);
});

test.each([
  ['en', 'Mark wash the towels as done.', 'done'],
  ['en', 'ive washed the towels', 'done'],
  ['en', 'Liam has cleaned the towels.', 'done'],
  ['en', "Liam's washing the towels", 'in_progress'],
  ['en', "I've started on the towels", 'in_progress'],
  ['en', 'scrap the towels we have plenty', 'cancelled'],
  ['es', 'Marca regar las macetas como hecha.', 'done'],
  ['es', 'Regué las macetas esta mañana.', 'done'],
  ['es', 'inaki esta regando las macetas', 'in_progress'],
  ['es', 'Iñaki ya está regando las macetas', 'in_progress'],
  ['es', 'Ya no hace falta regar las macetas.', 'cancelled'],
])('%s: sets the status from: %s', (language, transcript, status) => {
  expect(parseLabelled(language, transcript)).toEqual([
    { type: 'task.status', task: taskTitles[language], status },
  ]);
});

test('recognises an irregular participle of the title verb', () => {
  expect(parseLabelled('es', 'ya he repuesto las bolsas')).toEqual([
    { type: 'task.status', task: 'Reponer las bolsas', status: 'done' },
  ]);
});

test('reads a command whose verb also starts the title', () => {
  expect(parseLabelled('en', 'put the bins back an hour')).toEqual([
    { type: 'task.postpone', task: 'Put the bins out', deadline: '2027-05-12T21:00' },
  ]);
});
