import { byTitle, fold, type Template } from '@crewlark/core';
import { type ReactNode, useMemo, useState } from 'react';
import { EmptyState, Fab, List, NoMatchState, Screen, SearchField } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useAll } from '@/store';
import { StarterSets } from './StarterSets';
import { TemplateCard } from './TemplateCard';

const wordsOf = ({ title, description, checklist, subtasks }: Template): string =>
  fold([title, description, ...checklist, ...subtasks.map((subtask) => subtask.title)].join(' '));

const renderTemplate = ({ id }: { id: string }): ReactNode => <TemplateCard templateId={id} />;

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const templates = useAll('template');
  const [query, setQuery] = useState('');

  const entries = useMemo(
    () => [...templates].sort(byTitle).map((row) => ({ id: row.id, words: wordsOf(row) })),
    [templates],
  );
  const sought = fold(query).split(' ');
  const create = { label: t('templates.new'), ...nav.link('TemplateForm') };

  return (
    <Screen
      title={t('templates.title')}
      body="list"
      fab={<Fab {...create} />}
      toolbar={
        templates.length > 0 && (
          <SearchField label={t('templates.search')} value={query} onChangeText={setQuery} />
        )
      }
    >
      <List
        items={entries.filter(({ words }) => sought.every((word) => words.includes(word)))}
        renderItem={renderTemplate}
        footer={query === '' && <StarterSets />}
        empty={
          query === '' ? (
            <EmptyState
              compact
              icon="copy"
              title={t('templates.empty.title')}
              hint={t('templates.empty.hint')}
              action={create}
            />
          ) : (
            <NoMatchState onClear={() => setQuery('')} />
          )
        }
      />
    </Screen>
  );
}
