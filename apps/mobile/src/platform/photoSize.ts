import { limits } from '@crewlark/core';

interface Size {
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.8;

/** The size at which a picture is sent. None is enlarged. */
export function sizeToSend({ width, height }: Size): Size {
  const scale = Math.min(1, limits.photoEdge / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
