import { useEffect, useState } from 'react';
import { useFailureWords } from '@/components/changes/useFailureWords';
import { useToast } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useRefused } from '@/store';

/** Tells the user of each change that the server refuses, as it is rolled back. */
export function RefusalToasts(): null {
  const { t } = useTranslation();
  const word = useFailureWords();
  const toast = useToast();
  const nav = useNav();
  const refused = useRefused();
  const [told] = useState(() => new Set(refused.map(({ changeId }) => changeId)));

  useEffect(() => {
    const fresh = refused.filter(({ changeId }) => !told.has(changeId));
    if (!fresh[0]) return;
    fresh.forEach(({ changeId }) => told.add(changeId));

    const { title, refusal } = fresh[0];
    const reason = word(refusal);
    const one = title ? t('sync.undone', { title, reason }) : t('sync.undoneUntitled', { reason });
    toast({
      tone: 'red',
      message: fresh.length > 1 ? t('sync.refusedCount', { count: fresh.length }) : one,
      action: { label: t('sync.view'), onPress: () => nav.open('Changes') },
      duration: 8000,
    });
  }, [refused, told, t, word, toast, nav]);

  return null;
}
