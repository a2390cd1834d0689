import type { Calendar } from '@crewlark/core';
import type { Scheme } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { FormatProvider, TranslationProvider } from '@/i18n';
import { ConfirmProvider } from './overlays/confirm';
import { ToastProvider } from './overlays/toast';
import { SchemeContext } from './theme/theme';

interface Props {
  scheme: Scheme;
  calendar: Calendar;
  children: ReactNode;
}

/** All that the kit's parts need above them, given a `SafeAreaProvider`. */
export function KitProvider({ scheme, calendar, children }: Props): ReactNode {
  return (
    <SchemeContext value={scheme}>
      <TranslationProvider>
        <FormatProvider calendar={calendar}>
          <ToastProvider>
            <ConfirmProvider>{children}</ConfirmProvider>
          </ToastProvider>
        </FormatProvider>
      </TranslationProvider>
    </SchemeContext>
  );
}
