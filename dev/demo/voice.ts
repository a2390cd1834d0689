import { randomUUID } from 'node:crypto';
import { buildActionSteps, buildResolveStep } from '@crewlark/core';
import { tryRule } from '@crewlark/server/services/sync/writing';
import { parseCommand } from '@crewlark/server/services/voice/parseCommand';
import type { Cafe } from './cafe';
import { demoPeople, type Person } from './people';

interface DemoCommand {
  person: Person;
  transcript: string;
  minutesAgo: number;
  isConfirmed?: boolean;
}

const createCommands = (freeWeekday: string): DemoCommand[] => [
  {
    person: 'maya',
    transcript: 'Remind me to call the window cleaner in three days',
    minutesAgo: 130,
    isConfirmed: true,
  },
  {
    person: 'jonas',
    transcript: 'Remind me to bring the spare keys in two days',
    minutesAgo: 95,
    isConfirmed: true,
  },
  { person: 'jonas', transcript: 'Delete group kitchen', minutesAgo: 40 },
  { person: 'maya', transcript: 'Delete group kitchen', minutesAgo: 25 },
  { person: 'jonas', transcript: 'I need to swap my shift', minutesAgo: 8 },
  {
    person: 'maya',
    transcript: `Create task oil the benches for tomorrow and put Olivia on ${freeWeekday} nine to five`,
    minutesAgo: 3,
  },
];

export async function seedVoiceCommands(cafe: Cafe): Promise<void> {
  // Olivia has no shift in two days, so the proposed one does not overlap.
  const freeWeekday = new Date(cafe.day(2)).toLocaleDateString('en', {
    weekday: 'long',
    timeZone: 'UTC',
  });
  for (const { person, transcript, minutesAgo, isConfirmed } of createCommands(freeWeekday)) {
    const spokenAt = cafe.getRecentInstant(minutesAgo);
    const runtime = cafe.runtimeAt(spokenAt);
    const speaker = { ...cafe.actor(person), role: demoPeople[person].role };
    const { id, actions } = await parseCommand(runtime, speaker, { transcript, language: 'en' });
    if (!isConfirmed) continue;

    const steps = await tryRule(runtime, speaker, (tx) =>
      actions.flatMap((action, index) => [
        ...buildActionSteps(tx, action, randomUUID),
        buildResolveStep({ commandId: id, index }, 'confirmed'),
      ]),
    );
    await cafe.act(person, spokenAt, steps);
  }
}
