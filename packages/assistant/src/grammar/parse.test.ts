import { languages, limits, voiceAction } from '@crewlark/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createContext } from '../../../../bench/voice/world';
import { lexicons } from '../languages';
import { parseLabelled, world } from '../test/fixture';
import { parse } from './parse';

test.each([
  ['a question', 'Has Liam washed the towels?', '¿Ha regado Iñaki las macetas?'],
  ['an unpunctuated question', 'how do i cancel a shift', 'como se cancela un turno'],
  ['a negation', "I haven't washed the towels", 'no he regado las macetas'],
  ['a prohibition', "don't cancel Liam's shift", 'no borres el turno de Liam'],
  ['a condition', 'if the towels are done let me know', 'cuando acabes las macetas me avisas'],
  ['a doubt', "I don't think the towels are done", 'no creo que las macetas estén regadas'],
  ['a possibility', 'Liam might take Friday off', 'a lo mejor Liam libra el viernes'],
  ['unfinished work', 'the towels are nearly done', 'las macetas están casi terminadas'],
  ['a habit', 'Liam usually starts at nine', 'Liam suele entrar a las nueve'],
  ['the past', 'Mark worked nine to five yesterday', 'ayer Mark trabajó de nueve a cinco'],
  ['a retraction', 'cancel the towels, no, never mind', 'cancela las macetas, no, olvídalo'],
  ['a remark', 'Liam left the kitchen in a mess', 'las macetas están preciosas'],
  ['a request to another app', 'add eggs to the list', 'pon una alarma a las siete'],
  ['a personal need', 'I need to get to the airport', 'necesito llegar al aeropuerto'],
  ['small talk about a member', 'Liam should get a medal', 'me ha dicho Liam que hace frío'],
  ['silence', '', ' … '],
])('returns no action for %s', (_, english, spanish) => {
  expect([...parseLabelled('en', english), ...parseLabelled('es', spanish)]).toEqual([]);
});

describe.each(languages)('arbitrary input in %s', (language) => {
  const context = { ...createContext(world), language };
  const { cues, terms } = lexicons[language].words;
  const vocabulary = new Set(
    JSON.stringify([Object.values({ ...cues, ...terms }), world]).match(/[\p{L}\d]+/gu),
  );
  const word = fc.constantFrom(...vocabulary, ',', '.', '?', '"', '0', '99999999999', '31/2');
  const { members, groups, tasks, requests, shifts } = context;
  const knownIds = [members, groups, tasks, requests, shifts].flat().map(({ id }) => id);
  const opening = fc.constantFrom(
    '',
    'add a task',
    'postpone the towels by',
    'put Liam on',
    "move Liam's shift",
    'new request from',
    'crea una tarea',
    'aplaza las macetas',
    'pon a Liam',
    'renombra Limpieza',
  );
  const transcript = fc
    .tuple(
      opening,
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.array(word).map((words) => words.join(' ')),
      ),
    )
    .map((parts) => parts.join(' '));
  const assertForAnyTranscript = (check) =>
    fc.assert(
      fc.property(transcript, (text) => check(parse(text, context))),
      { seed: 6, numRuns: 200 },
    );

  test('every phrase list compiles', () => {
    for (const cue of Object.keys(cues))
      expect(lexicons[language].pattern(cue, 'whole')).toBeInstanceOf(RegExp);
  });

  test('returns only schema-valid actions', () => {
    assertForAnyTranscript((actions) => {
      expect(voiceAction.array().parse(actions)).toEqual(actions);
    });
  });

  test('returns only ids from the context', () => {
    assertForAnyTranscript((actions) => {
      const ids = JSON.stringify(actions).match(/[\da-f]{8}-[\da-f-]{27}/g) ?? [];
      expect(knownIds).toEqual(expect.arrayContaining(ids));
    });
  });

  test('returns at most 30 actions for repetitive input of the maximum length', () => {
    fc.assert(
      fc.property(transcript, (text) => {
        expect(parse(`${text} `.repeat(limits.transcript), context).length).toBeLessThanOrEqual(30);
      }),
      { seed: 6, numRuns: 15 },
    );
  });
});

test.each([
  'postpone the towels by 99999999999 days',
  'postpone the towels by 99999999999 working days',
  'add a task to sweep the yard in 99999999999 months',
  'give Mark a 99999999999999 hour shift tomorrow from 9',
])('sets no date from an out-of-range duration: %s', (transcript) => {
  const [action] = parseLabelled('en', transcript);
  expect(action?.deadline ?? action?.endAt).toBeUndefined();
});

test('truncates a command that expands to more than 30 actions', () => {
  const transcript = 'schedule Liam, Mark, April and Katherine from May 17th to May 30th, 9 to 5';
  expect(parseLabelled('en', transcript)).toHaveLength(30);
});

test('ignores text beyond the transcript limit', () => {
  expect(parseLabelled('en', `${'um '.repeat(1_000_000)}cancel the towels`)).toEqual([]);
});

test('clips a title to its limit', () => {
  const [{ title }] = parseLabelled('en', `add a task to polish ${'brass '.repeat(200)}`);
  expect(title.length).toBeLessThanOrEqual(limits.taskTitle);
});
