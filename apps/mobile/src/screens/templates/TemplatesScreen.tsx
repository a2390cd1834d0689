import { byTitle, fold, type Template } from '@crewlark/core';
import { type ReactNode, useMemo, useState } from 'react';
import {
  type Action,
  EmptyState,
  Fab,
  List,
  NoMatchState,
  Screen,
  SearchField,
} from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useAll } from '@/store';
import { StarterSets } from './StarterSets';
import { TemplateCard } from './TemplateCard';

const getSearchText = ({ title, description, checklist, subtasks }: Template): string =>
  fold([title, description, ...checklist, ...subtasks.map((subtask) => subtask.title)].join(' '));

const renderTemplate = ({ id }: { id: string }): ReactNode => <TemplateCard templateId={id} />;

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const templates = useAll('template');
  const [query, setQuery] = useState('');

  const entries = useMemo(
    () => [...templates].sort(byTitle).map((row) => ({ id: row.id, words: getSearchText(row) })),
    [templates],
  );
  const searchWords = fold(query).split(' ');
  const createAction: Action = {
    label: t('templates.new'),
    icon: 'add',
    ...nav.link('TemplateForm'),
  };

  return (
    <Screen
      title={t('templates.title')}
      body="list"
      fab={<Fab {...createAction} />}
      toolbar={
        templates.length > 0 && (
          <SearchField label={t('templates.search')} value={query} onChangeText={setQuery} />
        )
      }
    >
      <List
        items={entries.filter(({ words }) => searchWords.every((word) => words.includes(word)))}
        renderItem={renderTemplate}
        footer={query === '' && <StarterSets />}
        empty={
          query === '' ? (
            <EmptyState
              compact
              icon="copy"
              title={t('templates.empty.title')}
              hint={t('templates.empty.hint')}
              action={createAction}
            />
          ) : (
            <NoMatchState onClear={() => setQuery('')} />
          )
        }
      />
    </Screen>
  );
}
