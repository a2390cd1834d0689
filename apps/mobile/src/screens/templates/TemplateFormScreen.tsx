import {
  blankDraft,
  changedFields,
  createRow,
  draftOfTemplate,
  editRow,
  templateDraft,
  type TemplateDraft,
  templateOfDraft,
} from '@crewlark/core';
import { type ReactNode, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useSchemaForm, useTranslation } from '@/i18n';
import { type ScreenProps, useNav } from '@/navigation';
import { useNewId, useRow } from '@/store';
import type { DetailName } from '../taskForm/detailList';
import { Details } from '../taskForm/Details';
import { TitleField } from '../taskForm/plainFields';
import { useSave } from '../taskForm/useSave';
import { DueTimeField } from './DueTimeField';

const offered: DetailName[] = [
  'description',
  'checklist',
  'subtasks',
  'priority',
  'repeatRule',
  'photoRequired',
  'bonusPoints',
];

export function TemplateFormScreen({ params: { id } }: ScreenProps<'TemplateForm'>): ReactNode {
  const { t } = useTranslation();
  const newId = useNewId();
  const template = useRow('template', id);
  const [draft] = useState(() =>
    id ? template && draftOfTemplate(template, newId) : { ...blankDraft(newId()), dueTime: null },
  );
  if (draft) return <TemplateForm id={id} draft={draft} />;
  return (
    <Screen title={t('templates.edit')}>
      <EmptyState
        icon="copy"
        tone="neutral"
        title={t('templates.gone.title')}
        hint={t('templates.gone.hint')}
      />
    </Screen>
  );
}

function TemplateForm({ id, draft }: { id?: string; draft: TemplateDraft }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const newId = useNewId();
  const scrollRef = useRef<ScrollView>(null);
  const form = useSchemaForm(templateDraft, draft);
  const save = useSave(form, (valid) => {
    const fields = templateOfDraft(valid);
    const step = id
      ? editRow('template', id, changedFields(templateOfDraft(draft), fields))
      : createRow('template', newId(), fields);
    return { steps: [step], done: t('templates.saved') };
  });

  return (
    <FormProvider {...form}>
      <Screen
        title={t(id ? 'templates.edit' : 'templates.new')}
        gap={16}
        scrollRef={scrollRef}
        footer={<Button label={t('common.save')} onPress={() => save(nav.back)} />}
      >
        <TitleField autoFocus={!id} />
        <DueTimeField />
        <Details scrollRef={scrollRef} of="template" offered={offered} />
      </Screen>
    </FormProvider>
  );
}
