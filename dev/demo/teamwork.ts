import { editRow } from '@crewlark/core';
import type { Cafe } from './cafe';
import { addComment, assignTask, completeTask, startTask } from './work';

async function seedTaskWithSubtasks(cafe: Cafe): Promise<void> {
  const launch = await assignTask(cafe, {
    title: 'Launch the new brunch menu',
    description:
      'Everything has to be on the tables before we open. Prices are in the green folder.',
    to: 'jonas',
    group: 'Floor',
    bonusPoints: 20,
    deadline: cafe.on(3, '09:00'),
    checklist: ['Proofread the menu', 'Put the new prices in the till', 'Write the chalkboard'],
  });
  const part = { parentTaskId: launch.id, bonusPoints: 5 };
  const tasting = await assignTask(cafe, {
    ...part,
    title: 'Cook a tasting for the team',
    to: 'anna',
    deadline: cafe.on(-1, '16:00'),
  });
  await assignTask(cafe, {
    ...part,
    title: 'Collect the menus from the printer',
    to: 'theo',
    deadline: cafe.on(2, '15:00'),
  });
  await startTask(cafe, launch, cafe.on(-1, '14:40'), 1);
  await completeTask(cafe, tasting, cafe.on(-1, '15:20'));
  await addComment(cafe, launch, {
    by: 'jonas',
    at: cafe.on(-1, '15:45'),
    text: 'Is the shakshuka 9.50 or 10.50? The folder has both.',
  });
  await addComment(cafe, launch, {
    by: 'maya',
    at: cafe.on(-1, '16:05'),
    text: '10.50, with bread.',
  });
}

/** A daily task that was skipped once and then forgotten, so it offers "Do today's". */
async function seedStaleRepeat(cafe: Cafe): Promise<void> {
  const plants = await assignTask(cafe, {
    title: 'Water the terrace plants',
    to: 'jonas',
    group: 'Floor',
    repeatRule: 'daily',
    at: cafe.on(-5, '09:00'),
    deadline: cafe.on(-4),
  });
  await cafe.act('jonas', cafe.on(-2, '09:30'), [editRow('task', plants.id, { skip: true })]);
}

export async function seedTeamwork(cafe: Cafe): Promise<void> {
  await seedStaleRepeat(cafe);
  await seedTaskWithSubtasks(cafe);
}
