import { fontFamily, palettes } from '@crewlark/theme';
import {
  FOOTNOTE_FONT_SIZE,
  FOOTNOTE_LINE_HEIGHT,
  LINE_HEIGHT,
  type PageLayout,
} from './pageLayout';

const { page, text, quiet, fieldOutline, soft, tones } = palettes.light;

export const MARGIN_POINTS = 28;

/** Heights are rounded down, because a table rounds each row up to a whole pixel. */
export function createStyleSheet({ orientation, fontSize, rowPadding }: PageLayout): string {
  const lineHeight = Math.floor(fontSize * LINE_HEIGHT);
  return `
  @page { size: ${orientation}; margin: ${MARGIN_POINTS}pt }
  * { margin: 0; box-sizing: border-box; print-color-adjust: exact; -webkit-print-color-adjust: exact }
  body { color: ${text}; font: ${fontSize}px/${lineHeight}px ${fontFamily}, system-ui, sans-serif }
  header { display: flex; align-items: baseline; gap: 12px; height: 40px; font-size: 12px; line-height: 30px }
  h1 { flex: none; font-size: 22px }
  h2 { flex: 1; color: ${tones.blue.ink}; font-size: 15px }
  h2, td p { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  header p, .quiet { color: ${quiet}; font-weight: 400 }
  table { width: calc(100% - 1px); table-layout: fixed; border-collapse: collapse }
  th, td { padding: ${Math.floor(rowPadding * 2) / 2}px 2px; border: 1px solid ${fieldOutline}; font-weight: 600; text-align: center }
  thead th { height: 28px; padding: 0; background: ${soft}; font-size: 12px }
  thead th:first-child { width: 15% }
  thead th:last-child { width: 6.5% }
  tr th:first-child { padding-left: 6px; text-align: left }
  tbody tr:nth-child(even) { background: ${page} }
  td p { height: ${lineHeight}px }
  sup { font-size: 0.6em; line-height: 0; vertical-align: 0.5em }
  .name { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; overflow-wrap: anywhere }
  .lines-1 { -webkit-line-clamp: 1 }
  .lines-2 { -webkit-line-clamp: 2 }
  .detail { font-size: 0.9em }
  .declined { color: ${tones.red.ink}; text-decoration: line-through }
  .swap_requested { color: ${tones.amber.ink}; text-decoration: underline dotted }
  footer { font-size: ${FOOTNOTE_FONT_SIZE}px; line-height: ${FOOTNOTE_LINE_HEIGHT}px; overflow-wrap: anywhere }
  .legend { display: flex; gap: 16px; padding: 4px 0 }`;
}
