import { HOUR, MINUTE } from '@crewlark/core';
import { createInstance } from 'i18next';
import { expect, it } from 'vitest';
import { en } from '../en';
import { es } from '../es';
import { createFormat } from './createFormat';

const i18n = createInstance();
await i18n.init({ resources: { en: { translation: en }, es: { translation: es } } });

const formatFor = ({ language = 'en', ...settings } = {}) =>
  createFormat(i18n.getFixedT(language), {
    language,
    timezone: 'Europe/Madrid',
    weekStartsOn: 1,
    today: '2027-03-10',
    uses24Hours: true,
    abroad: false,
    ...settings,
  });

const english = formatFor();
const spanish = formatFor({ language: 'es' });
const now = '2027-03-10T09:40:00.000Z';

it.each([
  ['2027-03-10T13:00:00.000Z', 'Today, 14:00', 'Hoy, 14:00'],
  ['2027-03-10T23:30:00.000Z', 'Tomorrow, 00:30', 'Mañana, 00:30'],
  ['2027-03-11T22:59:00.000Z', 'Tomorrow', 'Mañana'],
  ['2027-03-31T21:59:00.000Z', 'Wed 31 March', 'Mié 31 de marzo'],
  ['2028-01-03T08:00:00.000Z', 'Mon 3 January 2028, 09:00', 'Lun 3 de enero de 2028, 09:00'],
])('words the deadline %s in the workspace’s zone', (deadline, inEnglish, inSpanish) => {
  expect([english.deadline(deadline), spanish.deadline(deadline)]).toEqual([inEnglish, inSpanish]);
});

it.each([
  ['2027-03-08', '2027-03-14', '8 – 14 March'],
  ['2027-03-29', '2027-04-04', '29 Mar – 4 Apr'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
  ['2026-03-30', '2026-04-05', '30 Mar – 5 Apr 2026'],
])('words the days from %s to %s', (from, to, words) => {
  expect(english.dayRange(from, to)).toBe(words);
});

it('follows a 12-hour clock through midnight and noon', () => {
  const { wallTime, shortTime } = formatFor({ uses24Hours: false });
  expect(['00:05', '12:00', '17:30'].map(wallTime)).toEqual(['12:05 AM', '12:00 PM', '5:30 PM']);
  expect(['2027-03-10T08:00:00.000Z', now].map(shortTime)).toEqual(['9am', '10:40am']);
});

it('words spans of time', () => {
  expect(english.late('2027-03-10T09:00:00.000Z', now)).toBe('40 min late');
  expect(english.left('2027-03-10T16:00:00.000Z', now)).toBe('6 h 20 min left');
  expect(spanish.duration(49 * HOUR)).toBe('2 días');
  expect(spanish.hours(37 * HOUR + 30 * MINUTE)).toBe('37,5 h');
});

it.each([
  ['2027-03-10T09:40:30.000Z', 'Just now'],
  ['2027-03-10T09:35:00.000Z', '5 min ago'],
  ['2027-03-10T06:10:00.000Z', '3 h ago'],
  ['2027-03-09T20:00:00.000Z', 'Yesterday, 21:00'],
])('says how long ago %s was', (instant, words) => {
  expect(english.ago(instant, now)).toBe(words);
});

it('names the zone only where the device is in another', () => {
  expect(english.zoneNote).toBeUndefined();
  expect(formatFor({ abroad: true, timezone: 'America/New_York' }).zoneNote).toBe(
    'Times are in New York time',
  );
});
