import { type ReactNode, useState } from 'react';
import { useTranslation } from '@/i18n';
import { OptionSheet } from '../overlays/OptionSheet';
import { Chip } from './Chip';
import type { Option } from './option';

interface Props<Value extends string | number> {
  label: string;
  options: readonly Option<Value>[];
  /** Undefined while nothing is filtered out. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  /** The answer that lifts the filter, such as "Anyone". */
  anyLabel?: string;
}

/** A chip that opens its options in a sheet, and then shows the chosen one. */
export function FilterChip<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  anyLabel,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        spokenLabel={chosen && `${label}: ${chosen.label}`}
        selected={chosen && true}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <OptionSheet<Value | null>
        open={open}
        onClose={() => setOpen(false)}
        label={label}
        options={[{ value: null, label: anyLabel ?? t('common.all') }, ...options]}
        value={value ?? null}
        onChange={(next) => onChange(next ?? undefined)}
      />
    </>
  );
}
