import type { ComponentProps, ReactNode } from 'react';
import { Avatar } from '@/components/ui';
import { useDisplayName } from './members';

type Props = Omit<ComponentProps<typeof Avatar>, 'name'> & { memberId: string | null | undefined };

export function MemberAvatar({ memberId, ...look }: Props): ReactNode {
  return <Avatar name={useDisplayName(memberId)} {...look} />;
}
