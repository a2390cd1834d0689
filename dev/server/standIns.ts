import type { PhotoVerifier, Transcriber } from '@crewlark/assistant';
import { type CommandParser, fold, type VoiceAction } from '@crewlark/core';

const verdictReasons = {
  en: 'Stand-in check: no model looked at these photos, and every one passes.',
  es: 'Comprobación de prueba: ningún modelo ha visto estas fotos y todas se aprueban.',
};

export const fixedVerifier: PhotoVerifier = {
  verify: async ({ language }) => ({
    verdict: 'pass',
    confidence: 0.9,
    reason: verdictReasons[language],
    model: 'stand-in',
  }),
};

const transcripts = {
  en: 'Create task check the stand-in transcript for tomorrow',
  es: 'Crea una tarea revisar la transcripción de prueba para mañana',
};

export const fixedTranscriber: Transcriber = {
  transcribe: async ({ language }) => transcripts[language],
};

const knownCommands = {
  en: { phrase: 'the usual', titles: ['Stand-in: count the till', 'Stand-in: lock up'] },
  es: { phrase: 'lo de siempre', titles: ['Prueba: contar la caja', 'Prueba: echar el cierre'] },
};

/** Stands in for the model: returns fixed actions for one phrase that the grammar does not parse. */
export const fixedParser: CommandParser = {
  async parse(transcript, { language }) {
    const { phrase, titles } = knownCommands[language];
    if (!fold(transcript).includes(phrase)) return [];
    return titles.map((title): VoiceAction => ({ type: 'task.create', fields: { title } }));
  },
};
