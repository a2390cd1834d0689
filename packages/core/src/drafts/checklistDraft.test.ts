import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTeam } from '../test/team';
import { checklistDraft, checklistSteps, draftOfChecklist } from './checklistDraft';

const item = (text) => ({ id: randomUUID(), text });

function openEditor(texts) {
  const team = createTeam();
  const taskId = team.manager.create('task', { title: 'Close', assigneeId: team.ana.id });
  for (const text of texts) team.manager.create('checklistItem', { taskId, text });
  const before = draftOfChecklist(team, taskId);
  const save = (after) => team.manager.do(checklistSteps(team, taskId, { before, after }));
  return { team, taskId, before, save, saved: () => draftOfChecklist(team, taskId) };
}

test('any mix of adding, moving and deleting is saved as it was shown', () => {
  const picks = fc.shuffledSubarray([0, 1, 2, 3, 4, 5]);
  fc.assert(
    fc.property(picks, (places) => {
      const { before, save, saved } = openEditor(['a', 'b', 'c', 'd']);
      const after = places.map((place) => before[place] ?? item(`new ${place}`));
      save(after);
      expect(saved()).toEqual(after);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('what others ticked, reworded, added and deleted meanwhile stands', () => {
  const { team, taskId, before, save, saved } = openEditor(['Till', 'Bins', 'Lights', 'Door']);
  const [till, bins, lights, door] = before;
  team.ana.edit('checklistItem', till.id, { done: true });
  team.owner.edit('checklistItem', bins.id, { text: 'Bins and glass' });
  team.owner.remove('checklistItem', lights.id);
  team.owner.create('checklistItem', { taskId, text: 'Alarm' });

  save([door, { ...till, text: 'Cash up' }, lights, bins]);

  expect(saved().map(({ text }) => text)).toEqual(['Door', 'Cash up', 'Bins and glass', 'Alarm']);
  expect(team.get('checklistItem', till.id).done).toBe(true);
});

test('an item can be swapped in a full checklist', () => {
  const { before, save, saved } = openEditor(Array.from({ length: 100 }, (_, n) => `Item ${n}`));
  save([...before.slice(1), item('Last')]);
  expect(saved().at(99).text).toBe('Last');
});

test('emptied items are dropped, and do not count towards the limit', () => {
  const full = Array.from({ length: 100 }, () => item('Wipe'));
  expect(checklistDraft.parse([item('  '), ...full])).toEqual(full);
  expect(checklistDraft.safeParse([item('One more'), ...full]).success).toBe(false);
});
