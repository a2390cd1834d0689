import { deleteRow } from '@crewlark/core';
import { measures, radii } from '@crewlark/theme';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommit } from '@/components/changes/useCommit';
import { Button, Card, MenuButton, Row, Tappable, Text, useConfirm } from '@/components/ui';
import { joinDetails, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useRow } from '@/store';
import { TemplateMeta } from './TemplateMeta';

const SUMMARY_ITEM_COUNT = 4;

export const TemplateCard = memo(function TemplateCard(props: { templateId: string }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const commit = useCommit();
  const confirm = useConfirm();
  const template = useRow('template', props.templateId);
  if (!template) return null;
  const { id, title, description, checklist } = template;
  const summary = description || joinDetails(...checklist.slice(0, SUMMARY_ITEM_COUNT));

  async function deleteTemplate(): Promise<void> {
    const confirmed = await confirm({
      title: t('templates.remove.title', { title }),
      message: t('templates.remove.message'),
      confirmLabel: t('templates.remove.confirm'),
      icon: 'trash',
      danger: true,
    });
    if (confirmed) commit(deleteRow('template', id), { done: t('templates.deleted') });
  }

  return (
    <Card gap={8}>
      <Row gap={4} style={styles.titleRow}>
        <Tappable {...nav.link('TemplateForm', { id })} style={styles.heading}>
          <Text variant="cardTitle">{title}</Text>
        </Tappable>
        <MenuButton
          variant="plain"
          label={t('templates.actions', { title })}
          title={title}
          items={[
            {
              label: t('templates.edit'),
              icon: 'create',
              onPress: () => nav.open('TemplateForm', { id }),
            },
            {
              label: t('templates.remove.confirm'),
              icon: 'trash',
              danger: true,
              onPress: deleteTemplate,
            },
          ]}
        />
        <Button
          {...nav.link('TaskForm', { templateId: id })}
          size="small"
          variant="tinted"
          label={t('templates.use')}
          spokenLabel={t('templates.useNamed', { title })}
        />
      </Row>
      {!!summary && (
        <Text variant="caption" color="quiet" lines={2}>
          {summary}
        </Text>
      )}
      <TemplateMeta template={template} />
    </Card>
  );
});

const styles = StyleSheet.create({
  titleRow: { marginTop: -4, marginBottom: -2 },
  heading: {
    flex: 1,
    minHeight: measures.target,
    justifyContent: 'center',
    borderRadius: radii.small,
  },
});
