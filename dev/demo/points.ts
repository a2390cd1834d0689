import { randomUUID } from 'node:crypto';
import { createRow, earlierOf, type Instant, instantAt, monthOf } from '@crewlark/core';
import type { Cafe } from './cafe';
import { OPENING_TIME } from './openingHours';
import type { Person } from './people';
import { assignTask, completeTask } from './work';

interface PastTask {
  dayOffset: number;
  to: Person;
  title: string;
  bonusPoints: number;
  isLate?: boolean;
}

interface Award {
  dayOffset: number;
  to: Person;
  amount: number;
  reason: string;
}

// Offsets below -35 are outside the sync window, so their statements load from the server.
const pastTasks: PastTask[] = [
  { dayOffset: -42, to: 'anna', title: 'Deep clean the ovens', bonusPoints: 30 },
  { dayOffset: -39, to: 'jonas', title: 'Recalibrate the grinders', bonusPoints: 20 },
  { dayOffset: -37, to: 'nia', title: 'Repaint the menu board', bonusPoints: 25 },
  { dayOffset: -36, to: 'jonas', title: 'Count the bar stock', bonusPoints: 20, isLate: true },
  { dayOffset: -33, to: 'theo', title: 'Clear out the cellar', bonusPoints: 30 },
  { dayOffset: -32, to: 'maya', title: 'Update the allergen sheet', bonusPoints: 15 },
];

const awards: Award[] = [
  { dayOffset: -38, to: 'theo', amount: 20, reason: 'Stayed late for the private party' },
  { dayOffset: -24, to: 'anna', amount: 40, reason: 'Top marks in the hygiene inspection' },
  { dayOffset: -15, to: 'nia', amount: 15, reason: 'A guest wrote in to thank her' },
  { dayOffset: -4, to: 'jonas', amount: 25, reason: 'Covered a shift at short notice' },
  { dayOffset: -3, to: 'anna', amount: 30, reason: 'Her lemon tart sold out every day' },
  { dayOffset: -2, to: 'jonas', amount: -5, reason: 'Recycling was marked done by mistake' },
  { dayOffset: -1, to: 'maya', amount: 20, reason: 'Trained everyone on the new till' },
];

/** Awarded on the first of the month, so that the leaderboard is never empty. */
const monthlyAwards: Omit<Award, 'dayOffset'>[] = [
  { to: 'anna', amount: 20, reason: 'Least food waste last month' },
  { to: 'jonas', amount: 15, reason: 'Most praised by guests last month' },
  { to: 'theo', amount: 10, reason: 'Never late last month' },
];

async function awardPoints(
  cafe: Cafe,
  { to, ...fields }: Omit<Award, 'dayOffset'>,
  at: Instant,
): Promise<void> {
  await cafe.act(to === 'maya' ? 'olivia' : 'maya', at, [
    createRow('pointsEntry', randomUUID(), { ...fields, memberId: cafe.members[to] }),
  ]);
}

export async function seedPoints(cafe: Cafe): Promise<void> {
  for (const { dayOffset, isLate, ...fields } of pastTasks) {
    const task = await assignTask(cafe, {
      ...fields,
      at: cafe.on(dayOffset, '08:00'),
      deadline: cafe.on(dayOffset, '16:00'),
    });
    await completeTask(cafe, task, cafe.on(dayOffset, isLate ? '17:10' : '14:30'));
  }
  for (const { dayOffset, ...award } of awards) {
    await awardPoints(cafe, award, cafe.on(dayOffset, '17:30'));
  }
  const firstOpening = instantAt(`${monthOf(cafe.now, cafe.zone)}-01`, OPENING_TIME, cafe.zone);
  for (const award of monthlyAwards) {
    await awardPoints(cafe, award, earlierOf(firstOpening, cafe.now));
  }
}
