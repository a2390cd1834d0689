import { editRow } from '@crewlark/core';
import type { Cafe } from './cafe';
import { getEarlyBarista } from './rota';
import { addComment, assignTask, completeTask, startTask } from './work';

/** A daily group task. The latest instance is done, and the next waits to be taken. */
async function seedOpeningTask(cafe: Cafe): Promise<void> {
  const finishTime = '07:26';
  const dayOffset = cafe.on(0, finishTime) <= cafe.now ? 0 : -1;
  const task = await assignTask(cafe, {
    title: 'Open the bar',
    group: 'Bar',
    repeatRule: 'daily',
    bonusPoints: 5,
    at: cafe.on(-2, '16:00'),
    deadline: cafe.on(dayOffset, '07:30'),
    checklist: ['Switch on the machine', 'Dial in the espresso', 'Fill the milk fridge'],
  });
  await completeTask(
    cafe,
    { ...task, to: getEarlyBarista(cafe, dayOffset) },
    cafe.on(dayOffset, finishTime),
  );
}

async function seedTaskInProgress(cafe: Cafe): Promise<void> {
  const restock = await assignTask(cafe, {
    title: 'Restock the bar',
    to: 'jonas',
    group: 'Bar',
    bonusPoints: 5,
    deadline: cafe.getNearDeadline(1.5),
    checklist: ['Syrups', 'Takeaway cups and lids', 'Tea tins', 'Sugar and stirrers'],
  });
  await startTask(cafe, restock, cafe.getRecentInstant(30), 2);
  await addComment(cafe, restock, {
    by: 'maya',
    at: cafe.getRecentInstant(15),
    text: 'The new lids are in the blue box.',
  });
}

async function seedProblemTasks(cafe: Cafe): Promise<void> {
  const sink = await assignTask(cafe, {
    title: 'Fix leaking sink',
    to: 'nia',
    group: 'Kitchen',
    priority: 'high',
    photoRequired: true,
    bonusPoints: 10,
    deadline: cafe.getNearDeadline(2),
    checklist: ['Shut off the water', 'Replace the trap seal', 'Run water for two minutes'],
  });
  await startTask(cafe, sink, cafe.getRecentInstant(55), 1);
  await addComment(cafe, sink, {
    by: 'nia',
    at: cafe.getRecentInstant(35),
    kind: 'stuck',
    text: 'The spare seal is the wrong size.',
  });

  const storeroom = await assignTask(cafe, {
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

async function seedUpcomingTasks(cafe: Cafe): Promise<void> {
  await assignTask(cafe, {
    title: 'Clean terrace',
    to: 'maya',
    group: 'Floor',
    repeatRule: 'daily',
    bonusPoints: 10,
    deadline: cafe.getNearDeadline(3),
  });
  await assignTask(cafe, {
    title: 'Wipe the menu cards',
    group: 'Floor',
    bonusPoints: 5,
    deadline: cafe.on(0),
  });
  await assignTask(cafe, {
    title: 'Clean the pastry display',
    to: 'jonas',
    group: 'Floor',
    photoRequired: true,
    bonusPoints: 10,
    deadline: cafe.getNearDeadline(4),
  });
  await assignTask(cafe, {
    title: 'Order oat milk and paper cups',
    description: 'The supplier takes orders until noon.',
    to: 'jonas',
    group: 'Bar',
    repeatRule: 'weekly',
    deadline: cafe.on(2, '12:00'),
  });
  await assignTask(cafe, {
    title: 'Check the fridge temperatures',
    to: 'anna',
    group: 'Kitchen',
    repeatRule: 'daily',
    deadline: cafe.on(0),
  });
  await assignTask(cafe, {
    title: 'Renew the terrace permit',
    to: 'olivia',
    by: 'olivia',
    priority: 'high',
    deadline: cafe.on(6),
  });
  await assignTask(cafe, { title: 'Practise latte art', by: 'jonas', priority: 'low' });
}

export async function seedTasks(cafe: Cafe): Promise<void> {
  await seedOpeningTask(cafe);
  await seedTaskInProgress(cafe);
  await seedProblemTasks(cafe);
  await seedUpcomingTasks(cafe);
}
