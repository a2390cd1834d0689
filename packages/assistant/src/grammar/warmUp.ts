import { randomUUID } from 'node:crypto';
import { type CommandContext, type Language, languages } from '@crewlark/core';
import { lexicons } from '../languages';
import { parse } from './parse';

/** The workspace that each language's `sampleCommands` refer to. */
export function createSampleContext(language: Language): CommandContext {
  const [speakerId, memberId] = [randomUUID(), randomUUID()];
  const [startAt, endAt] = ['2027-05-14T09:00:00.000Z', '2027-05-14T17:00:00.000Z'];
  return {
    speakerId,
    language,
    spokenAt: '2027-05-12T10:00:00.000Z',
    calendar: { timezone: 'UTC', weekStartsOn: 1 },
    members: [
      { id: speakerId, displayName: 'Nora' },
      { id: memberId, displayName: 'Liam' },
    ],
    groups: [{ id: randomUUID(), name: 'Bistro', memberIds: [] }],
    tasks: [{ id: randomUUID(), title: 'Menu', assigneeId: speakerId, deadline: endAt }],
    requests: [{ id: randomUUID(), clientName: 'Fiona', description: 'Buffet', dueAt: null }],
    shifts: [speakerId, memberId].map((id) => ({ id: randomUUID(), memberId: id, startAt, endAt })),
  };
}

/** Compiles the patterns that common commands use, so that the first real command is not slow. */
export function warmUpGrammar(): void {
  for (const language of languages) {
    const context = createSampleContext(language);
    const { sampleCommands } = lexicons[language].words;
    // V8 compiles a pattern to bytecode on its first run and to machine code on its second.
    for (const command of [...sampleCommands, ...sampleCommands]) parse(command, context);
  }
}
