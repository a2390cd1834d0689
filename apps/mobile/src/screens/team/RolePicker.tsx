import type { Invite, Role } from '@crewlark/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OptionRow } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { roleStyles } from './RolePill';

const assignableRoles: Invite['role'][] = ['employee', 'manager'];

interface Props {
  value: Role;
  onChange: (role: Invite['role']) => void;
}

export function RolePicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('team.role.label')}>
      {assignableRoles.map((role) => (
        <OptionRow
          key={role}
          {...roleStyles[role]}
          title={t(`common.roles.${role}`)}
          subtitle={t(`team.role.hints.${role}`)}
          active={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}
