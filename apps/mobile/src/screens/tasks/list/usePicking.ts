import type { Task } from '@crewlark/core';
import { useCallback, useMemo, useState } from 'react';
import type { Section } from '@/components/ui';
import { haptics } from '@/platform/haptics';
import { useAndroidBack } from '@/platform/useAndroidBack';

interface Picking {
  /** Undefined until picking begins. */
  pickedIds: ReadonlySet<string> | undefined;
  /** Only what the list shows, so a filter never hides a task that an action would change. */
  picked: Task[];
  begin: () => void;
  toggle: (taskId: string) => void;
  pickAll: () => void;
  end: () => void;
}

const tasksIn = (sections: Section<Task>[]): Task[] => sections.flatMap(({ items }) => items);

export function usePicking(sections: Section<Task>[]): Picking {
  const [pickedIds, setPickedIds] = useState<ReadonlySet<string>>();
  const picked = useMemo(
    () => (pickedIds ? tasksIn(sections).filter(({ id }) => pickedIds.has(id)) : []),
    [pickedIds, sections],
  );

  const toggle = useCallback((taskId: string) => {
    haptics.tick();
    setPickedIds((before) => {
      const after = new Set(before);
      if (!after.delete(taskId)) after.add(taskId);
      return after;
    });
  }, []);

  useAndroidBack(pickedIds && (() => setPickedIds(undefined)));

  return {
    pickedIds,
    picked,
    toggle,
    begin: () => setPickedIds(new Set()),
    pickAll: () => setPickedIds(new Set(tasksIn(sections).map(({ id }) => id))),
    end: () => setPickedIds(undefined),
  };
}
