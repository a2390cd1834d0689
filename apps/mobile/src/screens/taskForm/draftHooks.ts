import type { DraftContext, TaskDraft } from '@crewlark/core';
import { useController } from 'react-hook-form';
import { useFormat, useNow } from '@/i18n';
import { useNewId } from '@/store';

export const useDraftContext = (): DraftContext => ({
  now: useNow(),
  zone: useFormat().timezone,
  newId: useNewId(),
});

interface Bound<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** One field of the form around it. Only the component that binds a field redraws with it. */
export function useDraftField<Name extends keyof TaskDraft>(name: Name): Bound<TaskDraft[Name]> {
  const { value, onChange } = useController({ name: name as string }).field;
  return { value, onChange };
}
