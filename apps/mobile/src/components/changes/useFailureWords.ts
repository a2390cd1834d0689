import { reasons } from '@crewlark/core';
import { useCallback } from 'react';
import { useFormat, useTranslation } from '@/i18n';
import type { Rejection } from '@/store';

/** Words a failed call or a refused change, also one whose code only a newer server knows. */
export function useFailureWords(): (failure: Rejection) => string {
  const { t } = useTranslation();
  const { language } = useFormat();
  return useCallback(
    ({ code, details }) =>
      (details?.reason && reasons[details.reason]?.[language]) ??
      t([`failures.${code}`, 'failures.server_error']),
    [t, language],
  );
}
