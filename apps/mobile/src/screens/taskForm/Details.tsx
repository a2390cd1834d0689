import { blankDraft, changedFields, type TaskDraft } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Chip, ChipRow, Field } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type DetailName, details } from './detailList';
import type { DetailProps } from './detailProps';

interface Props extends Pick<DetailProps, 'of'> {
  offered: readonly DetailName[];
}

const blank = blankDraft('');

/** The details in use, then a chip for each of the rest, which opens it where the chips stood. */
export function Details({ of, offered }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<TaskDraft>();
  const filled = useWatch({
    control,
    compute: (draft) => Object.keys(changedFields(blank, draft)),
  });
  const [shown, setShown] = useState<DetailName[]>([]);
  const [asked, setAsked] = useState<DetailName>();

  // A detail stays once it has been shown, also when its text is deleted.
  const hidden = offered.filter((name) => !shown.includes(name));
  const arrived = hidden.filter((name) => name === asked || filled.includes(name));
  if (arrived.length > 0) setShown([...shown, ...arrived]);

  function ask(name: DetailName): void {
    const detail = details[name];
    if ('usual' in detail) setValue(name, detail.usual, { shouldDirty: true });
    setAsked(name);
  }

  return (
    <>
      {shown.map((name) => {
        const { Editor } = details[name];
        return <Editor key={name} of={of} autoFocus={name === asked} />;
      })}
      {hidden.length > 0 && (
        <Field label={t('taskForm.more')}>
          <ChipRow label={t('taskForm.more')}>
            {hidden.map((name) => (
              <Chip
                key={name}
                icon={details[name].icon}
                label={t(details[name].label)}
                onPress={() => ask(name)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
    </>
  );
}
