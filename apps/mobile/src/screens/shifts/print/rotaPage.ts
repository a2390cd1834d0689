import {
  type Group,
  type Instant,
  type Rota,
  type RotaCell,
  type RotaLine,
  type Shift,
  weekdayOf,
} from '@crewlark/core';
import escapeHtml from 'escape-html';
import { dotted, endsNextDay } from '@/components/shifts/wording';
import type { Format, TFunction } from '@/i18n';
import type { PrintedPage } from '@/platform/printing';
import { layOut, MARGIN, styleSheet } from './pageLayout';

interface Wording {
  t: TFunction;
  format: Format;
  now: Instant;
  heading: string;
  groups: readonly Group[];
  nameOf: (memberId: string) => string;
}

/** All text reaches the page through here. */
const element = (tag: string, text: string, classes = ''): string =>
  `<${tag} class="${classes}">${escapeHtml(text)}</${tag}>`;

/** The week as one page, to pin up or send round. It reads in black and white too. */
export function rotaPage(
  rota: Rota,
  { t, format, now, heading, groups, nameOf }: Wording,
): PrintedPage {
  const [first = '', last = ''] = [rota.days[0], rota.days.at(-1)];
  const range = format.dayRange(first, last);
  const title = dotted(t('shifts.title'), range, heading);
  const detailOf = ({ groupId, note }: Shift): string =>
    dotted(groups.find(({ id }) => id === groupId)?.name, note);
  const layout = layOut(rota, detailOf);

  function shiftHtml(shift: Shift): string {
    const times = `${format.shortTime(shift.startAt)}–${format.shortTime(shift.endAt)}`;
    const detail = layout.details && detailOf(shift);
    return (
      element('p', endsNextDay(format, shift) ? `${times} +1` : times, shift.status) +
      (detail ? element('p', detail, 'quiet detail') : '')
    );
  }

  function cellHtml({ shifts, dayOff }: RotaCell): string {
    const idle = dayOff === 'approved' ? element('p', t('shifts.week.dayOff'), 'quiet') : '';
    return `<td>${shifts.map(shiftHtml).join('') || idle}</td>`;
  }

  const lineHtml = ({ memberId, cells, worked }: RotaLine): string =>
    `<tr><th scope="row">${element('p', nameOf(memberId))}</th>${cells.map(cellHtml).join('')}
     <td>${element('p', format.hours(worked), 'quiet')}</td></tr>`;

  const days = rota.days.map((day) => `${format.weekday(weekdayOf(day))} ${Number(day.slice(8))}`);
  const heads = [t('shifts.form.person'), ...days, t('shifts.print.hours')];
  const printedAt = `${format.shortDate(format.dayOf(now))}, ${format.time(now)}`;
  const shifts = rota.lines.flatMap(({ cells }) => cells.flatMap((cell) => cell.shifts));
  const has = (status: Shift['status']): boolean => shifts.some((shift) => shift.status === status);
  const key = [
    shifts.some((shift) => endsNextDay(format, shift)) &&
      element('p', `+1 ${t('shifts.nextDay')}`, 'quiet'),
    has('swap_requested') && element('p', t('shifts.status.swap_requested'), 'swap_requested'),
    has('declined') && element('p', t('shifts.status.declined'), 'declined'),
    format.zoneNote && element('p', format.zoneNote, 'quiet'),
  ];

  const html = `<!doctype html>
<html lang="${format.language}">
<head><meta charset="utf-8">${element('title', title)}<style>${styleSheet(layout)}</style></head>
<body>
  <header>
    ${element('h1', range)}${element('h2', heading)}
    ${element('p', t('shifts.print.asOf', { when: printedAt }))}
  </header>
  <table>
    <thead><tr>${heads.map((head) => element('th', head)).join('')}</tr></thead>
    <tbody>${rota.lines.map(lineHtml).join('')}</tbody>
  </table>
  <footer>${key.filter(Boolean).join('')}</footer>
</body>
</html>`;
  const fileName = `${t('shifts.title')}-${first}`;
  return { html, title, fileName, orientation: layout.orientation, margin: MARGIN };
}
