import type { Action } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import type { ActionTarget } from './actionTarget';

/** The link to the detail screen of an action's target. Undefined if no such row exists. */
export function useTargetLink({ task, request, shift, group }: ActionTarget): Action | undefined {
  const { t } = useTranslation();
  const nav = useNav();
  if (task) return { label: t('voice.open.task'), ...nav.link('Task', { id: task.id }) };
  if (shift) return { label: t('voice.open.shift'), ...nav.link('Shift', { id: shift.id }) };
  if (group) return { label: t('voice.open.group'), ...nav.link('Group', { id: group.id }) };
  return request && { label: t('voice.open.request'), ...nav.link('Request', { id: request.id }) };
}
