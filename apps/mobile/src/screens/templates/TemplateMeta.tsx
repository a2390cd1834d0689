import type { TemplateFields } from '@crewlark/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Meta, Row } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { getTemplateFacts } from './templateFacts';

export function TemplateMeta({ template }: { template: TemplateFields }): ReactNode {
  const { t } = useTranslation();
  const facts = getTemplateFacts(template, t, useFormat());
  if (facts.length === 0) return null;
  return (
    <Row wrap style={styles.facts}>
      {facts.map((fact) => (
        <Meta key={fact.icon} {...fact} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ facts: { columnGap: 12, rowGap: 2 } });
