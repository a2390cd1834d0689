import { END_OF_DAY, type TemplateFields } from '@crewlark/core';
import { repeatWords } from '@/components/tasks/repeatWords';
import type { IconName } from '@/components/ui';
import type { Format, TFunction } from '@/i18n';

interface Fact {
  icon: IconName;
  text: string;
}

/** What a template holds, in a few words each: "6 items", "Daily", "08:00". */
export function templateFacts(template: TemplateFields, t: TFunction, format: Format): Fact[] {
  const { checklist, subtasks, dueTime, photoRequired, bonusPoints } = template;
  const counted = (what: 'items' | 'subtasks' | 'points', count: number): string | false =>
    count > 0 && t(`templates.facts.${what}`, { count });
  const facts: [IconName, string | false | null | undefined][] = [
    ['checkbox-outline', counted('items', checklist.length)],
    ['git-branch-outline', counted('subtasks', subtasks.length)],
    ['repeat', repeatWords(template, t, format)],
    ['time-outline', dueTime && dueTime !== END_OF_DAY && format.wallTime(dueTime)],
    ['camera-outline', photoRequired && t('templates.facts.photo')],
    ['star-outline', counted('points', bonusPoints)],
  ];
  return facts.flatMap(([icon, text]) => (text ? { icon, text } : []));
}
