import type { Contact } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { addressOf } from './contact';

export function SignInScreen(): ReactNode {
  const [{ contact, sent }, setStep] = useState<{ contact: Contact; sent: boolean }>({
    contact: {},
    sent: false,
  });
  return sent ? (
    <CodeStep contact={contact} onBack={() => setStep({ contact, sent: false })} />
  ) : (
    <AddressStep
      address={addressOf(contact)}
      onSent={(sentTo) => setStep({ contact: sentTo, sent: true })}
    />
  );
}
