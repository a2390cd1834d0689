import { clip } from '@crewlark/core';
import { useEffect, useState } from 'react';
import { useFailureWords } from '@/components/changes/useFailureWords';
import { useToast } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useRefused } from '@/store';

/** Leaves room for the reason, which follows the title in the toast. */
const MAX_TITLE_LENGTH = 30;

/** Shows a toast for each change or upload that the server refuses. */
export function RefusalToasts(): null {
  const { t } = useTranslation();
  const describeFailure = useFailureWords();
  const toast = useToast();
  const nav = useNav();
  const refused = useRefused();
  const [notifiedIds] = useState(() => new Set(refused.map(({ changeId }) => changeId)));

  useEffect(() => {
    const newRefusals = refused.filter(({ changeId }) => !notifiedIds.has(changeId));
    if (!newRefusals[0]) return;
    newRefusals.forEach(({ changeId }) => notifiedIds.add(changeId));

    const { title: fullTitle, refusal, proof } = newRefusals[0];
    const title = fullTitle && clip(fullTitle, MAX_TITLE_LENGTH);
    const reason = describeFailure(refusal);
    const rollbackMessage = title
      ? t('sync.undone', { title, reason })
      : t('sync.undoneUntitled', { reason });
    const singleMessage =
      proof && title ? t('proof.upload.refusedFor', { title }) : rollbackMessage;
    toast({
      tone: 'red',
      message:
        newRefusals.length > 1
          ? t('sync.refusedCount', { count: newRefusals.length })
          : singleMessage,
      action: { label: t('sync.view'), onPress: () => nav.open('Changes') },
      duration: 8000,
    });
  }, [refused, notifiedIds, t, describeFailure, toast, nav]);

  return null;
}
