import { clip, type Member } from '@crewlark/core';
import { useMemo } from 'react';
import { type TFunction, useTranslation } from '@/i18n';
import { useMembers, useRows } from '@/store';

export interface MemberNames {
  full(memberId: string | null | undefined): string;
  /** The first name, or the whole name where two members share a first name. Truncated if long. */
  short(memberId: string | null | undefined): string;
}

const MAX_SHORT_NAME_LENGTH = 22;

export const getFirstName = ({ displayName }: Member): string =>
  displayName.split(/\s/, 1)[0] ?? displayName;

function createMemberNames(members: readonly Member[], t: TFunction): MemberNames {
  const createLookup =
    (getName: (member: Member) => string): MemberNames['full'] =>
    (memberId) => {
      if (!memberId) return t('common.unassigned');
      const member = members.find(({ id }) => id === memberId);
      return member?.userId ? getName(member) : t('common.formerMember');
    };
  const hasNamesake = (member: Member, name: string): boolean =>
    members.some(
      (other) =>
        other !== member && other.displayName.startsWith(name) && getFirstName(other) === name,
    );
  return {
    full: createLookup((member) => member.displayName),
    short: createLookup((member) =>
      clip(
        hasNamesake(member, getFirstName(member)) ? member.displayName : getFirstName(member),
        MAX_SHORT_NAME_LENGTH,
      ),
    ),
  };
}

/** Names members by id. Nobody is "Unassigned", and a deleted account is "Former member". */
export function useMemberNames(): MemberNames {
  const { t } = useTranslation();
  const members = useMembers();
  return useMemo(() => createMemberNames(members, t), [members, t]);
}

/** Those who can be given work, by name. */
export function useActiveMembers(): Member[] {
  const members = useMembers();
  return useMemo(
    () =>
      members
        .filter(({ active }) => active)
        .sort((a, b) => a.displayName.localeCompare(b.displayName)),
    [members],
  );
}

/** Null for nobody, and for a deleted account. */
export const useDisplayName = (memberId: string | null | undefined): string | null =>
  useRows((rows) => {
    const member = rows.get('member', memberId);
    return member?.userId ? member.displayName : null;
  });
