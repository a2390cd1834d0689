import { checklistDraft, checklistSteps, draftOfChecklist } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { ChecklistEditor } from '@/components/checklist/ChecklistEditor';
import { Button, Sheet } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useRows } from '@/store';

export function ChecklistSheet({
  taskId,
  onClose,
}: {
  taskId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const rows = useRows((current) => current);
  const [before] = useState(() => draftOfChecklist(rows, taskId));
  const [draft, setDraft] = useState(before);
  const after = checklistDraft.safeParse(draft).data;

  function saveChecklist(): void {
    if (after && commit(checklistSteps(rows, taskId, { before, after })).status === 'applied')
      onClose();
  }

  return (
    <Sheet
      open
      title={t('tasks.checklist.title')}
      onClose={onClose}
      isDirty={draft !== before}
      footer={<Button label={t('common.save')} disabled={!after} onPress={saveChecklist} />}
    >
      <ChecklistEditor value={draft} onChange={setDraft} autoFocus={before.length === 0} />
    </Sheet>
  );
}
