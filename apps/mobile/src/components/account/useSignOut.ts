import { useServerCall } from '@/components/changes/useServerCall';
import { useConfirm } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useClient } from '@/store';

type SignOutScope = 'here' | 'everywhere';

interface SignOutState {
  /** Asks for confirmation first, with the count of unsent changes that would be lost. */
  signOut: (scope: SignOutScope) => Promise<void>;
  busy: boolean;
  error: string | undefined;
}

export function useSignOut(): SignOutState {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const client = useClient();
  const { run, busy, error } = useServerCall();

  async function signOut(scope: SignOutScope): Promise<void> {
    const unsentCount = await client.countUnsent();
    const hasUnsent = unsentCount > 0;
    const isConfirmed = await confirm({
      title: t(`settings.signOut.${scope}.title`),
      message: hasUnsent
        ? t('settings.signOut.unsent', { count: unsentCount })
        : t(`settings.signOut.${scope}.message`),
      confirmLabel: t(hasUnsent ? 'settings.signOut.discard' : 'auth.signOut'),
      icon: hasUnsent ? 'cloud-offline' : 'log-out',
      danger: hasUnsent,
    });
    if (isConfirmed) await run(() => client.signOut({ everywhere: scope === 'everywhere' }));
  }

  return { signOut, busy, error };
}
