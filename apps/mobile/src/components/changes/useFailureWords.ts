import { reasons } from '@crewlark/core';
import { useCallback } from 'react';
import { useFormat, useTranslation } from '@/i18n';
import type { Rejection } from '@/store';

/** Returns a function that translates a failure. An unknown `code` gets the generic message. */
export function useFailureWords(): (failure: Rejection) => string {
  const { t } = useTranslation();
  const { language } = useFormat();
  return useCallback(
    ({ code, details }) => {
      if (details?.retryAfter) {
        return t('failures.retryAfter', { minutes: Math.ceil(details.retryAfter / 60) });
      }
      const reasonMessage = details?.reason && reasons[details.reason]?.[language];
      return reasonMessage ?? t([`failures.${code}`, 'failures.server_error']);
    },
    [t, language],
  );
}
