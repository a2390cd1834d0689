import type { Cafe } from './cafe';
import { assign, type Assignment, finish } from './work';

const DAYS = 20;

const chores: Assignment[] = [
  { title: 'Polish the glassware', to: 'jonas', group: 'Bar', bonusPoints: 15 },
  { title: 'Rotate the dry stock', to: 'anna', group: 'Kitchen', bonusPoints: 10 },
  { title: 'Count the till float', to: 'maya', group: 'Floor', bonusPoints: 10 },
  { title: 'Clean the grinders', to: 'theo', group: 'Bar', bonusPoints: 10 },
  { title: 'Water the terrace plants', to: 'nia', group: 'Floor', bonusPoints: 5 },
  { title: 'Take out the recycling', to: 'jonas', group: 'Floor', bonusPoints: 5 },
  { title: 'Label the fridge containers', to: 'anna', group: 'Kitchen', bonusPoints: 5 },
];

/** Three chores a day, most of them on time, so that points and reports have a past. */
export async function pastWork(cafe: Cafe): Promise<void> {
  for (let turn = 0; turn < DAYS * 3; turn++) {
    const day = Math.floor(turn / 3) - DAYS;
    const chore = chores[turn % chores.length] as Assignment;
    const task = await assign(cafe, {
      ...chore,
      at: cafe.on(day, '08:00'),
      deadline: cafe.on(day, '15:00'),
    });
    await finish(cafe, task, cafe.on(day, turn % 5 === 3 ? '16:20' : `1${turn % 4}:40`));
  }
}
