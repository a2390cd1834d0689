import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from '@/i18n';
import { warnBeforeUnload } from '@/platform/page';
import { useConfirm } from './confirm';

/**
 * Asks before a form with unsaved input is left. Call the function that it returns once the form is
 * saved, just before leaving.
 */
export function useDiscardGuard(dirty: boolean): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await confirm({
        title: t('forms.discard.title'),
        message: t('forms.discard.message'),
        confirmLabel: t('forms.discard.confirm'),
        cancelLabel: t('forms.discard.cancel'),
        danger: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  useEffect(() => (dirty ? warnBeforeUnload() : undefined), [dirty]);

  return useCallback(() => {
    saved.current = true;
  }, []);
}
