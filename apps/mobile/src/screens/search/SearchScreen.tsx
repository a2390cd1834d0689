import { memo, type ReactNode, useCallback, useDeferredValue, useEffect, useState } from 'react';
import { OlderRecordsNote } from '@/components/records/OlderRecordsNote';
import {
  Deferred,
  EmptyState,
  Screen,
  SearchField,
  SectionedList,
  Segmented,
} from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { getResultDetail, ResultCard } from './ResultCard';
import { type Kind, type Result, useResults } from './useResults';

const kinds = ['tasks', 'requests'] as const;
// Changing the URL renders the whole navigator, which is too slow for every key.
const URL_DELAY_MS = 700;

export function SearchScreen({ params, setParams }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const inUrl = String(params.q ?? '');
  const [text, setText] = useState(inUrl);
  const typed = useDeferredValue(text);
  const kind = kinds.find((known) => known === params.kind);

  useEffect(() => {
    if (text === inUrl) return;
    const timer = setTimeout(() => setParams({ q: text || undefined }), URL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, inUrl, setParams]);

  return (
    <Screen
      title={t('search.title')}
      body="list"
      toolbar={
        <>
          <SearchField
            autoFocus={!inUrl}
            label={t('search.field')}
            value={text}
            onChangeText={setText}
          />
          <Segmented
            label={t('search.kind')}
            value={kind ?? null}
            onChange={(next) => setParams({ kind: next ?? undefined })}
            options={[
              { value: null, label: t('search.all') },
              ...kinds.map((value) => ({ value, label: t(`search.${value}`) })),
            ]}
          />
        </>
      }
    >
      <Deferred>
        <Results typed={typed} kind={kind} />
      </Deferred>
    </Screen>
  );
}

const Results = memo(function Results({ typed, kind }: { typed: string; kind: Kind }): ReactNode {
  const { t } = useTranslation();
  const { search, sections, reach } = useResults(typed, kind);
  const asked = search.words.length > 0;
  const renderItem = useCallback(
    (row: Result) => <ResultCard row={row} detail={getResultDetail(row, search)} />,
    [search],
  );
  const noMatch = reach.status !== 'loading' && (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('common.noMatch.title')}
      hint={t('search.noMatchHint')}
    />
  );

  return (
    <SectionedList
      subject={`${kind} ${typed}`}
      sections={sections}
      renderItem={renderItem}
      empty={
        asked ? (
          noMatch
        ) : (
          <EmptyState icon="search" title={t('search.startTitle')} hint={t('search.startHint')} />
        )
      }
      footer={asked && <OlderRecordsNote reach={reach} />}
    />
  );
});
