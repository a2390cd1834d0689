import {
  createModelParser,
  createPhotoVerifier,
  createTranscriber,
  type Endpoint,
  grammar,
} from '@crewlark/assistant';
import type { Ports } from './ports';
import type { Settings } from './settings';

const endpoint = (url?: string, model?: string, key?: string): Endpoint | undefined =>
  url ? { url, model, key } : undefined;

type AssistantPorts = Pick<
  Ports,
  'commandParser' | 'fallbackParser' | 'photoVerifier' | 'transcriber'
>;

/** The grammar, and clients for the servers at `MODEL_URL` and `SPEECH_URL` if set. */
export function createAssistantPorts(settings: Settings): AssistantPorts {
  const model = endpoint(settings.MODEL_URL, settings.MODEL_NAME, settings.MODEL_KEY);
  const speech = endpoint(settings.SPEECH_URL, settings.SPEECH_MODEL, settings.SPEECH_KEY);
  return {
    commandParser: grammar,
    fallbackParser: model && createModelParser(model),
    photoVerifier: model && createPhotoVerifier(model),
    transcriber: speech && createTranscriber(speech),
  };
}
