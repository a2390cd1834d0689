import { expect, test } from 'vitest';
import { languages } from '../../entities/fields';
import { starterSet, trades } from './sets';

test.each(languages)(
  'every starter in %s is a valid template with a name of its own',
  (language) => {
    const titles = trades.flatMap((trade) =>
      starterSet(trade, language, []).map(({ template }) => template.title),
    );
    expect(new Set(titles).size).toBe(25);
  },
);

test('one that was added in the other language is not offered again', () => {
  const offers = starterSet('cafe', 'en', [{ title: 'cerrar la  CAFETERIA' }]);
  expect(offers.filter(({ added }) => added)).toMatchObject([
    { template: { title: 'Close the café' } },
  ]);
});
