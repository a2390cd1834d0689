import { File, Paths } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface PrintedPage {
  html: string;
  title: string;
  /** Without its extension. */
  fileName: string;
  orientation: 'portrait' | 'landscape';
  /** In points, as in the page's own style sheet, which iOS does not read it from. */
  margin: number;
}

export interface Printing {
  print(page: PrintedPage): Promise<void>;
  /** Browsers have none: their print dialog saves the PDF. */
  share?(page: PrintedPage): Promise<void>;
}

const a4 = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };

async function pdfOf({ html, fileName, orientation, margin }: PrintedPage): Promise<string> {
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, margins, textZoom: 100, ...a4[orientation] });
  const named = new File(Paths.cache, `${fileName}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  return named.uri;
}

export const printing: Printing = {
  async print(page) {
    const options = { uri: await pdfOf(page), orientation: Orientation[page.orientation] };
    await printAsync(options).catch((error: Error & { code?: string }) => {
      // iOS reports a dialog that was closed as a failure.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
  async share(page) {
    const type = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
    await shareAsync(await pdfOf(page), { ...type, dialogTitle: page.title });
  },
};
