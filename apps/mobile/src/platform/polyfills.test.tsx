import './polyfills';
import { instantAt, isTimeZone, timeOf } from '@crewlark/core';

it('selects Spanish plural forms with the polyfill', () => {
  expect(Intl.PluralRules.polyfilled).toBe(true);
  expect(new Intl.PluralRules('es').select(1_000_000)).toBe('many');
});

describe('time zones without Intl.DateTimeFormat', () => {
  beforeAll(() => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new RangeError('Incorrect timeZone information provided');
    });
  });

  it.each([
    ['UTC', '12:00'],
    ['Europe/London', '13:00'],
    ['Europe/Kyiv', '15:00'],
    ['Asia/Kolkata', '17:30'],
    ['asia/kathmandu', '17:45'],
    ['America/St_Johns', '09:30'],
    ['America/Mexico_City', '06:00'],
  ])('converts an instant to the local time in %s', (zone, expectedTime) => {
    expect(timeOf('2027-07-01T12:00:00.000Z', zone)).toBe(expectedTime);
  });

  it('applies a daylight saving transition', () => {
    expect(instantAt('2027-03-27', '09:00', 'Europe/Madrid')).toBe('2027-03-27T08:00:00.000Z');
    expect(instantAt('2027-03-28', '09:00', 'Europe/Madrid')).toBe('2027-03-28T07:00:00.000Z');
  });

  it('accepts every zone that Node lists', () => {
    expect(Intl.supportedValuesOf('timeZone').filter((zone) => !isTimeZone(zone))).toEqual([]);
  });

  it.each(['Mars/Olympus', '+01:00', ''])('rejects "%s"', (zone) => {
    expect(isTimeZone(zone)).toBe(false);
  });
});
