import { MINUTE } from '@crewlark/core';

/** Starts a browser download of `content`. */
export async function saveCsv(fileName: string, content: Uint8Array<ArrayBuffer>): Promise<void> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  link.click();
  // Safari reads the URL only after the user accepts its download prompt.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
