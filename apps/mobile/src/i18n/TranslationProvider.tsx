import type { i18n, TFunction } from 'i18next';
import { createContext, type ReactNode, use } from 'react';
import { useTranslation as useI18nextTranslation } from 'react-i18next';

interface Translator {
  t: TFunction;
  i18n: i18n;
}

const TranslatorContext = createContext<Translator | null>(null);

/** Calls react-i18next's hook once for the app, because each call clones the i18next instance. */
export function TranslationProvider({ children }: { children: ReactNode }): ReactNode {
  return <TranslatorContext value={useI18nextTranslation()}>{children}</TranslatorContext>;
}

export function useTranslation(): Translator {
  const translator = use(TranslatorContext);
  if (!translator) throw new Error('useTranslation requires a TranslationProvider');
  return translator;
}
