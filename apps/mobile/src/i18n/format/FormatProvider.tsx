import { type Calendar, dayOf, field, timeOf } from '@crewlark/core';
import { createContext, type ReactNode, use, useMemo } from 'react';
import { useTranslation } from '../TranslationProvider';
import { useNow } from '../useNow';
import { createFormat, type Format } from './createFormat';
import { deviceCalendar, deviceUses24Hours } from './device';

const FormatContext = createContext<Format | null>(null);

interface Props {
  calendar: Calendar;
  children: ReactNode;
}

export function FormatProvider({ calendar, children }: Props): ReactNode {
  const { timezone, weekStartsOn } = calendar;
  const { t, i18n } = useTranslation();
  const language = field.language.parse(i18n.resolvedLanguage);
  const now = useNow();
  // Reading the device's calendar constructs Intl formatters, so it runs only once a minute.
  const { today, abroad, uses24Hours } = useMemo(
    () => ({
      today: dayOf(now, timezone),
      abroad: timeOf(now, timezone) !== timeOf(now, deviceCalendar().timezone),
      uses24Hours: deviceUses24Hours(),
    }),
    [now, timezone],
  );
  const format = useMemo(
    () => createFormat(t, { language, timezone, weekStartsOn, today, uses24Hours, abroad }),
    [t, language, timezone, weekStartsOn, today, uses24Hours, abroad],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}

/** The same object all day, unless the language or the workspace's calendar changes. */
export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('useFormat needs a FormatProvider');
  return format;
}
