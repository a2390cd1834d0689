import { type Language, reasons, type Step } from '@crewlark/core';
import { use, useCallback } from 'react';
import { useToast } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type Committed, UNDO_MS, useReplica } from '@/store';
import { getConfirmationSteps, VoiceActionContext } from './VoiceActionContext';

interface Options {
  /** The toast that says it worked. */
  done?: string;
  /** Holds the change back for as long as that toast offers Undo. */
  undoable?: boolean;
}

type Commit = (steps: Step | readonly Step[], options?: Options) => Committed;

/** How a screen changes anything. The change shows at once, or a toast says why it cannot be made. */
export function useCommit(): Commit {
  const replica = useReplica();
  const voiceAction = use(VoiceActionContext);
  const { t, i18n } = useTranslation();
  const toast = useToast();

  return useCallback<Commit>(
    (steps, { done, undoable } = {}) => {
      const { editor, rows } = replica;
      const ownSteps = [steps].flat();
      const allSteps = [...ownSteps, ...getConfirmationSteps(rows, voiceAction, ownSteps)];
      const result = editor.commit(allSteps, { undoable });
      if (result.status === 'refused') {
        toast({
          tone: 'red',
          message: reasons[result.error.details.reason][i18n.language as Language],
        });
      } else if (done) {
        const undo = (): void => {
          if (!editor.undo(result.changeId))
            toast({ tone: 'amber', message: t('common.tooLateToUndo') });
        };
        const offer = { action: { label: t('common.undo'), onPress: undo }, duration: UNDO_MS };
        toast({ message: done, ...(undoable && offer) });
      }
      return result;
    },
    [replica, voiceAction, i18n, t, toast],
  );
}
