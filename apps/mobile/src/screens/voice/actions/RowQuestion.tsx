import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMemberNames } from '@/components/people/members';
import { Avatar, ChoiceChips, Field, Icon, ListRow, SelectField } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useRows } from '@/store';
import { getRowOptions, type IdField } from './rowOptions';

interface Props {
  label: string;
  fieldName: IdField;
  /** The candidates of an ambiguous name. Undefined offers all rows in a searchable picker. */
  choiceIds: string[] | undefined;
  value: string | undefined;
  onChange: (id: string) => void;
}

/** Asks which person, group, task, request or shift was meant. */
export function RowQuestion({ label, fieldName, choiceIds, value, onChange }: Props): ReactNode {
  const format = useFormat();
  const names = useMemberNames();
  const rows = useRows((allRows) => allRows);
  const options = getRowOptions(rows, { fieldName, choiceIds }, { format, names });

  if (!choiceIds) {
    return <SelectField label={label} options={options} value={value} onChange={onChange} />;
  }

  if (fieldName === 'assigneeId' || fieldName === 'memberId') {
    const people = options.map((option) => ({
      ...option,
      leading: <Avatar name={option.label} size="small" />,
    }));
    return (
      <Field label={label}>
        <ChoiceChips label={label} options={people} value={value} onChange={onChange} />
      </Field>
    );
  }

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              active={isSelected}
              title={option.label}
              subtitle={option.hint}
              leading={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isSelected ? 'blue' : 'quiet'}
                />
              }
              onPress={() => onChange(option.value)}
            />
          );
        })}
      </View>
    </Field>
  );
}
