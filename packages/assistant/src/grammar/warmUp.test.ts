import { languages } from '@crewlark/core';
import { expect, test } from 'vitest';
import { lexicons } from '../languages';
import { parse } from './parse';
import { createSampleContext } from './warmUp';

test.each(languages)(
  'every sample command in %s gives an action',
  { timeout: 60_000 },
  (language) => {
    const context = createSampleContext(language);
    const { sampleCommands } = lexicons[language].words;
    expect(sampleCommands.filter((command) => parse(command, context).length === 0)).toEqual([]);
  },
);
