import { type CommandContext, type CommandParser, limits, type VoiceAction } from '@crewlark/core';
import { DurationRangeError } from '../dates/duration';
import { tagDates } from '../dates/tagDates';
import { tagPeople } from '../names/people';
import { type Scene, sceneOf } from '../proposals/scene';
import { tagPhones } from '../text/phones';
import type { Phrase } from '../text/phrase';
import { tagQuotes } from '../text/quotes';
import { tokenize } from '../text/tokenize';
import { readSegments } from './clauses';
import { applyCorrections } from './corrections';
import { withoutFillers } from './fillers';
import { resolveTitlePronouns } from './pronouns';
import { segmentsOf } from './segments';

const MAX_ACTIONS = 30;

/** The transcript with its phone numbers, people, groups and dates each as one token. */
function annotateTranscript(transcript: string, scene: Scene): Phrase {
  const words = withoutFillers(tokenize(transcript.slice(0, limits.transcript), scene.lexicon));
  const named = tagQuotes(tagPeople(tagPhones(words), scene.directory));
  const monthFirst = scene.language === 'en' && /^(America|US)\//.test(scene.now.timezone);
  return applyCorrections(tagDates(named, scene.now, monthFirst));
}

/** The actions that a transcript asks for, found with no model. */
export function parse(transcript: string, context: CommandContext): VoiceAction[] {
  const scene = sceneOf(context);
  try {
    const actions = readSegments(segmentsOf(annotateTranscript(transcript, scene)), scene);
    return resolveTitlePronouns(actions.slice(0, MAX_ACTIONS), scene);
  } catch (error) {
    if (error instanceof DurationRangeError) return [];
    throw error;
  }
}

export const grammar: CommandParser = {
  parse: async (transcript, context) => parse(transcript, context),
};
