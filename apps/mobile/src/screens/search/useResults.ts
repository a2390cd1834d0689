import {
  byUrgency,
  type ClientRequest,
  distinctRows,
  findRows,
  matches,
  parseSearch,
  type Search,
  searchText,
  type Task,
} from '@crewlark/core';
import { useEffect, useMemo } from 'react';
import type { Section } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { Routes } from '@/navigation';
import { useAll } from '@/store';
import { type Reach, useOlderMatches } from '@/store/remote/records';

export type Result = Task | ClientRequest;
export type Kind = Routes['Search']['kind'];

const entities = { tasks: 'task', requests: 'clientRequest' } as const;

interface Results {
  search: Search;
  sections: Section<Result>[];
  reach: Reach;
}

/** What the device finds, at once, and under it what the server finds among older records. */
export function useResults(typed: string, kind: Kind): Results {
  const { t } = useTranslation();
  const allTasks = useAll('task');
  const allRequests = useAll('clientRequest');
  const { rows: answered, ...reach } = useOlderMatches(typed, kind && entities[kind]);

  const held = useMemo(
    () => [...allRequests, ...allTasks].sort(byUrgency),
    [allRequests, allTasks],
  );
  // Folds every row while the keyboard opens, so that the first key does not wait for that.
  useEffect(() => held.forEach(searchText), [held]);
  const search = useMemo(() => parseSearch(typed), [typed]);

  const sections = useMemo(() => {
    if (search.words.length === 0) return [];
    const kindOf = (row: Result): Kind => ('title' in row ? 'tasks' : 'requests');
    const isWanted = (row: Result): boolean => !kind || kindOf(row) === kind;
    const found = findRows(held.filter(isWanted), search);
    // The last answer stays in view while the next is on its way, as far as it still matches.
    const stillFound = answered.filter((row) => isWanted(row) && matches(search, searchText(row)));
    const older = distinctRows([...found, ...stillFound]).slice(found.length);
    return [
      ...(['requests', 'tasks'] as const).map((key) => ({
        key,
        title: t(`search.${key}`),
        items: found.filter((row) => kindOf(row) === key),
      })),
      { key: 'older', title: t('search.older.title'), items: older },
    ];
  }, [held, answered, search, kind, t]);

  return { search, sections, reach };
}
