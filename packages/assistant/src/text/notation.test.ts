import { expect, test } from 'vitest';
import { compileList, compilePattern } from './notation';

function findMatch(list, text) {
  const source = compileList('list', { lists: { list }, inflection: /s/, suffix: /s/ });
  return compilePattern(source).exec(` ${text}`)?.[0].trim();
}

test.each([
  ['add', 'address', undefined],
  ['to | today', 'today', 'today'],
  ['add [to]', 'add towels', 'add'],
  ['add &(to)', 'add towels', undefined],
  ['add !(to)', 'add towels', 'add'],
  ['=(by) noon', 'by noon', 'noon'],
  ['=(by) noon', 'nearby noon', undefined],
])('the list "%s" matches only whole words of "%s"', (list, text, expected) => {
  expect(findMatch(list, text)).toBe(expected);
});
