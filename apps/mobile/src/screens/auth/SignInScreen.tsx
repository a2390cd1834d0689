import type { Contact } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { addressOf } from './contact';

export function SignInScreen({ isInvited }: { isInvited: boolean }): ReactNode {
  const [contact, setContact] = useState<Contact>({});
  const [isCodeSent, setCodeSent] = useState(false);

  function showCodeStep(recipient: Contact): void {
    setContact(recipient);
    setCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep contact={contact} onBack={() => setCodeSent(false)} />
  ) : (
    <AddressStep address={addressOf(contact)} isInvited={isInvited} onSent={showCodeStep} />
  );
}
