import { describe, expect, it } from 'vitest';
import { excerpt, findRows } from './results';
import { clientText, matches, parseSearch, searchText } from './search';

const request = (fields) => ({
  clientName: 'Ada',
  clientPhone: null,
  address: null,
  description: '',
  ...fields,
});
const finds = (typed, row) => matches(parseSearch(typed), searchText(row));

describe('search', () => {
  it.each([
    ['cafe lumiere', 'Café Lumière'.normalize('NFC')],
    ['cafe lumiere', 'Café Lumière'.normalize('NFD')],
    ['CAFÉ'.normalize('NFD'), 'Cafe Lumiere'],
    ['салон', 'Салон Весна'],
    ['οδος', 'ΟΔΌΣ Ερμού'],
    ['strasse', 'Bäckerei Hauptstraße'],
    ['  lumi   caf ', 'Café Lumière'],
    ["o'brien", 'O’Brien & Sons'],
  ])('“%s” finds the client “%s”', (typed, clientName) => {
    expect(finds(typed, request({ clientName }))).toBe(true);
  });

  it('wants every word, wherever it stands', () => {
    const task = { title: 'Fix sink', description: 'Second floor' };
    expect(finds('floor sink', task)).toBe(true);
    expect(finds('floor tap', task)).toBe(false);
  });

  it.each([
    ['79460123', '+44 20 7946 0123', true],
    ['(020) 7946-0123', '+44 20 7946 0123', true],
    ['\u202a+44 20 7946 0123\u202c', '020 7946 0123', true],
    ['7946 0124', '+44 20 7946 0123', false],
    ['007', '+44 20 7946 0123', false],
  ])('“%s” against the number %s: %s', (typed, clientPhone, found) => {
    expect(matches(parseSearch(typed), clientText(request({ clientPhone })))).toBe(found);
  });

  it('lists a match in the title ahead of one in the description', () => {
    const tasks = [
      { title: 'Buy seals', description: 'For the sink' },
      { title: 'Mop', description: null },
      { title: 'Fix sink', description: null },
    ];
    expect(findRows(tasks, parseSearch('sink'))).toEqual([tasks[2], tasks[0]]);
  });

  it('quotes a long text from just before the match', () => {
    const text = 'Breakfast for 25 people\nFour are vegan. Bring two CAFÉ urns.';
    expect(excerpt(text, parseSearch('cafe'))).toBe('…vegan. Bring two CAFÉ urns.');
  });
});
