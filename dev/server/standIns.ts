import type { PhotoVerifier, Transcriber } from '@crewlark/assistant';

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
