import { type Contact, languages } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useServerCall } from '@/components/changes/useServerCall';
import { Banner, Button, FormTextField, Row, TextButton } from '@/components/ui';
import { languageNames, useFormat, useSchemaForm, useTranslation } from '@/i18n';
import { useClient, useSession } from '@/store';
import { AuthLayout } from './layout/AuthLayout';
import { contactForm } from './contact';

interface Props {
  address: string;
  /** True if an invite link opened the app. */
  isInvited: boolean;
  onSent: (contact: Contact) => void;
}

export function AddressStep({ address, isInvited, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const client = useClient();
  const { capabilities, expired } = useSession();
  const { run, busy, error } = useServerCall();
  const { control, handleSubmit } = useSchemaForm(contactForm(capabilities.sms), { address });

  const sendCode = handleSubmit(async ({ address: contact }) => {
    // The next step's KeyboardAvoidingView ignores a keyboard that was open before it mounted.
    Keyboard.dismiss();
    if (await run(() => client.requestCode(contact, language))) onSent(contact);
  });

  return (
    <AuthLayout
      showsFeatures
      title={t(isInvited ? 'auth.signIn.invitedTitle' : 'auth.signIn.title')}
      hint={t(isInvited ? 'auth.signIn.invitedHint' : 'auth.signIn.hint')}
      footer={
        <Row justify="center" gap={24}>
          {languages
            .filter((other) => other !== language)
            .map((other) => (
              <TextButton
                key={other}
                icon="language"
                label={languageNames[other]}
                onPress={() => client.prefer({ language: other })}
              />
            ))}
        </Row>
      }
    >
      {expired && (
        <Banner
          tone="amber"
          title={t('auth.signIn.expired')}
          message={t('auth.signIn.expiredHint')}
        />
      )}
      <FormTextField
        control={control}
        name="address"
        label={t(capabilities.sms ? 'auth.signIn.emailOrPhone' : 'auth.signIn.email')}
        placeholder={t('auth.signIn.placeholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      {error && <Banner tone="red" title={error} />}
      <Button label={t('auth.signIn.send')} busy={busy} onPress={sendCode} />
    </AuthLayout>
  );
}
