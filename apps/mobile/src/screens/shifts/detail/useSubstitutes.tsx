import { type Shift, type Substitute, substitutesFor } from '@crewlark/core';
import { useMemo } from 'react';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { shiftTimes } from '@/components/shifts/wording';
import { type Option, Pill } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useRows } from '@/store';

interface Substitutes {
  /** Everyone else, with whether they are free. Those who work then cannot be chosen. */
  options: Option<string>[];
  /** Who offered or was suggested, and is free. */
  favourite: string | undefined;
}

export function useSubstitutes(shift: Shift): Substitutes {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useMemberNames();
  const rows = useRows((all) => all);
  const substitutes = useMemo(() => substitutesFor(rows, shift, format), [rows, shift, format]);

  const optionOf = ({ memberId, standing, clash, isOff, worked }: Substitute): Option<string> => ({
    value: memberId,
    label: names.full(memberId),
    hint: clash
      ? t('shifts.cover.busy', { times: shiftTimes(format, clash) })
      : t(isOff ? 'shifts.cover.off' : 'shifts.cover.free', { hours: format.hours(worked) }),
    leading: <MemberAvatar memberId={memberId} />,
    trailing: standing && (
      <Pill
        label={t(`shifts.cover.standing.${standing}`)}
        tone={standing === 'offered' ? 'green' : 'blue'}
      />
    ),
    disabled: clash !== undefined,
  });
  const [best] = substitutes;
  return {
    options: substitutes.map(optionOf),
    favourite: best?.standing && !best.clash ? best.memberId : undefined,
  };
}
