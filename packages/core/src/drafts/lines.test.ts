import { expect, test } from 'vitest';
import { listLines } from './lines';

test('a pasted list loses its markers, blank lines and any kind of line end', () => {
  const pasted =
    '- Milk\r\n\r\n  * Cups \r•\tLids\n1. Tea\n12) Sugar\n(3) Jam\n2.- Sal\n- [x] Ice\n✔️ Oil\n-';
  expect(listLines(pasted)).toEqual([
    'Milk',
    'Cups',
    'Lids',
    'Tea',
    'Sugar',
    'Jam',
    'Sal',
    'Ice',
    'Oil',
  ]);
});

test.each([
  '-18 °C in the freezer',
  '1.5 litres of milk',
  '2 boxes',
  '+34 600 123 456',
  '10:30 call',
])('"%s" has no marker', (line) => expect(listLines(line)).toEqual([line]));
