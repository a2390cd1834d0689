import { createPhotoVerifier, createTranscriber, type Endpoint } from '@crewlark/assistant';
import type { Ports } from './ports';
import type { Settings } from './settings';

const endpoint = (url?: string, model?: string, key?: string): Endpoint | undefined =>
  url ? { url, model, key } : undefined;

/** Clients for whichever model servers the settings name. */
export function assistantPorts(settings: Settings): Pick<Ports, 'photoVerifier' | 'transcriber'> {
  const model = endpoint(settings.MODEL_URL, settings.MODEL_NAME, settings.MODEL_KEY);
  const speech = endpoint(settings.SPEECH_URL, settings.SPEECH_MODEL, settings.SPEECH_KEY);
  return {
    photoVerifier: model && createPhotoVerifier(model),
    transcriber: speech && createTranscriber(speech),
  };
}
