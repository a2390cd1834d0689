import type { Activity, Day, Instant, TaskFields } from '@crewlark/core';
import type { MemberNames } from '@/components/people/members';
import type { Format, TFunction } from '@/i18n';

interface Wording {
  t: TFunction;
  format: Format;
  names: Pick<MemberNames, 'short'>;
}

const MISSED_DAYS_NAMED = 7;

function sentenceOf({ kind, details, createdBy }: Activity, { t, names }: Wording): string {
  const name = names.short(createdBy);
  if (kind === 'comment' || kind === 'stuck') return name;
  if (kind === 'assigned' && !details.assigneeId) {
    return createdBy ? t('tasks.history.unassigned', { name }) : t('tasks.history.assigneeLeft');
  }
  const sentence = t(`tasks.history.${kind}`, { name, assignee: names.short(details.assigneeId) });
  return details.onBehalfOf
    ? t('tasks.history.onBehalf', { sentence, assignee: names.short(details.onBehalfOf) })
    : sentence;
}

function fieldWords(fields: (keyof TaskFields)[], { t }: Wording): string {
  const words = fields.map((field) =>
    t(`tasks.fields.${field === 'repeatEvery' || field === 'repeatDays' ? 'repeatRule' : field}`),
  );
  return [...new Set(words)].join(', ');
}

function missedWords(missed: Day[], { t, format }: Wording): string {
  const named = missed
    .slice(0, MISSED_DAYS_NAMED)
    .map((day) => format.shortDate(day))
    .join(', ');
  const count = missed.length - MISSED_DAYS_NAMED;
  return t('tasks.history.missed', {
    days: count > 0 ? `${named} ${t('tasks.andMore', { count })}` : named,
  });
}

/** Who did what, and under it the particulars: the dates, the fields, or the reviewer's comment. */
export function historyWords(
  entry: Activity,
  wording: Wording,
): { sentence: string; notes: string[] } {
  const { t, format } = wording;
  const { fields, from, to, missed } = entry.details;
  const due = (deadline?: Instant | null): string =>
    deadline ? format.deadline(deadline) : t('tasks.list.sections.undated');
  const notes = [
    fields && fieldWords(fields, wording),
    to !== undefined && `${due(from)} → ${due(to)}`,
    !!missed?.length && missedWords(missed, wording),
    entry.text,
  ];
  return { sentence: sentenceOf(entry, wording), notes: notes.flatMap((note) => note || []) };
}
