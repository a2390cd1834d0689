import type { Language, ParseCommandBody } from '@crewlark/core';
import { postCommand, postRecording } from '@/services/voice';
import type { Replica } from './replica/replica';

export const transcribeRecording = (
  replica: Replica,
  audio: Blob,
  language: Language,
): Promise<string> => postRecording(replica.http, audio, language);

/** Resolves to the id of the new `voiceCommand` once that row and its targets are in `replica`. */
export async function parseCommand(replica: Replica, body: ParseCommandBody): Promise<string> {
  // The parser reads the server's rows, so it needs the edits that are still in the outbox.
  if (replica.store.getState().replica.outbox.length > 0) {
    replica.editor.release();
    await replica.sync();
  }
  const { id } = await postCommand(replica.http, body);
  await replica.sync();
  if (!replica.rows.get('voiceCommand', id)) throw new Error(`voiceCommand ${id} was not pulled.`);
  return id;
}
