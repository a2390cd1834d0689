import { randomUUID } from 'node:crypto';
import { createRow, starterSet, templateFields } from '@crewlark/core';
import type { Cafe } from './cafe';

const catering = templateFields.parse({
  title: 'Catering order',
  description: 'Coffee and pastries for an office, delivered and set up.',
  dueTime: '11:00',
  photoRequired: true,
  bonusPoints: 20,
  checklist: ['Confirm numbers and allergies', 'Print the invoice', 'Collect the flasks'],
  subtasks: [
    { title: 'Bake and box the pastries', checklist: ['Label the allergens'] },
    { title: 'Brew and fill the flasks' },
    { title: 'Deliver and set up' },
  ],
});

/** Most of the café's starter set, which leaves some to add, and one template of Maya's own. */
export async function seedTemplates(cafe: Cafe): Promise<void> {
  const starters = starterSet('cafe', 'en', []).map(({ template }) => template);
  const steps = [...starters.slice(0, 3), catering].map((fields) =>
    createRow('template', randomUUID(), fields),
  );
  await cafe.act('maya', cafe.on(-44, '10:00'), steps);
}
