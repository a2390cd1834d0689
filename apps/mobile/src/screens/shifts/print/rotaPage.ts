import { type Instant, type Rota, weekdayOf } from '@crewlark/core';
import escapeHtml from 'escape-html';
import { joinDetails, type TFunction } from '@/i18n';
import type { PrintedPage } from '@/platform/printing';
import { choosePageLayout, countNameLines } from './pageLayout';
import {
  buildPrintTable,
  listPrintShifts,
  type PrintCell,
  type PrintContext,
  type PrintRow,
  type PrintShift,
} from './printTable';
import { createStyleSheet, MARGIN_POINTS } from './styleSheet';

interface PageContext extends PrintContext {
  t: TFunction;
  now: Instant;
  heading: string;
}

/** Escapes `text`. */
const renderElement = (tag: string, text: string, className = ''): string =>
  `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;

function renderRow({ name, hours, cells }: PrintRow, t: TFunction, showsDetails: boolean): string {
  const renderShift = ({ times, isOvernight, status, detail }: PrintShift): string =>
    `<p class="${status}">${escapeHtml(times)}${isOvernight ? '<sup>+1</sup>' : ''}</p>` +
    (showsDetails && detail ? renderElement('p', detail, 'quiet detail') : '');

  function renderCell({ shifts, isDayOff }: PrintCell): string {
    if (shifts.length > 0) return `<td>${shifts.map(renderShift).join('')}</td>`;
    return `<td>${isDayOff ? renderElement('p', t('shifts.week.dayOff'), 'quiet') : ''}</td>`;
  }

  return `<tr>
    <th scope="row">${renderElement('p', name, `name lines-${countNameLines(name)}`)}</th>
    ${cells.map(renderCell).join('')}
    <td>${renderElement('p', hours, 'quiet')}</td>
  </tr>`;
}

function renderLegend(shifts: PrintShift[], { t, format }: PageContext): string {
  const entries = (['swap_requested', 'declined'] as const)
    .filter((status) => shifts.some((shift) => shift.status === status))
    .map((status) => renderElement('p', t(`shifts.status.${status}`), status));
  if (shifts.some(({ isOvernight }) => isOvernight)) {
    entries.push(renderElement('p', `+1 ${t('shifts.nextDay')}`, 'quiet'));
  }
  if (format.zoneNote) entries.push(renderElement('p', format.zoneNote, 'quiet'));
  return `<div class="legend">${entries.join('')}</div>`;
}

/** Renders `rota` as one HTML page that also reads in black and white. */
export function renderRotaPage(rota: Rota, context: PageContext): PrintedPage {
  const { t, format, now, heading } = context;
  const table = buildPrintTable(rota, context);
  const layout = choosePageLayout(table);
  const footnotes = layout.showsDetails ? table.footnotes : [];

  const [firstDay = '', lastDay = ''] = [rota.days[0], rota.days.at(-1)];
  const range = format.dayRange(firstDay, lastDay);
  const title = joinDetails(t('shifts.title'), range, heading);
  const printedAt = `${format.shortDate(format.dayOf(now))}, ${format.time(now)}`;
  const columnHeaders = [
    t('shifts.form.person'),
    ...rota.days.map((day) => `${format.weekday(weekdayOf(day))} ${Number(day.slice(8))}`),
    t('shifts.print.hours'),
  ];

  const html = `<!doctype html>
<html lang="${format.language}">
<head><meta charset="utf-8">${renderElement('title', title)}<style>${createStyleSheet(layout)}</style></head>
<body>
  <header>
    ${renderElement('h1', range)}${renderElement('h2', heading)}
    ${renderElement('p', t('shifts.print.asOf', { when: printedAt }))}
  </header>
  <table>
    <thead><tr>${columnHeaders.map((header) => renderElement('th', header)).join('')}</tr></thead>
    <tbody>${table.rows.map((row) => renderRow(row, t, layout.showsDetails)).join('')}</tbody>
  </table>
  <footer>
    ${renderLegend(listPrintShifts(table), context)}
    ${footnotes.map((footnote) => renderElement('p', footnote)).join('')}
  </footer>
</body>
</html>`;
  const fileName = `${t('shifts.title')}-${firstDay}`;
  return { html, title, fileName, orientation: layout.orientation, margin: MARGIN_POINTS };
}
