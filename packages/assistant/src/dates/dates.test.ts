import { expect, test } from 'vitest';
import { parseLabelled } from '../test/fixture';

const commands = { en: 'add a task to check the boiler', es: 'crea una tarea revisar la caldera' };

const parseDeadline = (language, phrase, worldOverrides) =>
  parseLabelled(language, `${commands[language]} ${phrase}`, worldOverrides)[0].deadline;

// Spoken on Wednesday 12 May 2027 at 10:00.
test.each([
  ['today', 'hoy', '2027-05-12T23:59'],
  ['at five', 'a las cinco', '2027-05-12T17:00'],
  ['tonight at ten', 'esta noche a las diez', '2027-05-12T22:00'],
  ['tomorrow morning', 'mañana por la mañana', '2027-05-13T12:00'],
  ['this time tomorrow', 'mañana a esta hora', '2027-05-13T10:00'],
  ['tomorrow at half past eight', 'mañana a las ocho y media', '2027-05-13T08:30'],
  [
    'the day after tomorrow at quarter to four',
    'pasado mañana a las cuatro menos cuarto',
    '2027-05-14T15:45',
  ],
  ['on Sunday', 'el domingo', '2027-05-16T23:59'],
  ['next Sunday', 'el próximo domingo', '2027-05-23T23:59'],
  ['Wednesday at 8 am', 'el miércoles a las 8 de la mañana', '2027-05-19T08:00'],
  ['a week on Friday', 'el viernes en ocho', '2027-05-21T23:59'],
  ['on the third', 'el día tres', '2027-06-03T23:59'],
  ['March twenty first', 'el veintiuno de marzo', '2028-03-21T23:59'],
  ['by the first Monday in June', 'el primer lunes de junio', '2027-06-07T23:59'],
  ['by the end of the month', 'antes de fin de mes', '2027-05-31T23:59'],
  ['mid June', 'a mediados de junio', '2027-06-15T23:59'],
  ['by Christmas Eve', 'para Nochebuena', '2027-12-24T23:59'],
  ["by Valentine's Day", 'para San Valentín', '2028-02-14T23:59'],
  ['in an hour and a half', 'en hora y media', '2027-05-12T11:30'],
  ['in three business days', 'en tres días hábiles', '2027-05-17T23:59'],
  ['in a month and a half', 'dentro de mes y medio', '2027-06-27T23:59'],
  ['three days before June 10', 'tres días antes del 10 de junio', '2027-06-07T23:59'],
  ['on 6/7 at 14:30', 'el 6/7 a las 14:30', '2027-07-06T14:30'],
  ['in an hour and a quarter', 'en hora y cuarto', '2027-05-12T11:15'],
  ['in two and three quarter hours', 'en dos horas y tres cuartos', '2027-05-12T12:45'],
  ['in 1.25 hours', 'en 1.25 horas', '2027-05-12T11:15'],
  ['in 1h30', 'en 1h30', '2027-05-12T11:30'],
  ['in a day and a half', 'en día y medio', '2027-05-13T22:00'],
  ['Monday in two weeks', 'el lunes de dentro de dos semanas', '2027-05-24T23:59'],
  ['in three weeks on Thursday', 'dentro de tres semanas el jueves', '2027-06-03T23:59'],
  ['tomorrow week', 'de mañana en ocho', '2027-05-20T23:59'],
  ['not this Friday but the next', 'este viernes no, el siguiente', '2027-05-21T23:59'],
  ['the day before the 20th', 'la víspera del 20', '2027-05-19T23:59'],
  ['the fourth Monday of June', 'el cuarto lunes de junio', '2027-06-28T23:59'],
  ['the last working day of July', 'el último día hábil de julio', '2027-07-30T23:59'],
  ['tomorrow an hour before noon', 'mañana una hora antes del mediodía', '2027-05-13T11:00'],
  ['Thursday fortnight', 'el jueves en quince', '2027-05-27T23:59'],
  ['two Fridays from now', 'dentro de dos viernes', '2027-05-28T23:59'],
  ['five to five today', 'hoy a las cinco menos cinco', '2027-05-12T16:55'],
  ['today from ten to five', 'hoy de diez a cinco', '2027-05-12T17:00'],
  ['the Tuesday before Christmas', 'el martes antes de Navidad', '2027-12-21T23:59'],
  ['the first Monday after the 20th', 'el primer lunes después del 20', '2027-05-24T23:59'],
  ['the day after next Tuesday', 'el día después del próximo martes', '2027-05-19T23:59'],
  ['around sixish on Saturday', 'el sábado tipo seis', '2027-05-15T18:00'],
  ['the morning of the 23rd at eight', 'la mañana del 23 a las ocho', '2027-05-23T08:00'],
  ['Friday night 9', 'el viernes de noche a las 9', '2027-05-14T21:00'],
  ['the penultimate day of the month', 'el penúltimo día del mes', '2027-05-30T23:59'],
  ['before June is out', 'antes de que acabe junio', '2027-06-30T23:59'],
  ['next month 21st', 'el vigésimo primero de junio', '2027-06-21T23:59'],
  ['next year on June 3', 'el año que viene el 3 de junio', '2028-06-03T23:59'],
  ['June 3rd twenty twenty eight', 'el 3 de junio del 28', '2028-06-03T23:59'],
  ['after two hours', 'al cabo de dos horas', '2027-05-12T12:00'],
  ['on February 31st', 'el 31 de febrero', undefined],
])('resolves "%s" and "%s" to %s', (english, spanish, expected) => {
  expect([parseDeadline('en', english), parseDeadline('es', spanish)]).toEqual([
    expected,
    expected,
  ]);
});

test('reads the month first for English in an American timezone', () => {
  expect(parseDeadline('en', 'on 6/7', { timezone: 'America/Chicago' })).toBe('2027-06-07T23:59');
});

test('counts days in the workspace timezone', () => {
  const afterMidnight = { timezone: 'Pacific/Auckland', now: '2027-05-12T00:30' };
  expect(parseDeadline('en', 'tomorrow', afterMidnight)).toBe('2027-05-13T23:59');
});

test('counts hours as elapsed time across a daylight saving change', () => {
  expect(parseDeadline('en', 'in 24 hours', { now: '2027-03-27T10:00' })).toBe('2027-03-28T11:00');
});

test.each([
  ['en', 'by Easter'],
  ['en', 'the Friday after Easter'],
  ['en', 'on Monday or Tuesday'],
  ['en', 'on June 31st'],
  ['en', 'three Mondays from now'],
  ['es', 'dentro de tres lunes'],
  ['es', 'para Semana Santa'],
  ['es', 'el lunes o el martes'],
  ['es', 'el 31 de junio'],
])('%s: reports the deadline as missing for the unresolved date "%s"', (language, phrase) => {
  const [action] = parseLabelled(language, `${commands[language]} ${phrase}`);
  expect(action.missing).toEqual(['deadline']);
});

test('reports the deadline as missing for a postponement to an unresolved date', () => {
  expect(parseLabelled('en', 'postpone the towels to Monday or Tuesday')).toEqual([
    { type: 'task.postpone', task: 'Wash the towels', missing: ['deadline'] },
  ]);
});
