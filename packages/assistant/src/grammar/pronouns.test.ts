import { expect, test } from 'vitest';
import { parseLabelled } from '../test/fixture';

test.each([
  ['en', 'the gate is done, and ask Liam to paint it', 'Paint the gate'],
  ['en', 'the bins are done, and ask Mark to bring them back', 'Bring the bins back'],
  ['en', 'ask Liam to empty the fridge and tell Mark to restock it', 'Restock the fridge'],
  ['en', 'the tap is dripping, add a task to fix it', 'Fix the tap'],
  ['es', 'ya he regado las macetas, dile a Liam que las mueva mañana', 'Mover las macetas'],
])('%s: resolves the pronoun in: %s', (language, transcript, expectedTitle) => {
  expect(parseLabelled(language, transcript).at(-1).title).toBe(expectedTitle);
});
