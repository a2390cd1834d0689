// In browsers, expo-audio returns a `blob:` URL.

export const getRecordingPart = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const deleteRecording = (uri: string): void => URL.revokeObjectURL(uri);
