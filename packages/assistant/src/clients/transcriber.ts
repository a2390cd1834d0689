import { clip, type Language, limits } from '@crewlark/core';
import { z } from 'zod';
import { type Endpoint, post, readJson } from './endpoint';

export interface Recording {
  audio: Uint8Array;
  /** A WebM or an MP4 (m4a) type. */
  mimeType: string;
  language: Language;
}

export interface Transcriber {
  /** What was said, which is empty for silence. Throws a `ModelError` on a bad answer. */
  transcribe(recording: Recording): Promise<string>;
}

// whisper.cpp reports errors as 200 with `{error}`, which this refuses for its lack of text.
const transcription = z.object({ text: z.string() });

// Whisper writes what is not speech in brackets, as in [BLANK_AUDIO], and breaks lines.
const notSpeech = /(?:\[[^[\]]*\]|[\s\p{Cc}\p{Cs}])+/gu;

export const createTranscriber = (endpoint: Endpoint): Transcriber => ({
  async transcribe({ audio, mimeType, language }) {
    // Some servers go by the file's name. A browser's recording is sniffed as video/webm.
    const [name, type] = mimeType.includes('webm')
      ? ['clip.webm', 'audio/webm']
      : ['clip.m4a', 'audio/mp4'];
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(audio)], { type }), name);
    if (endpoint.model) form.set('model', endpoint.model);
    form.set('language', language);
    form.set('response_format', 'json');

    const { text } = readJson(await post(endpoint, form), transcription);
    return clip(text.replace(notSpeech, ' ').trim(), limits.transcript);
  },
});
