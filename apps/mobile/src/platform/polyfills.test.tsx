import './polyfills';
import { instantAt, isTimeZone, timeOf } from '@crewlark/core';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/Bogota' }] }));

describe('Intl as phones have it', () => {
  it('is FormatJS, set to the zone of the phone', () => {
    expect(Intl.DateTimeFormat.polyfilled).toBe(true);
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('America/Bogota');
  });

  it.each([
    ['UTC', '12:00'],
    ['Europe/London', '13:00'],
    ['Europe/Kyiv', '15:00'],
    ['Asia/Kolkata', '17:30'],
    ['Asia/Kathmandu', '17:45'],
    ['America/St_Johns', '09:30'],
    ['America/Mexico_City', '06:00'],
  ])('tells the time in %s', (zone, time) => {
    expect(isTimeZone(zone)).toBe(true);
    expect(timeOf('2027-07-01T12:00:00.000Z', zone)).toBe(time);
  });

  it('follows a change of the clocks', () => {
    expect(instantAt('2027-03-27', '09:00', 'Europe/Madrid')).toBe('2027-03-27T08:00:00.000Z');
    expect(instantAt('2027-03-28', '09:00', 'Europe/Madrid')).toBe('2027-03-28T07:00:00.000Z');
  });

  it('speaks Spanish', () => {
    expect(new Intl.PluralRules('es').select(1_000_000)).toBe('many');
    expect(new Intl.NumberFormat('es').format(7.5)).toBe('7,5');
    expect(new Intl.DateTimeFormat('es', { month: 'long' }).format(Date.UTC(2027, 2, 10))).toBe(
      'marzo',
    );
  });
});
