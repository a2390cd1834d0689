import { clip, formatNotice, getZoneCity, type Language, type NoticeText } from '@crewlark/core';
import { brand, palettes } from '@crewlark/theme';
import escapeHtml from 'escape-html';
import type { PendingNotice, Recipient } from '../db/notices/pendingMail';
import type { Mail } from '../ports';
import { createDateFormatter } from './dateFormatter';
import { renderLayout } from './layout';

const MAX_ITEM_COUNT = 20;
const MAX_SUBJECT_LENGTH = 120;

const en = {
  formatSubject: (count: number, workspace: string): string =>
    `${count} new notices in ${workspace}`,
  formatOverflow: (count: number): string => `See ${count} more in Crewlark`,
  formatFootnote: (workspace: string, city: string): string =>
    `You get this as a member of ${workspace}. Times are shown in ${city} time.`,
  open: 'Open in Crewlark',
  settings: 'Choose which notices you get',
};

const translations: Record<Language, typeof en> = {
  en,
  es: {
    formatSubject: (count, workspace) => `${count} avisos nuevos en ${workspace}`,
    formatOverflow: (count) => `Ver ${count} más en Crewlark`,
    formatFootnote: (workspace, city) =>
      `Recibes este mensaje por formar parte de ${workspace}. Las horas son las de ${city}.`,
    open: 'Abrir en Crewlark',
    settings: 'Elige qué avisos recibes',
  },
};

const { outline, quiet, tones } = palettes.light;
const styles = {
  item: `margin:0;padding:12px 0;border-top:1px solid ${outline}`,
  itemLink: `color:${tones.blue.ink};font-weight:600;text-decoration:none`,
  openLink: `display:block;margin:8px 0 16px;padding:12px;border-radius:12px;background:${brand.fill};color:${brand.onFill};font-weight:600;text-align:center;text-decoration:none`,
  settingsLink: `display:block;color:${quiet};font-size:13px;text-align:center`,
};

interface Link {
  title: string;
  url: string;
}

function renderLink({ title, url }: Link, style: string): string {
  return `<a href="${escapeHtml(url)}" style="${style}">${escapeHtml(title)}</a>`;
}

function renderItem(item: NoticeText & Link): string {
  return `<p style="${styles.item}">${renderLink(item, styles.itemLink)}<br>${escapeHtml(item.body)}</p>`;
}

/** Replaces line breaks and control characters, which user text must not put in a header. */
function sanitizeSubject(subject: string): string {
  return clip(subject.replace(/[\s\p{Cc}]+/gu, ' '), MAX_SUBJECT_LENGTH);
}

export function renderNoticeMail(
  notices: PendingNotice[],
  recipient: Recipient,
  publicUrl: string,
): Mail {
  const { address, language, workspaceName, zone } = recipient;
  const messages = translations[language];
  const formatter = createDateFormatter(language, zone);
  const buildUrl = (path: string): string => new URL(path, publicUrl).href;

  const items = notices.slice(0, MAX_ITEM_COUNT).map((notice) => ({
    ...formatNotice(notice, notice.actorName, formatter),
    url: buildUrl(`/notices?open=${notice.id}`),
  }));
  const singleItem = items.length === 1 ? items[0] : undefined;
  const overflowCount = notices.length - items.length;
  const openLink = {
    title: overflowCount > 0 ? messages.formatOverflow(overflowCount) : messages.open,
    url: singleItem?.url ?? buildUrl('/notices'),
  };
  const settingsLink = { title: messages.settings, url: buildUrl('/settings/notices') };
  const footnote = messages.formatFootnote(workspaceName, getZoneCity(zone));
  const subject = singleItem
    ? `${singleItem.title}: ${singleItem.body}`
    : messages.formatSubject(notices.length, workspaceName);
  const bodyHtml = [
    ...items.map(renderItem),
    renderLink(openLink, styles.openLink),
    renderLink(settingsLink, styles.settingsLink),
  ].join('\n');

  return {
    to: address,
    subject: sanitizeSubject(subject),
    text: [
      ...items.map(({ title, body, url }) => `${title}\n${body}\n${url}`),
      ...[openLink, settingsLink].map(({ title, url }) => `${title}: ${url}`),
      footnote,
    ].join('\n\n'),
    html: renderLayout({ language, publicUrl, heading: workspaceName, bodyHtml, footnote }),
  };
}
