import { randomUUID } from 'node:crypto';
import { firstToUnderstand } from '@crewlark/assistant';
import {
  type CommandParser,
  type ParseCommandBody,
  type ParseCommandReply,
  storeCommand,
} from '@crewlark/core';
import type { Viewer } from '../../db/sync/views';
import { loadCommandRows } from '../../db/voice';
import { ApiError } from '../../errors';
import type { Runtime } from '../../runtime';
import { runRule } from '../sync/writing';

/** Wraps `runtime.fallbackParser` so that each call counts as a model call by `memberId`. */
const limitFallbackParser = (runtime: Runtime, memberId: string): CommandParser => ({
  async parse(transcript, context) {
    if (!runtime.fallbackParser) return [];
    await runtime.rateLimits.spend('modelCallsByMember', memberId);
    try {
      return await runtime.fallbackParser.parse(transcript, context);
    } catch (error) {
      runtime.log.warn(`The fallback command parser failed. ${String(error)}`);
      throw new ApiError('command_failed', 'The model server returned no valid answer. Try again.');
    }
  },
});

/** Parses `transcript` against the rows that `speaker` may see, and stores it as a `voiceCommand`. */
export async function parseCommand(
  runtime: Runtime,
  speaker: Viewer,
  { transcript, language, spokenAt = runtime.clock() }: ParseCommandBody,
): Promise<ParseCommandReply> {
  const speakerId = speaker.memberId;
  await runtime.rateLimits.spend('commandsByMember', speakerId);
  const rows = await loadCommandRows(runtime.pool, speaker, spokenAt);
  const parser = firstToUnderstand(runtime.commandParser, limitFallbackParser(runtime, speakerId));
  const parsedActions = await parser.parse(transcript, { ...rows, speakerId, language, spokenAt });

  const command = { id: randomUUID(), transcript, actions: parsedActions };
  const actions = await runRule(runtime, speaker, (tx) => storeCommand(tx, command));
  return { id: command.id, actions };
}
