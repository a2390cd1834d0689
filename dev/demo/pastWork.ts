import type { Cafe } from './cafe';
import { type Assignment, assignTask, completeTask } from './work';

const HISTORY_DAYS = 42;

// The lengths of these cycles are coprime, so no two weeks are alike.
const dailyTaskCounts = [4, 3, 5, 4, 6, 2, 4, 5];
const finishTimes = [
  '10:40',
  '12:15',
  '16:20',
  '11:05',
  '14:30',
  '09:50',
  '13:10',
  '12:45',
  '15:35',
  '10:20',
  '14:05',
];
const UNDATED_TASK_INTERVAL = 13;

const chores: Assignment[] = [
  { title: 'Polish the glassware', to: 'jonas', group: 'Bar', bonusPoints: 15 },
  { title: 'Rotate the dry stock', to: 'anna', group: 'Kitchen', bonusPoints: 10 },
  { title: 'Count the till float', to: 'maya', group: 'Floor', bonusPoints: 10 },
  { title: 'Clean the grinders', to: 'theo', group: 'Bar', bonusPoints: 10 },
  { title: 'Water the terrace plants', to: 'nia', group: 'Floor', bonusPoints: 5 },
  { title: 'Take out the recycling', to: 'jonas', group: 'Floor', bonusPoints: 5 },
  { title: 'Label the fridge containers', to: 'anna', group: 'Kitchen', bonusPoints: 5 },
];

const getCyclic = <Item>(items: Item[], index: number): Item =>
  items.at(index % items.length) as Item;

/** Six weeks of chores, most of them on time, so that points and reports have a history. */
export async function seedPastWork(cafe: Cafe): Promise<void> {
  const taskDays = Array.from({ length: HISTORY_DAYS }, (_, index) => index - HISTORY_DAYS).flatMap(
    (day) => Array<number>(getCyclic(dailyTaskCounts, day)).fill(day),
  );
  for (const [index, day] of taskDays.entries()) {
    const task = await assignTask(cafe, {
      ...getCyclic(chores, index),
      at: cafe.on(day, '08:00'),
      deadline: index % UNDATED_TASK_INTERVAL === 0 ? null : cafe.on(day, '15:00'),
    });
    await completeTask(cafe, task, cafe.on(day, getCyclic(finishTimes, index)));
  }
}
