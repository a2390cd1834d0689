import type { Runtime } from '@crewlark/server/runtime';
import { Cafe } from './cafe';
import { seedNotices } from './notices';
import { seedPoints } from './points';
import { seedPastWork } from './pastWork';
import { seedProof } from './proof';
import { seedRequests } from './requests';
import { seedShifts } from './shifts';
import { seedStaffing } from './staffing';
import { seedTasks } from './tasks';
import { seedTeamwork } from './teamwork';
import { seedTemplates } from './templates';
import { seedVoiceCommands } from './voice';

const seeders: ((cafe: Cafe) => Promise<void>)[] = [
  // Oldest first.
  seedTemplates,
  seedPastWork,
  seedStaffing,
  seedPoints,
  seedRequests,
  seedTeamwork,
  seedTasks,
  seedProof,
  seedShifts,
  seedVoiceCommands,
  // Must run last: it processes the notices that the other seeds create.
  seedNotices,
];

/** Fills a database that nobody has signed in to with the demo café, dated from today. */
export async function seedDemoOnce(runtime: Runtime, zone: string): Promise<void> {
  const { rowCount } = await runtime.pool.query('SELECT FROM account LIMIT 1');
  if (rowCount) return;
  const cafe = new Cafe(runtime, zone);
  await cafe.open();
  for (const runSeeder of seeders) await runSeeder(cafe);
}
