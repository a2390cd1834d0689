import {
  changedFields,
  type ClientRequest,
  createRow,
  type DeadlineMove,
  editRow,
  movesWithRequest,
  requestFields,
  type Step,
} from '@crewlark/core';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useFormCommit } from '@/components/changes/useFormCommit';
import { useFormat, useSchemaForm, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useNewId, useReplica } from '@/store';
import type { MoveQuestion } from './MoveTasksSheet';

type Fields = z.output<typeof requestFields>;
export type RequestFormState = UseFormReturn<z.input<typeof requestFields>, unknown, Fields>;

export interface RequestSource {
  /** The request to edit. Without it, the form makes one. */
  request?: ClientRequest;
  draft?: Partial<Fields>;
}

interface Result {
  form: RequestFormState;
  submit: () => void;
  /** Set while saving waits to hear whether the tasks move too. */
  question: MoveQuestion | undefined;
}

const getInitialValues = ({ request, draft }: RequestSource): Fields => ({
  clientName: draft?.clientName ?? request?.clientName ?? '',
  clientPhone: draft?.clientPhone ?? request?.clientPhone ?? '',
  address: draft?.address ?? request?.address ?? '',
  description: draft?.description ?? request?.description ?? '',
  dueAt: draft?.dueAt === undefined ? (request?.dueAt ?? null) : draft.dueAt,
});

export function useRequestForm({ request, draft }: RequestSource): Result {
  const { t } = useTranslation();
  const { timezone: zone } = useFormat();
  const { store, editor } = useReplica();
  const nav = useNav();
  const newId = useNewId();
  const form = useSchemaForm(requestFields, getInitialValues({ request, draft }));
  const commitForm = useFormCommit(form.formState.isDirty);
  const [question, setQuestion] = useState<MoveQuestion>();
  // Edits count from the request as it was opened, so what a colleague changes meanwhile stands.
  const [opened] = useState(request);

  function saveSteps(steps: Step[], onSaved: () => void): void {
    setQuestion(undefined);
    if (commitForm(steps, t('requests.form.saved'))) onSaved();
  }

  function updateRequest(current: ClientRequest, changed: Partial<Fields>): void {
    const saveWith = (moves: DeadlineMove[]): void => {
      const taskSteps = moves.map(({ taskId, to }) => editRow('task', taskId, { deadline: to }));
      saveSteps([editRow('clientRequest', current.id, changed), ...taskSteps], nav.back);
    };
    const { dueAt } = changed;
    if (!dueAt) return saveWith([]);
    const { rows } = store.getState().replica;
    const moves = movesWithRequest(rows, current, { dueAt, zone, now: editor.now() });
    if (moves.length === 0) return saveWith([]);
    setQuestion({ dueAt, moves, onAnswer: saveWith, onClose: () => setQuestion(undefined) });
  }

  function saveValues(values: Fields): void {
    const fields = {
      ...values,
      clientPhone: values.clientPhone || null,
      address: values.address || null,
    };
    if (request && opened) return updateRequest(request, changedFields<Fields>(opened, fields));
    const id = newId();
    saveSteps([createRow('clientRequest', id, fields)], () => nav.replace('Request', { id }));
  }

  return { form, question, submit: () => void form.handleSubmit(saveValues)() };
}
