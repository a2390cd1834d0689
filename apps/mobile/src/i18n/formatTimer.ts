/** Formats whole `seconds` as "m:ss". */
export const formatTimer = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
