import { editRow } from '@crewlark/core';
import type { Cafe } from './cafe';
import { assign, begin, comment, finish } from './work';

async function underWay(cafe: Cafe): Promise<void> {
  const opening = await assign(cafe, {
    title: 'Open the bar',
    to: 'jonas',
    group: 'Bar',
    repeatRule: 'daily',
    bonusPoints: 5,
    deadline: cafe.inHours(-2),
    checklist: ['Switch on the machine', 'Dial in the espresso', 'Fill the milk fridge'],
  });
  await finish(cafe, opening, cafe.minutesAgo(150));

  const restock = await assign(cafe, {
    title: 'Restock the bar',
    to: 'jonas',
    group: 'Bar',
    bonusPoints: 5,
    deadline: cafe.inHours(1.5),
    checklist: ['Syrups', 'Takeaway cups and lids', 'Tea tins', 'Sugar and stirrers'],
  });
  await begin(cafe, restock, cafe.minutesAgo(30), 2);
  await comment(cafe, restock, {
    by: 'maya',
    at: cafe.minutesAgo(15),
    text: 'The new lids are in the blue box.',
  });
}

async function needingAttention(cafe: Cafe): Promise<void> {
  const sink = await assign(cafe, {
    title: 'Fix leaking sink',
    to: 'nia',
    group: 'Kitchen',
    priority: 'high',
    photoRequired: true,
    bonusPoints: 10,
    deadline: cafe.inHours(2),
    checklist: ['Shut off the water', 'Replace the trap seal', 'Run water for two minutes'],
  });
  await begin(cafe, sink, cafe.minutesAgo(55), 1);
  await comment(cafe, sink, {
    by: 'nia',
    at: cafe.minutesAgo(35),
    kind: 'stuck',
    text: 'The spare seal is the wrong size.',
  });

  const storeroom = await assign(cafe, {
    title: 'Tidy the storeroom',
    to: 'theo',
    at: cafe.on(-5, '10:00'),
    deadline: cafe.on(-4),
  });
  for (const day of [-4, -3, -2]) {
    await cafe.act('theo', cafe.on(day, '17:00'), [
      editRow('task', storeroom.id, { postponedTo: cafe.on(day + 1) }),
    ]);
  }
}

async function ahead(cafe: Cafe): Promise<void> {
  await assign(cafe, {
    title: 'Clean terrace',
    to: 'maya',
    group: 'Floor',
    repeatRule: 'daily',
    bonusPoints: 10,
    deadline: cafe.inHours(3),
  });
  await assign(cafe, {
    title: 'Wipe the menu cards',
    group: 'Floor',
    bonusPoints: 5,
    deadline: cafe.on(0),
  });
  await assign(cafe, {
    title: 'Clean the pastry display',
    to: 'jonas',
    group: 'Floor',
    photoRequired: true,
    bonusPoints: 10,
    deadline: cafe.inHours(4),
  });
  await assign(cafe, {
    title: 'Order oat milk and paper cups',
    description: 'The supplier takes orders until noon.',
    to: 'jonas',
    group: 'Bar',
    repeatRule: 'weekly',
    deadline: cafe.on(2, '12:00'),
  });
  await assign(cafe, {
    title: 'Check the fridge temperatures',
    to: 'anna',
    group: 'Kitchen',
    repeatRule: 'daily',
    deadline: cafe.on(0),
  });
  await assign(cafe, {
    title: 'Renew the terrace permit',
    to: 'olivia',
    by: 'olivia',
    priority: 'high',
    deadline: cafe.on(6),
  });
  await assign(cafe, { title: 'Practise latte art', by: 'jonas', priority: 'low' });
}

export async function tasks(cafe: Cafe): Promise<void> {
  await underWay(cafe);
  await needingAttention(cafe);
  await ahead(cafe);
}
