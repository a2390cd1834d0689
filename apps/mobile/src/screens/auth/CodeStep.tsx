import { type Contact, digitsOf, SIGN_IN_CODE_MINUTES } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useServerCall } from '@/components/changes/useServerCall';
import { Banner, Button, Stack, TextField } from '@/components/ui';
import { formatTimer, useFormat, useTranslation } from '@/i18n';
import { useClient } from '@/store';
import { AuthLayout } from './layout/AuthLayout';
import { addressOf } from './contact';
import { useStopwatch } from './useStopwatch';

const CODE_LENGTH = 6;
const RESEND_AFTER_SECONDS = 30;

export function CodeStep({ contact, onBack }: { contact: Contact; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const client = useClient();
  const verifying = useServerCall();
  const resending = useServerCall();
  const { seconds, restart } = useStopwatch();
  const [code, setCode] = useState('');
  const [note, setNote] = useState<'incomplete' | 'resent'>();

  const expiresIn = SIGN_IN_CODE_MINUTES * 60 - seconds;
  const resendIn = RESEND_AFTER_SECONDS - seconds;

  function verifyCode(digits: string): void {
    if (digits.length < CODE_LENGTH) setNote('incomplete');
    else void verifying.run(() => client.verifyCode(contact, digits));
  }

  function changeCode(text: string): void {
    const digits = digitsOf(text.normalize('NFKC')).slice(0, CODE_LENGTH);
    // An unchanged code must not use another verification attempt.
    if (digits === code) return;
    setCode(digits);
    setNote(undefined);
    verifying.clearError();
    if (digits.length === CODE_LENGTH) verifyCode(digits);
  }

  async function resendCode(): Promise<void> {
    if (!(await resending.run(() => client.requestCode(contact, language)))) return;
    changeCode('');
    restart();
    setNote('resent');
  }

  return (
    <AuthLayout
      title={t('auth.code.title')}
      hint={t('auth.code.hint', { address: addressOf(contact) })}
      onBack={onBack}
    >
      <TextField
        label={t('auth.code.label')}
        variant="code"
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => verifyCode(code)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        error={note === 'incomplete' ? t('auth.code.incomplete') : verifying.error}
        hint={
          expiresIn > 0
            ? t('auth.code.expiresIn', { time: formatTimer(expiresIn) })
            : t('failures.code_expired')
        }
      />
      {resending.error ? (
        <Banner tone="red" title={resending.error} />
      ) : (
        note === 'resent' && <Banner tone="green" title={t('auth.code.resent')} />
      )}
      <Stack gap={4}>
        <Button
          label={t('auth.code.submit')}
          busy={verifying.busy}
          onPress={() => verifyCode(code)}
        />
        <Button
          variant="ghost"
          size="small"
          label={
            resendIn > 0
              ? t('auth.code.resendIn', { time: formatTimer(resendIn) })
              : t('auth.code.resend')
          }
          disabled={resendIn > 0}
          busy={resending.busy}
          onPress={resendCode}
        />
      </Stack>
    </AuthLayout>
  );
}
