import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from '@/i18n';
import { warnBeforeUnload } from '@/platform/page';
import { useConfirm } from './confirm';

/** Asks whether unsaved input may go, for a sheet that is being closed. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('forms.discard.title'),
      message: t('forms.discard.message'),
      confirmLabel: t('forms.discard.confirm'),
      cancelLabel: t('forms.discard.cancel'),
      danger: true,
    });
}

/**
 * Asks before a form with unsaved input is left. Call the function that it returns once the form is
 * saved, just before leaving.
 */
export function useDiscardGuard(dirty: boolean): () => void {
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => (dirty ? warnBeforeUnload() : undefined), [dirty]);

  return useCallback(() => {
    saved.current = true;
  }, []);
}
