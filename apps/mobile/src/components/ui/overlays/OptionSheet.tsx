import { fold } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Icon } from '../content/Icon';
import { ListRow } from '../content/ListRow';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import {
  type Choice,
  type MultiChoice,
  type Option,
  type OptionValue,
  toggled,
} from '../controls/option';
import { NoMatchState } from '../feedback/states';
import { SearchField } from '../fields/SearchField';
import { type Openable, Sheet } from './Sheet';

const SEARCH_FROM = 9;
const MOST_SHOWN = 60;

const marks = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

/** Picks one option and closes. Long lists get a search field. */
export function OptionSheet<Value extends OptionValue>({
  open,
  value,
  onChange,
  ...list
}: Choice<Value> & Openable): ReactNode {
  if (!open) return null;
  return (
    <Options
      {...list}
      role="radio"
      values={[value]}
      onPick={(picked) => {
        list.onClose();
        onChange(picked);
      }}
    />
  );
}

export function MultiOptionSheet<Value extends OptionValue>({
  open,
  onChange,
  ...list
}: MultiChoice<Value> & Openable): ReactNode {
  if (!open) return null;
  return (
    <Options
      {...list}
      role="checkbox"
      onPick={(picked) => onChange(toggled(list.values, picked))}
    />
  );
}

interface Props<Value extends OptionValue> {
  label: string;
  role: keyof typeof marks;
  options: readonly Option<Value>[];
  values: readonly (Value | undefined)[];
  onPick: (value: Value) => void;
  onClose: () => void;
}

function Options<Value extends OptionValue>({
  label,
  role,
  options,
  values,
  onPick,
  onClose,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const sought = fold(query);
  const matches = options.filter((option) =>
    fold(`${option.label} ${option.hint ?? ''}`).includes(sought),
  );
  return (
    <Sheet
      open
      title={label}
      onClose={onClose}
      toolbar={
        options.length >= SEARCH_FROM && (
          <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
        )
      }
      footer={role === 'checkbox' && <Button label={t('common.done')} onPress={() => onClose()} />}
    >
      <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {matches.slice(0, MOST_SHOWN).map(({ value, label: title, hint, trailing, ...row }) => {
          const active = values.includes(value);
          return (
            <ListRow
              key={String(value)}
              {...row}
              role={role}
              active={active}
              title={title}
              subtitle={hint}
              onPress={() => onPick(value)}
              trailing={
                <>
                  {trailing}
                  <Icon
                    name={marks[role][active ? 'on' : 'off']}
                    size={24}
                    color={active ? 'blue' : 'quiet'}
                  />
                </>
              }
            />
          );
        })}
      </View>
      {matches.length === 0 && <NoMatchState />}
      {matches.length > MOST_SHOWN && (
        <Text color="quiet" align="center">
          {t('forms.searchForMore', { count: matches.length - MOST_SHOWN })}
        </Text>
      )}
    </Sheet>
  );
}
