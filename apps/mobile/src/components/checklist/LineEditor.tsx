import { hasLineBreak } from '@crewlark/core';
import { radii } from '@crewlark/theme';
import { type ReactNode, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { Field, IconButton, type IconName, makeStyles, Row, TextButton } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { LineInput } from './LineInput';
import { LineMark, LineRow } from './LineRow';
import { type Lines, useLines } from './useLines';

interface Props<Item> extends Lines<Item> {
  kind: 'checklist' | 'subtasks';
  icon: IconName;
  textOf: (item: Item) => string;
  /** How many characters a line holds. */
  longest: number;
  /** An emptied line is an error, where otherwise it is simply not saved. */
  required?: boolean;
  ordered?: boolean;
  autoFocus?: boolean;
  renderUnder?: (item: Item) => ReactNode;
}

/** A list that is written line by line, or pasted in whole. */
export function LineEditor<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { kind, icon, value, most, longest, required, ordered, textOf, renderUnder } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [reordering, setReordering] = useState(false);
  const adder = useRef<TextInput>(null);
  const { typingId, act } = useLines(props, () => adder.current?.focus());

  const listed = value.filter(({ id }) => id !== typingId);
  const typing = value.find(({ id }) => id === typingId);
  const typed = typing ? textOf(typing) : '';
  const canReorder = !!ordered && listed.length > 1;
  const full = t(`taskForm.${kind}.full`, { most });

  function errorOf(text: string): string | undefined {
    const { length } = text.trim();
    if (hasLineBreak(text) && value.length > most) return full;
    if (length > longest) return t('taskForm.lines.tooLong', { length, longest });
    return required && length === 0 ? t('forms.required') : undefined;
  }
  const error = value.length > most ? full : typing && errorOf(typed);

  return (
    <Field
      label={t(`taskForm.${kind}.label`)}
      hint={listed.length === 0 ? t(`taskForm.${kind}.hint`) : undefined}
      error={error}
      note={
        canReorder && (
          <View style={styles.reorder}>
            <TextButton
              icon={reordering ? 'checkmark' : 'swap-vertical'}
              label={t(reordering ? 'taskForm.lines.reordered' : 'taskForm.lines.reorder')}
              onPress={() => setReordering(!reordering)}
            />
          </View>
        )
      }
    >
      <View style={[styles.box, !!error && styles.invalid]}>
        {listed.map((item, index) => (
          <LineRow
            key={item.id}
            id={item.id}
            icon={icon}
            label={t(`taskForm.${kind}.line`, { number: index + 1 })}
            text={textOf(item)}
            error={errorOf(textOf(item))}
            reordering={canReorder && reordering}
            first={index === 0}
            last={index === listed.length - 1}
            onAction={act}
          >
            {renderUnder?.(item)}
          </LineRow>
        ))}
        <Row gap={0} align="start" style={styles.adder}>
          <LineMark icon="add" color="blue" />
          <LineInput
            ref={adder}
            autoFocus={props.autoFocus}
            label={t(`taskForm.${kind}.add`)}
            placeholder={t(`taskForm.${kind}.add`)}
            value={typed}
            invalid={!!error}
            onChangeText={(text) => act({ type: 'write', id: typingId, text })}
          />
          {typing && (
            <IconButton
              icon="return-down-back"
              variant="plain"
              label={t('taskForm.lines.next')}
              onPress={() => act({ type: 'write', id: typingId, text: `${typed}\n` })}
            />
          )}
        </Row>
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.tones.red.ink },
  adder: { padding: 2 },
  // A full-size target that leaves the label as close to its box as other fields' are.
  reorder: { marginVertical: -12, zIndex: 1 },
}));
