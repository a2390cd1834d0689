import {
  type Language,
  MINUTE,
  type ParseCommandBody,
  type ParseCommandReply,
  type TranscribeReply,
} from '@crewlark/core';
import type { Http } from './http';

// Longer than the server's one-minute timeout for a model call.
const requestConfig = { timeout: 1.5 * MINUTE };

export async function postRecording(http: Http, audio: Blob, language: Language): Promise<string> {
  const form = new FormData();
  form.append('language', language);
  form.append('audio', audio);
  const { data } = await http.post<TranscribeReply>('/voice/transcribe', form, requestConfig);
  return data.transcript;
}

export const postCommand = async (http: Http, body: ParseCommandBody): Promise<ParseCommandReply> =>
  (await http.post<ParseCommandReply>('/voice/parse', body, requestConfig)).data;
