import type { Role } from '@crewlark/core';
import type { ReactNode } from 'react';
import { type IconName, Pill, type Tone } from '@/components/ui';
import { useTranslation } from '@/i18n';

export const roleStyles: Record<Role, { icon: IconName; tone: Tone }> = {
  owner: { icon: 'key', tone: 'amber' },
  manager: { icon: 'briefcase', tone: 'blue' },
  employee: { icon: 'person', tone: 'green' },
};

export function RolePill({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  return <Pill {...roleStyles[role]} label={t(`common.roles.${role}`)} />;
}
