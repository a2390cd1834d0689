import { type Contact, emailAddress, phoneNumber } from '@crewlark/core';
import { z } from 'zod';

const looksLikePhone = /^[^@\p{L}]+$/u;

/** One field, which takes an e-mail address or, where the server can text, a phone number. */
export const contactForm = (sms: boolean): z.ZodType<{ address: Contact }, { address: string }> =>
  z.object({
    address: z
      .string()
      .trim()
      .min(1)
      .transform((typed, context): Contact => {
        const isPhone = sms && looksLikePhone.test(typed);
        const { data } = (isPhone ? phoneNumber : emailAddress).safeParse(typed);
        if (!data) context.addIssue(isPhone ? 'auth.signIn.badPhone' : 'forms.email');
        return isPhone ? { phone: data } : { email: data };
      }),
  });

export const addressOf = (contact: { email?: string | null; phone?: string | null }): string =>
  contact.email ?? contact.phone ?? '';
