import type { CommandParser } from '@crewlark/core';

/** Tries the parsers in order, and answers with the first that finds any action. */
export const firstToUnderstand = (...parsers: CommandParser[]): CommandParser => ({
  async parse(transcript, context) {
    for (const parser of parsers) {
      const actions = await parser.parse(transcript, context);
      if (actions.length > 0) return actions;
    }
    return [];
  },
});
