import { JPEG_QUALITY, sizeToSend } from './photoSize';

// In browsers expo-image-manipulator resamples in JavaScript, and turns transparency black.
export async function toJpeg(pickedUri: string): Promise<Uint8Array<ArrayBuffer>> {
  const picked = await (await fetch(pickedUri)).blob();
  URL.revokeObjectURL(pickedUri);
  const upright = await createImageBitmap(picked);
  const { width, height } = sizeToSend(upright);

  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw.');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(upright, 0, 0, width, height);
  upright.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}
