import type { Language } from '../entities/fields';
import type { Notice } from '../entities/notice';
import { type Day, plusDays } from '../time/days';
import type { Instant } from '../time/instants';
import { fallbackActorNames, titleFormatters } from './titles';

/** The app formats dates relative to today; e-mail, which is read later, uses absolute dates. */
export interface DateFormatter {
  language: Language;
  deadline(deadline: Instant): string;
  dayAndTime(instant: Instant): string;
  time(instant: Instant): string;
  dayRange(from: Day, to: Day): string;
}

export interface NoticeText {
  /** The event, such as "Maya assigned you a task". */
  title: string;
  /** The event's subject, date and quoted text. */
  body: string;
}

const quotationMarks: Record<Language, [string, string]> = { en: ['“', '”'], es: ['«', '»'] };

function formatNoticeDate({ kind, details }: Notice, formatter: DateFormatter): string | undefined {
  const { deadline, startAt, endAt, startDay, endDay, count = 1 } = details;
  if (startDay && endDay) return formatter.dayRange(startDay, endDay);
  if (startDay && kind === 'shift_added' && count > 1) {
    return formatter.dayRange(startDay, plusDays(startDay, 6));
  }
  if (startAt && endAt) return `${formatter.dayAndTime(startAt)} – ${formatter.time(endAt)}`;
  return deadline && formatter.deadline(deadline);
}

/** Formats `notice` as plain text for the inbox, the Notifier and e-mail. */
export function formatNotice(
  notice: Notice,
  actorName: string | null,
  formatter: DateFormatter,
): NoticeText {
  const { language } = formatter;
  const { title: subject, text, count = 0 } = notice.details;
  const actor = actorName ?? fallbackActorNames[language];
  const [openingMark, closingMark] = quotationMarks[language];
  const quotedText = text && openingMark + text + closingMark;
  const bodyParts = [subject, formatNoticeDate(notice, formatter), quotedText];
  return {
    title: titleFormatters[language][notice.kind]({ actor, count }),
    body: bodyParts
      .filter(Boolean)
      .join(' · ')
      .replace(/[\r\n]+/g, ' '),
  };
}
