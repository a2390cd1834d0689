import type { TaskSettings } from '@crewlark/core';
import type { Format, TFunction } from '@/i18n';

type Repeat = Pick<TaskSettings, 'repeatRule' | 'repeatEvery' | 'repeatDays'>;

/** "Daily", "Every 2 weeks" or "Mon, Wed, Fri". Undefined for a task that does not repeat. */
export function repeatWords(repeat: Repeat, t: TFunction, format: Format): string | undefined {
  const { repeatRule, repeatEvery: count, repeatDays } = repeat;
  if (repeatRule === 'none') return undefined;
  if (repeatRule !== 'daily' || !repeatDays?.length)
    return t(`tasks.repeat.${repeatRule}`, { count });

  const placeInWeek = (weekday: number): number => (weekday + 7 - format.weekStartsOn) % 7;
  const places = repeatDays.map(placeInWeek);
  const isRun =
    places.length > 3 && Math.max(...places) - Math.min(...places) === places.length - 1;
  const names = repeatDays
    .toSorted((a, b) => placeInWeek(a) - placeInWeek(b))
    .map((weekday) => format.weekday(weekday));
  const days = isRun ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
  return t('tasks.repeat.weekdays', { count, days });
}
