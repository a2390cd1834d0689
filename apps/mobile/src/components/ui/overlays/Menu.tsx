import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n';
import type { IconName } from '../content/Icon';
import { IconBadge } from '../content/IconBadge';
import { ListRow } from '../content/ListRow';
import { IconButton } from '../controls/IconButton';
import { type Openable, Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  hint?: string;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  /** An item may be `allowed && {…}`. */
  items: readonly (MenuItem | false | null | undefined)[];
}

export function Menu({ title, items, open, onClose }: Props & Openable): ReactNode {
  return (
    <Sheet title={title} open={open} onClose={onClose}>
      <View role="menu" aria-label={title}>
        {items
          .filter((item) => !!item)
          .map(({ label, icon, hint, danger, disabled, onPress }) => (
            <ListRow
              key={label}
              role="menuitem"
              title={label}
              subtitle={hint}
              leading={<IconBadge icon={icon} tone={danger ? 'red' : 'blue'} size="small" />}
              danger={danger}
              disabled={disabled}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

interface ButtonProps extends Props {
  label?: string;
  variant?: 'outlined' | 'plain';
}

/** The "…" button with its menu. With no items it is not drawn. */
export function MenuButton({ label, variant, ...menu }: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!menu.items.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant={variant}
        label={label ?? t('common.moreActions')}
        onPress={() => setOpen(true)}
      />
      <Menu {...menu} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
