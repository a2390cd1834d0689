import { type DraftItem, limits } from '@crewlark/core';
import type { ReactNode } from 'react';
import { LineEditor } from './LineEditor';

interface Props {
  value: readonly DraftItem[];
  onChange: (value: DraftItem[]) => void;
  autoFocus?: boolean;
}

/**
 * Start it with core's `draftOfChecklist`. To save, check the value with `checklistDraft` and hand
 * the result to `checklistSteps`. The editor itself says what is wrong.
 */
export function ChecklistEditor(props: Props): ReactNode {
  return (
    <LineEditor
      {...props}
      kind="checklist"
      icon="square-outline"
      ordered
      most={limits.checklistItems}
      longest={limits.checklistText}
      textOf={(item) => item.text}
      write={(id, text) => ({ id, text })}
    />
  );
}
