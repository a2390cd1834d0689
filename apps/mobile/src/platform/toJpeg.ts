import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, sizeToSend } from './photoSize';

/** Turns what the picker gave, in any format, into an upright JPEG, and frees the original. */
export async function toJpeg(pickedUri: string): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(pickedUri);
  // Loading turns it upright, so only now is it certain which side is the long one.
  const upright = await context.renderAsync();
  const fitted = await context.resize(sizeToSend(upright)).renderAsync();
  const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const held of [fitted, upright, context]) held.release();

  const jpeg = await new File(saved.uri).bytes();
  // Only ever the app's own copies.
  for (const uri of [saved.uri, pickedUri])
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  return jpeg;
}
