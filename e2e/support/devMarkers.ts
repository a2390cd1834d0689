import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** Strings from the test logins, the demo data, the stand-ins and the dev entry points. */
export const DEV_MARKERS = [
  '@aurora.test',
  'Cafe Aurora',
  'Stand-in check',
  'stand-in transcript',
  'Stand-in: count the till',
  '/dev/mail',
  'scheduleNotificationAsync',
  'postgres:postgres@',
];

/** Returns the `strings` that occur in any file below `directory`. */
export async function findStrings(directory: string, strings: string[]): Promise<string[]> {
  const entries = await readdir(path.join(import.meta.dirname, '../..', directory), {
    recursive: true,
    withFileTypes: true,
  });
  const contents = await Promise.all(
    entries
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => readFile(path.join(parentPath, name))),
  );
  return strings.filter((text) => contents.some((content) => content.includes(text)));
}

export const findDevMarkers = (directory: string): Promise<string[]> =>
  findStrings(directory, DEV_MARKERS);
