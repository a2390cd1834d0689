import { type Language, SIGN_IN_CODE_MINUTES } from '@crewlark/core';
import { palettes } from '@crewlark/theme';
import type { Mail } from '../ports';
import { renderLayout } from './layout';

const en = {
  subject: (code: string): string => `${code} is your Crewlark sign-in code`,
  heading: 'Your sign-in code',
  howTo: `Enter it in the app. It works once, for ${SIGN_IN_CODE_MINUTES} minutes.`,
  footnote: 'If you did not ask for this code, you can ignore this message.',
};

const translations: Record<Language, typeof en> = {
  en,
  es: {
    subject: (code) => `${code} es tu código de acceso a Crewlark`,
    heading: 'Tu código de acceso',
    howTo: `Escríbelo en la aplicación. Sirve una sola vez, durante ${SIGN_IN_CODE_MINUTES} minutos.`,
    footnote: 'Si no has pedido este código, puedes ignorar este mensaje.',
  },
};

export const renderSignInText = (code: string, language: Language): string =>
  `${translations[language].subject(code)}. ${translations[language].howTo}`;

export function renderSignInMail(
  code: string,
  language: Language,
  publicUrl: string,
): Omit<Mail, 'to'> {
  const { subject, heading, howTo, footnote } = translations[language];
  const { ink, tint } = palettes.light.tones.blue;
  const bodyHtml = `
    <p style="margin:0 0 12px;padding:16px;border-radius:12px;background:${tint};color:${ink};font-size:32px;font-weight:600;letter-spacing:8px;text-align:center">${code}</p>
    <p style="margin:0">${howTo}</p>`;
  return {
    subject: subject(code),
    text: `${renderSignInText(code, language)}\n\n${footnote}`,
    html: renderLayout({ language, publicUrl, heading, bodyHtml, footnote }),
  };
}
