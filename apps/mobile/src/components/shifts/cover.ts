import { type Shift, shiftsToCover } from '@crewlark/core';
import { useMemo } from 'react';
import { useMemberNames } from '@/components/people/members';
import { useNow, useTranslation } from '@/i18n';
import { useAll, useMe, useMembers } from '@/store';

export function useShiftsToCover(): Shift[] {
  const shifts = useAll('shift');
  const now = useNow();
  return useMemo(() => shiftsToCover(shifts, now), [shifts, now]);
}

/** Says why a shift needs cover: "Jonas asks to swap". */
export function useCoverReason(): (shift: Shift) => string {
  const { t } = useTranslation();
  const me = useMe();
  const members = useMembers();
  const names = useMemberNames();
  return ({ memberId, status }) => {
    const why = status === 'declined' ? status : 'swap_requested';
    if (memberId === me.id) return t(`shifts.cover.whyMine.${why}`);
    const stays = members.some(({ id, active }) => id === memberId && active);
    return t(`shifts.cover.why.${stays ? why : 'left'}`, { name: names.short(memberId) });
  };
}

/** Says who might take a shift: "Anna offers to cover". */
export function useOffersWords({ coverOfferIds, coverById }: Shift): string {
  const { t } = useTranslation();
  const me = useMe();
  const names = useMemberNames();
  if (coverOfferIds.includes(me.id)) return t('shifts.cover.youOffered');
  if (coverById === me.id) return t('shifts.cover.youAreSuggested');
  if (coverOfferIds.length > 0) {
    const count = coverOfferIds.length;
    return t('shifts.cover.offers', { count, names: coverOfferIds.map(names.short).join(', ') });
  }
  return coverById
    ? t('shifts.cover.suggested', { name: names.short(coverById) })
    : t('shifts.cover.noOffers');
}
