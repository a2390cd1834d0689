import { END_OF_DAY, type TemplateFields } from '@crewlark/core';
import { repeatWords } from '@/components/tasks/repeatWords';
import type { IconName } from '@/components/ui';
import type { Format, TFunction } from '@/i18n';

interface Fact {
  icon: IconName;
  text: string;
}

/** Returns the icons and labels that summarise `template`, such as "6 items", "Daily", "08:00". */
export function getTemplateFacts(template: TemplateFields, t: TFunction, format: Format): Fact[] {
  const { checklist, subtasks, dueTime, photoRequired, bonusPoints } = template;
  const formatCount = (unit: 'items' | 'subtasks', count: number): string | false =>
    count > 0 && t(`templates.facts.${unit}`, { count });
  const facts: [IconName, string | false | null | undefined][] = [
    ['checkbox-outline', formatCount('items', checklist.length)],
    ['git-branch-outline', formatCount('subtasks', subtasks.length)],
    ['repeat', repeatWords(template, t, format)],
    ['time-outline', dueTime && dueTime !== END_OF_DAY && format.wallTime(dueTime)],
    ['camera-outline', photoRequired && t('templates.facts.photo')],
    ['star-outline', bonusPoints > 0 && format.signed(bonusPoints)],
  ];
  return facts.flatMap(([icon, text]) => (text ? { icon, text } : []));
}
