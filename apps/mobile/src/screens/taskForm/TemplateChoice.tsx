import { byTitle, draftFromTemplate, type TaskDraft, withTemplate } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Chip, OptionSheet } from '@/components/ui';
import { joinDetails, useFormat, useTranslation } from '@/i18n';
import { useAll } from '@/store';
import { getTemplateFacts } from '../templates/templateFacts';
import { useDraftContext } from './draftHooks';

export function TemplateChoice(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const context = useDraftContext();
  const { getValues, reset } = useFormContext<TaskDraft>();
  const templates = useAll('template');
  const [open, setOpen] = useState(false);
  const [used, setUsed] = useState<{ id: string; draft: TaskDraft }>();
  if (templates.length === 0) return null;

  function applyTemplate(id: string): void {
    const template = templates.find((candidate) => candidate.id === id);
    if (!template) return;
    const draft = draftFromTemplate(template, context);
    reset(withTemplate(getValues(), draft, used?.draft), { keepDefaultValues: true });
    setUsed({ id, draft });
  }

  return (
    <>
      <Chip
        icon="copy-outline"
        label={t('nav.titles.TemplateForm')}
        spokenLabel={t('taskForm.useTemplate')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          open
          onClose={() => setOpen(false)}
          label={t('taskForm.useTemplate')}
          options={[...templates].sort(byTitle).map((template) => ({
            value: template.id,
            label: template.title,
            hint: joinDetails(...getTemplateFacts(template, t, format).map(({ text }) => text)),
          }))}
          value={used?.id}
          onChange={applyTemplate}
        />
      )}
    </>
  );
}
