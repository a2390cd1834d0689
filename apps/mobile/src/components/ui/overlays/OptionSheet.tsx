import { fold } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import {
  type Choice,
  type MultiChoice,
  type Option,
  type OptionValue,
  toggled,
} from '../controls/option';
import { OptionRow } from '../controls/OptionRow';
import { NoMatchState } from '../feedback/states';
import { SearchField } from '../fields/SearchField';
import { type Openable, Sheet } from './Sheet';

const SEARCH_FROM = 9;
const MOST_SHOWN = 60;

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
  role: 'radio' | 'checkbox';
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
  const foldedQuery = fold(query);
  const matches = options.filter((option) =>
    fold(`${option.label} ${option.hint ?? ''}`).includes(foldedQuery),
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
        {matches.slice(0, MOST_SHOWN).map(({ value, label: title, hint, ...row }) => (
          <OptionRow
            key={String(value)}
            {...row}
            role={role}
            active={values.includes(value)}
            title={title}
            subtitle={hint}
            onPress={() => onPick(value)}
          />
        ))}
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
