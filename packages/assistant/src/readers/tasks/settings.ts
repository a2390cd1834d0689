import type { TaskSettings } from '@crewlark/core';
import type { Repeat } from '../../dates/repeats';
import type { Cue } from '../../languages/lexicon';
import type { Phrase } from '../../text/phrase';
import type { Span } from '../../text/span';

type Settings = Partial<Omit<TaskSettings, 'title' | 'description'>>;

function repeatSettings(said: Phrase): Settings {
  const { rule, every = 1, weekdays = [] } = said.first('repeat') ?? {};
  return {
    repeatRule: rule,
    ...(every > 1 && { repeatEvery: every }),
    ...(rule === 'daily' && weekdays.length > 0 && { repeatDays: weekdays }),
  };
}

const readPoints = ({ text }: Phrase): Settings => ({
  bonusPoints: Number(text.match(/\d+/g)?.at(-1) ?? 0),
});

/** In this order, so that "not urgent" is gone before "urgent" is looked for. */
const settingCues: [Cue, (said: Phrase) => Settings][] = [
  ['normalPriority', () => ({ priority: 'normal' })],
  ['lowPriority', () => ({ priority: 'low' })],
  ['highPriority', () => ({ priority: 'high' })],
  ['noPhoto', () => ({ photoRequired: false })],
  ['photo', () => ({ photoRequired: true })],
  ['points', readPoints],
  ['noRepeat', () => ({ repeatRule: 'none' })],
  ['repeating', repeatSettings],
];

/** "Answer the urgent mail", "write the weekly report" and "take a photo of the meter" set nothing. */
function belongsToTitle({ inside, leadIn, followOn }: Span): boolean {
  if (inside.has('photoNoun'))
    return (
      followOn.startsWith('photoSubject') &&
      followOn.slice(0, 3).hasFreeWord &&
      !followOn.first('task') &&
      !inside.has('proofWord')
    );
  if (
    !inside.find('adjective', 'whole') &&
    !inside.with(inside.tokens[0]?.parts ?? []).find('adjective', 'whole')
  )
    return false;
  if (inside.lexicon.words.adjectivesFollow)
    return !!inside.first('repeat') && leadIn.slice(-1).hasFreeWord && !leadIn.endsWith('who');
  return (
    followOn.slice(0, 1).hasFreeWord &&
    !followOn.slice(0, 2).has('workNoun') &&
    (leadIn.endsWith('article') || leadIn.endsWith('verb'))
  );
}

/** Whether the span is a list item of its own, like "photo" in "mop, ten points, photo". */
const isStandalone = ({ leadIn, followOn }: Span): boolean =>
  followOn.length === 0 && (leadIn.length === 0 || !!leadIn.slice(-1).first('when'));

/** Takes a task's priority, photo proof, points and repeat out of a phrase. */
export function takeSettings(phrase: Phrase): {
  settings: Settings;
  repeat?: Repeat;
  rest: Phrase;
} {
  const settings: Settings = {};
  let repeat: Repeat | undefined;
  let rest = phrase;
  for (const [cue, read] of settingCues) {
    const spans = rest.findAll(cue).filter((span) => !belongsToTitle(span));
    const said = spans.at(-1)?.inside;
    if (!said) continue;
    // "It isn't urgent, make it normal": the value of an earlier cue takes precedence.
    Object.assign(settings, { ...read(said), ...settings });
    repeat ??= said.first('repeat');
    rest = rest.cut(...spans);
  }
  const barePhoto = rest.findAll('photoNoun').find(isStandalone);
  if (barePhoto) settings.photoRequired ??= true;
  return { settings, repeat, rest: rest.cut(barePhoto) };
}
