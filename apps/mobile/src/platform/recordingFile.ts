import { File } from 'expo-file-system';

/** React Native's `FormData` streams a file from a descriptor of this shape. */
export const getRecordingPart = async (uri: string): Promise<Blob> =>
  ({ uri, name: 'command.m4a', type: 'audio/mp4' }) as unknown as Blob;

export function deleteRecording(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
