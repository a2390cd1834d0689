import type { Runtime } from '@crewlark/server/runtime';
import { Cafe } from './cafe';
import { seedNotices } from './notices';
import { seedPoints } from './points';
import { seedPastWork } from './pastWork';
import { proof } from './proof';
import { requests } from './requests';
import { seedShifts } from './shifts';
import { seedStaffing } from './staffing';
import { tasks } from './tasks';
import { teamwork } from './teamwork';
import { templates } from './templates';
import { seedVoiceCommands } from './voice';

const scenes: ((cafe: Cafe) => Promise<void>)[] = [
  // Oldest first.
  templates,
  seedPastWork,
  seedStaffing,
  seedPoints,
  requests,
  teamwork,
  tasks,
  proof,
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
  for (const scene of scenes) await scene(cafe);
}
