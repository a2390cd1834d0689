import type { Day, WallTime } from '@crewlark/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { Stack } from '@/components/ui/content/layout';
import { Button } from '@/components/ui/controls/Button';
import { FieldButton } from '@/components/ui/fields/FieldButton';
import { useWhenWords } from '@/components/ui/fields/useWhenWords';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useScheme } from '@/components/ui/theme/theme';
import { useFormat, useTranslation } from '@/i18n';

export interface WhenInputProps {
  /** A `Day` or a `WallTime`: neither is in any time zone. */
  mode: 'date' | 'time';
  label: string;
  value: Day | WallTime | null;
  onChange: (value: Day | WallTime) => void;
  min?: Day;
  max?: Day;
  invalid?: boolean;
}

// The pickers speak in the device's Dates. Noon, and a day in January, are clear of clock changes.
const modes = {
  date: {
    toDate: (day: Day): Date => parseISO(`${day}T12:00`),
    pattern: 'yyyy-MM-dd',
    icon: 'calendar-outline',
  },
  time: {
    toDate: (time: WallTime): Date => parseISO(`2024-01-10T${time}`),
    pattern: 'HH:mm',
    icon: 'time-outline',
  },
} as const;

export function WhenInput(props: WhenInputProps): ReactNode {
  const { mode, label, value, onChange, min, max, invalid } = props;
  const { toDate, pattern, icon } = modes[mode];
  const { t } = useTranslation();
  const format = useFormat();
  const words = useWhenWords(mode, value);
  const scheme = useScheme();
  // iOS has no dialog of its own: its picker stands in a sheet until Done.
  const [unconfirmed, setUnconfirmed] = useState<Date | null>(null);

  const range = {
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59`) : undefined,
  };

  function confirm(date: Date): void {
    setUnconfirmed(null);
    onChange(lightFormat(date, pattern));
  }

  function open(): void {
    const start = toDate(value ?? (mode === 'date' ? (min ?? format.today) : '12:00'));
    if (Platform.OS !== 'android') return setUnconfirmed(start);
    DateTimePickerAndroid.open({
      ...range,
      mode,
      value: start,
      is24Hour: format.uses24Hours,
      firstDayOfWeek: format.weekStartsOn,
      onValueChange: (_, date) => confirm(date),
    });
  }

  return (
    <>
      <FieldButton label={label} {...words} icon={icon} invalid={invalid} onPress={open} />
      {unconfirmed && (
        <Sheet
          open
          title={label}
          onClose={() => setUnconfirmed(null)}
          footer={<Button label={t('common.done')} onPress={() => confirm(unconfirmed)} />}
        >
          <Stack align="center">
            <DateTimePicker
              {...range}
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              themeVariant={scheme}
              value={unconfirmed}
              onValueChange={(_, date) => setUnconfirmed(date)}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
