import { expect, it } from 'vitest';
import { dialLink } from './phone';

it.each([
  ['+44 20 7946 0123', 'tel:+442079460123'],
  ['+44 (0)20 7946 0123', 'tel:+442079460123'],
  ['(+34) 600.12.34.56', 'tel:+34600123456'],
  ['(415) 555‑0132 Ext. 12', 'tel:4155550132,12'],
  ['Mobile 07700 900214, after 5pm', 'tel:07700900214'],
  ['ask at the desk', null],
])('dials “%s” as %s', (phone, link) => {
  expect(dialLink(phone)).toBe(link);
});
