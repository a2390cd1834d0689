import type { PrintedPage } from '@/platform/printing';
import { listPrintShifts, type PrintRow, type PrintTable } from './printTable';

type Orientation = PrintedPage['orientation'];

/** In px. `height` excludes the header and legend. Each fits A4 and Letter, also at iOS's 90 dpi. */
const pageMetrics = {
  landscape: { width: 910, height: 585, dayWidth: 96, minFontSize: 10, maxFontSize: 13 },
  portrait: { width: 670, height: 820, dayWidth: 70, minFontSize: 8, maxFontSize: 10 },
};

// In em. The character width is that of bold digits in the widest common system font.
export const LINE_HEIGHT = 1.3;
const CHARACTER_WIDTH = 0.66;
const MIN_PADDING = 0.25;
const MAX_PADDING = 1;

export const FOOTNOTE_FONT_SIZE = 10;
export const FOOTNOTE_LINE_HEIGHT = 14;
const SINGLE_LINE_NAME_LENGTH = 14;

export interface PageLayout {
  orientation: Orientation;
  /** Whether group names and footnotes are printed. */
  showsDetails: boolean;
  /** In px. */
  fontSize: number;
  /** In px, above and below the text of a row. */
  rowPadding: number;
}

export const countNameLines = (name: string): number =>
  name.length > SINGLE_LINE_NAME_LENGTH ? 2 : 1;

function countRowLines({ name, cells }: PrintRow, showsDetails: boolean): number {
  const cellLineCounts = cells.map(
    ({ shifts }) => shifts.length + shifts.filter(({ detail }) => showsDetails && detail).length,
  );
  return Math.max(countNameLines(name), ...cellLineCounts);
}

function measureFootnoteHeight(footnotes: string[], pageWidth: number): number {
  const lineLength = pageWidth / (FOOTNOTE_FONT_SIZE * CHARACTER_WIDTH);
  const lineCount = footnotes.reduce((sum, text) => sum + Math.ceil(text.length / lineLength), 0);
  return lineCount * FOOTNOTE_LINE_HEIGHT;
}

/** In em. The superscript "+1" is as wide as one and a half characters. */
const measureWidestTimes = (table: PrintTable): number =>
  CHARACTER_WIDTH *
  Math.max(
    1,
    ...listPrintShifts(table).map((shift) => shift.times.length + (shift.isOvernight ? 1.5 : 0)),
  );

function fitLayout(
  table: PrintTable,
  options: Pick<PageLayout, 'orientation' | 'showsDetails'>,
): PageLayout & { isLegible: boolean } {
  const page = pageMetrics[options.orientation];
  const { rows, footnotes } = table;
  const lineCount = rows.reduce((sum, row) => sum + countRowLines(row, options.showsDetails), 0);
  const textHeight = lineCount * LINE_HEIGHT;
  const paddingCount = 2 * rows.length;
  const borderHeight = rows.length;
  const footnoteHeight = options.showsDetails ? measureFootnoteHeight(footnotes, page.width) : 0;
  const availableHeight = page.height - borderHeight - footnoteHeight;

  const sizeForHeight = availableHeight / (textHeight + paddingCount * MIN_PADDING);
  const sizeForWidth = page.dayWidth / measureWidestTimes(table);
  const fontSize = Math.min(page.maxFontSize, sizeForHeight, sizeForWidth);
  const sparePadding = (availableHeight - fontSize * textHeight) / paddingCount;
  return {
    ...options,
    fontSize,
    rowPadding: Math.min(MAX_PADDING * fontSize, sparePadding),
    isLegible: sizeForHeight >= page.minFontSize,
  };
}

/** Keeps `table` on one page: landscape if possible, then portrait, then without details. */
export function choosePageLayout(table: PrintTable): PageLayout {
  const detailedLayouts = [
    fitLayout(table, { orientation: 'landscape', showsDetails: true }),
    fitLayout(table, { orientation: 'portrait', showsDetails: true }),
  ];
  return (
    detailedLayouts.find(({ isLegible }) => isLegible) ??
    fitLayout(table, { orientation: 'portrait', showsDetails: false })
  );
}
