import { type Instant, MINUTE, type PhotoSource } from '@crewlark/core';
import type { Http } from './http';

export type PhotoSize = 'full' | 'thumb';

interface Upload {
  taskId: string;
  photos: Blob[];
  fields: { submissionId: string; source: PhotoSource; takenAt: Instant; submittedAt: Instant };
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(share: number): void;
}

export async function uploadProof(
  http: Http,
  { taskId, photos, fields, signal, onProgress }: Upload,
): Promise<void> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  for (const photo of photos) form.append('photos', photo);
  const { data } = await http.post<{ photos?: unknown } | null>(`/tasks/${taskId}/photos`, form, {
    signal,
    timeout: 5 * MINUTE,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  // Success deletes the local files, so a captive portal's 200 response must not count as one.
  if (!data?.photos)
    throw new Error(`The upload response for task ${taskId} has no "photos" field.`);
}

export async function verifyProof(http: Http, taskId: string, signal: AbortSignal): Promise<void> {
  await http.post(`/tasks/${taskId}/verify`, {}, { signal, timeout: 2 * MINUTE });
}

export async function fetchPhoto(
  http: Http,
  { id, size }: { id: string; size: PhotoSize },
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const { data, headers } = await http.get<ArrayBuffer>(`/photos/${id}`, {
    params: { size },
    responseType: 'arraybuffer',
    signal,
    timeout: MINUTE,
  });
  // A Wi-Fi portal's page would otherwise be cached as the photo.
  if (headers['content-type'] !== 'image/jpeg') throw new Error('The reply is not a photo.');
  return new Uint8Array(data);
}
