import { expect, test } from 'vitest';
import { parseLabelled } from '../../test/fixture';

const liamsShift = { member: 'Liam Doyle', start: '2027-05-14T08:00' };
const ownThursdayShift = { member: 'Nora Field', start: '2027-05-13T09:00' };
const ownSaturdayShift = { member: 'Nora Field', start: '2027-05-15T10:00' };

test.each([
  ['en', 'Add a shift for Mark on Monday, 12 noon to 8.', '2027-05-17T12:00', '2027-05-17T20:00'],
  ['en', 'put mark on friday nine to five', '2027-05-14T09:00', '2027-05-14T17:00'],
  ['en', 'New shift, Mark, May 20th, 12:00 to 20:00.', '2027-05-20T12:00', '2027-05-20T20:00'],
  ['en', 'give mark a six hour shift tomorrow from 8 am', '2027-05-13T08:00', '2027-05-13T14:00'],
  ['en', 'Mark is working Friday night, ten till six.', '2027-05-14T22:00', '2027-05-15T06:00'],
  ['es', 'pon a mark el viernes de diez a dos', '2027-05-14T10:00', '2027-05-14T14:00'],
  [
    'es',
    'Mark entra el lunes a las ocho y sale a las cuatro.',
    '2027-05-17T08:00',
    '2027-05-17T16:00',
  ],
])('%s: creates a shift from: %s', (language, transcript, startAt, endAt) => {
  expect(parseLabelled(language, transcript)).toEqual([
    { type: 'shift.create', member: 'Mark Petrov', startAt, endAt },
  ]);
});

test('creates one shift for each day of a range', () => {
  const actions = parseLabelled('en', 'schedule Mark Monday to Wednesday, 7 to 3');
  expect(actions.map(({ startAt }) => startAt)).toEqual([
    '2027-05-17T07:00',
    '2027-05-18T07:00',
    '2027-05-19T07:00',
  ]);
});

test('reports missing hours', () => {
  expect(parseLabelled('en', 'add a shift for Mark')).toEqual([
    { type: 'shift.create', member: 'Mark Petrov', missing: ['startAt', 'endAt'] },
  ]);
});

test.each([
  ['en', "Liam's Friday shift should end at 2 p.m.", { endAt: '2027-05-14T14:00' }],
  ['en', 'have liam come in an hour later on friday', { startAt: '2027-05-14T09:00' }],
  ['en', "move Liam's shift to Sunday", { startAt: '2027-05-16T08:00', endAt: '2027-05-16T16:00' }],
  ['en', "Give Liam's Friday shift to Mark.", { member: 'Mark Petrov' }],
  ['en', "Liam's not starting till ten on Friday", { startAt: '2027-05-14T10:00' }],
  ['en', 'liam has to take off at one on friday', { endAt: '2027-05-14T13:00' }],
  ['es', 'liam no entra hasta las diez el viernes', { startAt: '2027-05-14T10:00' }],
  ['es', 'Liam empieza a las nueve el viernes.', { startAt: '2027-05-14T09:00' }],
  ['es', 'alarga hora y media el turno de liam', { endAt: '2027-05-14T17:30' }],
  ['es', 'Iñaki cubre a Liam el viernes.', { member: 'Iñaki Beltrán' }],
])('%s: updates a shift from: %s', (language, transcript, fields) => {
  expect(parseLabelled(language, transcript)).toEqual([
    { type: 'shift.update', shift: liamsShift, ...fields },
  ]);
});

test.each([
  ['en', 'cancel liams shift'],
  ['en', 'Take Liam off the rota on Friday.'],
  ['en', 'give liam friday off'],
  ['es', 'Borra el turno de Liam del viernes.'],
  ['es', 'liam libra el viernes'],
])('%s: deletes a shift from: %s', (language, transcript) => {
  expect(parseLabelled(language, transcript)).toEqual([
    { type: 'shift.delete', shift: liamsShift },
  ]);
});

test.each([
  ['en', 'Can anyone cover my Saturday shift?', undefined],
  ['en', 'swap my saturday shift with liam', 'Liam Doyle'],
  ['es', '¿Quién me cubre el sábado?', undefined],
  ['es', 'Necesito que alguien tome mi turno del sábado.', undefined],
  ['es', 'pidele a liam que me cambie el turno del sabado', 'Liam Doyle'],
])('%s: requests a swap from: %s', (language, transcript, member) => {
  expect(parseLabelled(language, transcript)).toEqual([
    { type: 'shift.swap', shift: ownSaturdayShift, member },
  ]);
});

test.each([
  ['en', "I can't work tomorrow."],
  ['en', 'decline my next shift'],
  ['es', 'Rechaza mi turno del jueves.'],
  ['es', 'no voy a poder venir mañana'],
])('%s: declines a shift from: %s', (language, transcript) => {
  expect(parseLabelled(language, transcript)).toEqual([
    { type: 'shift.decline', shift: ownThursdayShift },
  ]);
});

test('offers a choice when no day identifies the shift', () => {
  expect(parseLabelled('en', 'decline my shift')).toEqual([
    { type: 'shift.decline', shift: { choices: [ownThursdayShift, ownSaturdayShift] } },
  ]);
});

test.each([
  ['en', 'Add a shift for Mark on Friday'],
  ['es', 'Crea un turno para Mark el viernes'],
])('%s: keeps the day of a shift without hours', (language, transcript) => {
  expect(parseLabelled(language, transcript)).toEqual([
    {
      type: 'shift.create',
      member: 'Mark Petrov',
      day: '2027-05-14',
      missing: ['startAt', 'endAt'],
    },
  ]);
});

test.each([
  ['en', "knock an hour off the end of Liam's shift", { endAt: '2027-05-14T15:00' }],
  ['en', "take an hour off the start of Liam's shift", { startAt: '2027-05-14T09:00' }],
  ['en', "add an hour to the start of Liam's shift", { startAt: '2027-05-14T07:00' }],
  ['es', 'quítale una hora al final del turno de Liam', { endAt: '2027-05-14T15:00' }],
])('%s: changes the length of the shift in: %s', (language, transcript, expected) => {
  expect(parseLabelled(language, transcript)).toMatchObject([expected]);
});

test.each([
  ["delete my shift tomorrow and Liam's on Friday", ['shift.delete', 'shift.delete']],
  ['decline my shift tomorrow and swap the Saturday one', ['shift.decline', 'shift.swap']],
])('reads a second shift without its noun in: %s', (transcript, expectedTypes) => {
  expect(parseLabelled('en', transcript).map(({ type }) => type)).toEqual(expectedTypes);
});

test.each([
  ['el sábado no podré trabajar viene mi hermana', 'shift.decline', ownSaturdayShift],
  ['tengo que decir que no al turno del sábado', 'shift.decline', ownSaturdayShift],
  ['¿podría alguien quedarse con mi turno de mañana?', 'shift.swap', ownThursdayShift],
  ['no hace falta que Liam venga el viernes', 'shift.delete', liamsShift],
])('es: reads the indirect request: %s', (transcript, type, shift) => {
  expect(parseLabelled('es', transcript)).toEqual([{ type, shift }]);
});
