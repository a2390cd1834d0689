import { usePendingDaysOffCount } from '@/components/shifts/pendingCounts';
import type { Prompt } from '@/components/shifts/PromptCard';
import { useCoverPrompt } from '@/components/shifts/useCoverPrompt';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

/** Returns a prompt for uncovered shifts and one for unanswered days off, where there are any. */
export function useStaffingPrompts(): Prompt[] {
  const { t } = useTranslation();
  const nav = useNav();
  const coverPrompt = useCoverPrompt();
  const daysOffCount = usePendingDaysOffCount();

  const prompts = coverPrompt ? [coverPrompt] : [];
  if (daysOffCount > 0) {
    prompts.push({
      ...nav.link('DaysOff'),
      icon: 'sunny',
      tone: 'amber',
      title: t('today.attention.daysOff', { count: daysOffCount }),
      subtitle: t('today.attention.unanswered'),
    });
  }
  return prompts;
}
