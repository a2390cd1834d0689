import type { CommandContext } from '@crewlark/core';
import { type Now, nowOf } from '../dates/when';
import { lexicons } from '../languages';
import type { Lexicon } from '../languages/lexicon';
import { type Directory, createDirectory } from '../names/directory';

/** A command's context, with what is worked out from it once. */
export interface Scene extends CommandContext {
  now: Now;
  lexicon: Lexicon;
  directory: Directory;
}

export function sceneOf(context: CommandContext): Scene {
  const lexicon = lexicons[context.language];
  return { ...context, lexicon, now: nowOf(context), directory: createDirectory(context, lexicon) };
}
