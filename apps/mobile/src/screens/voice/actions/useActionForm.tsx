import { type ActionRef, isOpen, mayOnTask, type UnlabelledAction } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { VoiceActionContext } from '@/components/changes/VoiceActionContext';
import { useNav } from '@/navigation';
import { GroupSheet } from '@/screens/groups/GroupSheet';
import { useMe, useRows } from '@/store';
import type { ActionTarget } from './actionTarget';

interface ActionForm {
  /** Undefined if no form can hold the action. It is then edited on its card. */
  openForm?: () => void;
  formSheet?: ReactNode;
}

/** The ordinary form for `action`, filled in. Saving it confirms `voiceAction`. */
export function useActionForm(
  action: UnlabelledAction,
  voiceAction: ActionRef,
  { task, request, shift, group }: ActionTarget,
): ActionForm {
  const nav = useNav();
  const me = useMe();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTaskEditable = useRows(
    (rows) => !!task && isOpen(task) && mayOnTask(rows, me, 'edit', task),
  );
  const hasEditableTarget = isTaskEditable || !!(request ?? shift ?? group);
  if (!hasEditableTarget && !action.type.endsWith('.create')) return {};

  switch (action.type) {
    case 'task.create':
    case 'task.update': {
      const params = { id: task?.id, draft: action.fields, voiceAction };
      return { openForm: () => nav.open('TaskForm', params) };
    }
    case 'request.create':
    case 'request.update': {
      // The request form has no status field.
      if ('status' in action.fields) return {};
      const params = { id: request?.id, draft: action.fields, voiceAction };
      return { openForm: () => nav.open('RequestForm', params) };
    }
    case 'shift.create': {
      const { day, ...draft } = action.fields;
      return { openForm: () => nav.open('ShiftForm', { day, draft, voiceAction }) };
    }
    case 'shift.update': {
      const params = { id: shift?.id, draft: action.fields, voiceAction };
      return { openForm: () => nav.open('ShiftForm', params) };
    }
    case 'group.create':
    case 'group.rename':
      return {
        openForm: () => setIsSheetOpen(true),
        formSheet: isSheetOpen && (
          <VoiceActionContext value={voiceAction}>
            <GroupSheet group={group} draft={action.fields} onClose={() => setIsSheetOpen(false)} />
          </VoiceActionContext>
        ),
      };
    default:
      return {};
  }
}
