import type { ComponentProps, ReactNode } from 'react';
import { Icon } from '../content/Icon';
import { ListRow } from '../content/ListRow';

const stateIcons = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface Props extends ComponentProps<typeof ListRow> {
  role?: keyof typeof stateIcons;
  active: boolean;
}

/** A list row that is a radio button or a checkbox, with an icon for its state. */
export function OptionRow({ role = 'radio', active, trailing, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      role={role}
      active={active}
      trailing={
        <>
          {trailing}
          <Icon
            name={stateIcons[role][active ? 'on' : 'off']}
            size={24}
            color={active ? 'blue' : 'quiet'}
          />
        </>
      }
    />
  );
}
