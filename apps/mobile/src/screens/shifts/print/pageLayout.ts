import type { Rota, RotaCell, Shift } from '@crewlark/core';
import { fontFamily, palettes } from '@crewlark/theme';
import type { PrintedPage } from '@/platform/printing';

const { page, text, quiet, fieldOutline, soft, tones } = palettes.light;

/** In points. */
export const MARGIN = 28;

// In px: what A4 and Letter both leave under the heading and the days, on iOS's larger pixels too.
const ROOM = { landscape: 575, portrait: 820 };
const LARGEST_TYPE = { landscape: 14, portrait: 10.5 };
const LEAST_ROOMY_TYPE = { landscape: 11, portrait: 8 };

// In em.
const LINE = 1.3;
const PADDING = 0.25;
const MOST_PADDING = 1;

export interface Layout extends Pick<PrintedPage, 'orientation'> {
  /** There is room for a second line under a shift's times. */
  details: boolean;
  /** In px. */
  type: number;
  padding: number;
}

/** The roomiest layout that keeps the week on one page. No line wraps, so heights can be summed. */
export function layOut({ lines }: Rota, detailOf: (shift: Shift) => string): Layout {
  function fitted(orientation: Layout['orientation'], details: boolean): Layout {
    const linesIn = ({ shifts }: RotaCell): number =>
      shifts.length + (details ? shifts.filter(detailOf).length : 0);
    const textHeight =
      LINE * lines.reduce((sum, { cells }) => sum + Math.max(1, ...cells.map(linesIn)), 0);
    const room = ROOM[orientation] - lines.length;
    const edges = 2 * lines.length;
    const type = Math.min(LARGEST_TYPE[orientation], room / (textHeight + edges * PADDING));
    const padding = Math.min(MOST_PADDING * type, (room - type * textHeight) / edges);
    return { orientation, details, type, padding };
  }
  const roomy = [fitted('landscape', true), fitted('portrait', true)];
  return (
    roomy.find(({ type, orientation }) => type >= LEAST_ROOMY_TYPE[orientation]) ??
    fitted('portrait', false)
  );
}

/** Lengths are rounded down, since a table rounds each row up to a whole pixel. */
export const styleSheet = ({ orientation, type, padding }: Layout): string => `
  @page { size: ${orientation}; margin: ${MARGIN}pt }
  * { margin: 0; box-sizing: border-box; print-color-adjust: exact; -webkit-print-color-adjust: exact }
  body { color: ${text}; font: ${type}px/${Math.floor(type * LINE)}px ${fontFamily}, system-ui, sans-serif }
  header { display: flex; align-items: baseline; gap: 12px; height: 40px; font-size: 12px; line-height: 30px }
  h1 { flex: none; font-size: 22px }
  h2 { flex: 1; color: ${tones.blue.ink}; font-size: 15px }
  h2, p { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  header p, .quiet { color: ${quiet}; font-weight: 400 }
  table { width: 100%; table-layout: fixed; border-collapse: collapse }
  th, td { padding: ${Math.floor(padding * 2) / 2}px 2px; border: 1px solid ${fieldOutline}; font-weight: 600; text-align: center }
  thead th { height: 28px; padding: 0; background: ${soft}; font-size: 12px }
  thead th:first-child { width: 15% }
  thead th:last-child { width: 6.5% }
  tbody th { padding-left: 6px; text-align: left }
  tbody tr:nth-child(even) { background: ${page} }
  tbody p { height: ${Math.floor(type * LINE)}px }
  .detail { font-size: 0.85em }
  .declined { color: ${tones.red.ink}; text-decoration: line-through }
  .swap_requested { color: ${tones.amber.ink}; text-decoration: underline dotted }
  footer { display: flex; gap: 16px; font-size: 10px; line-height: 22px }`;
