import { expect, test } from 'vitest';
import { parseLabelled } from '../../test/fixture';

test.each([
  [
    'en',
    'a customer called Ann Lee rang she wants her towels dyed by Friday',
    { clientName: 'Ann Lee', description: 'Her towels dyed', dueAt: '2027-05-14T23:59' },
  ],
  [
    'en',
    'mr ellis rang he wants the late dinner his number is 07700 900312',
    { clientName: 'Mr Ellis', description: 'The late dinner', clientPhone: '07700 900312' },
  ],
  [
    'en',
    'New request from Amy Fox: fix a loose hinge.',
    { clientName: 'Amy Fox', description: 'Fix a loose hinge' },
  ],
  [
    'en',
    'amy fox rang she wants a lemon tart for friday at four',
    { clientName: 'Amy Fox', description: 'A lemon tart', dueAt: '2027-05-14T16:00' },
  ],
  [
    'en',
    'Mrs. Whitlock would like a quote for a patio.',
    { clientName: 'Mrs. Whitlock', description: 'A quote for a patio' },
  ],
  [
    'en',
    'Fiona Kelly has asked for a fruit cake.',
    { clientName: 'Fiona Kelly', description: 'A fruit cake' },
  ],
  [
    'es',
    'Nueva solicitud de Rosa Gil: cambiar una cerradura.',
    { clientName: 'Rosa Gil', description: 'Cambiar una cerradura' },
  ],
  [
    'es',
    'ha llamado rosa gil quiere una mesa para ocho el sabado a las dos',
    { clientName: 'Rosa Gil', description: 'Una mesa para ocho', dueAt: '2027-05-15T14:00' },
  ],
])('%s: creates a request from: %s', (language, transcript, fields) => {
  expect(parseLabelled(language, transcript)).toEqual([{ type: 'request.create', ...fields }]);
});

test('reports a missing client name', () => {
  expect(parseLabelled('en', 'create a new request')).toEqual([
    { type: 'request.create', missing: ['clientName'] },
  ]);
});

test.each([
  ['en', "Move Fiona's request to Sunday.", { dueAt: '2027-05-16T20:00' }],
  ['en', 'fiona marsh called to cancel', { status: 'cancelled' }],
  ['en', 'the anniversary dinner is in progress', { status: 'in_progress' }],
  [
    'en',
    "change the description of Fiona's request to lunch for ten",
    { description: 'Lunch for ten' },
  ],
  ['en', "Fiona's number is (020) 7946-0000", { clientPhone: '(020) 7946-0000' }],
  [
    'en',
    'fionas number is oh seven seven double oh nine hundred one two three',
    { clientPhone: '07700900123' },
  ],
  ['es', 'pasa la solicitud de begona al martes a las cuatro', { dueAt: '2027-05-18T16:00' }],
  ['es', 'Ya hemos arreglado la persiana de Begoña.', { status: 'done' }],
  [
    'es',
    'el movil de begoña es seis once veintidos treinta y tres cuarenta y cuatro',
    { clientPhone: '611223344' },
  ],
])('%s: updates a request from: %s', (language, transcript, fields) => {
  const request = { en: 'Fiona Marsh', es: 'Begoña Ruiz' }[language];
  expect(parseLabelled(language, transcript)).toEqual([
    { type: 'request.update', request, ...fields },
  ]);
});

test('keeps a description that consists of keywords', () => {
  expect(parseLabelled('en', 'log a request for Ivy Chen full service')).toEqual([
    { type: 'request.create', clientName: 'Ivy Chen', description: 'Full service' },
  ]);
});
