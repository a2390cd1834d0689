import { createRow, type StarterOffer, type Trade } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { Button, Card, Icon, ListRow, Pill, Row, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNewId } from '@/store';
import { TemplateMeta } from './TemplateMeta';

interface Props {
  trade: Trade;
  offers: readonly StarterOffer[];
  onClose: () => void;
}

export function StarterPreview({ trade, offers, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const newId = useNewId();
  const [excluded, setExcluded] = useState<Record<string, boolean>>({});
  const chosen = offers.filter(({ template, added }) => !added && !excluded[template.title]);
  const count = chosen.length;
  const sortedOffers = offers.toSorted((a, b) => Number(a.added) - Number(b.added));

  function addTemplates(): void {
    const steps = chosen.map(({ template }) => createRow('template', newId(), template));
    const { status } = commit(steps, { done: t('templates.starters.added', { count }) });
    if (status === 'applied') onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t(`templates.starters.trades.${trade}`)}
      subtitle={t('templates.starters.hint')}
      footer={
        count > 0 ? (
          <Button label={t('templates.starters.add', { count })} onPress={addTemplates} />
        ) : (
          <Button variant="secondary" label={t('common.done')} onPress={onClose} />
        )
      }
    >
      {sortedOffers.map(({ template, added }) => {
        const { title, checklist } = template;
        const ticked = added || !excluded[title];
        return (
          <Card key={title} gap={4} padding={12}>
            <ListRow
              role="checkbox"
              active={ticked}
              title={title}
              onPress={added ? undefined : () => setExcluded({ ...excluded, [title]: ticked })}
              trailing={
                added ? (
                  <Pill tone="green" label={t('templates.starters.alreadyAdded')} />
                ) : (
                  <Icon
                    name={ticked ? 'checkbox' : 'square-outline'}
                    size={24}
                    color={ticked ? 'blue' : 'quiet'}
                  />
                )
              }
            >
              <TemplateMeta template={{ ...template, checklist: [] }} />
            </ListRow>
            {!added &&
              checklist.map((item) => (
                <Row key={item} align="baseline">
                  <Icon name="checkmark" size={14} color="quiet" />
                  <Text variant="caption" grow>
                    {item}
                  </Text>
                </Row>
              ))}
          </Card>
        );
      })}
    </Sheet>
  );
}
