import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fact, Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { ActionFact } from './useActionSummary';

/** A value with more characters than this takes a full row. */
const HALF_ROW_MAX_LENGTH = 22;

export function ActionFacts({ facts }: { facts: ActionFact[] }): ReactNode {
  const { t } = useTranslation();
  if (facts.length === 0) return null;
  return (
    <Row wrap align="start" gap={12}>
      {facts.map(({ label, value, previousValue }) => (
        <View key={label} style={value.length > HALF_ROW_MAX_LENGTH ? styles.full : styles.half}>
          <Fact label={label}>{value}</Fact>
          {!!previousValue && (
            <Text variant="caption" color="quiet" lines={2}>
              {t('voice.previousValue', { value: previousValue })}
            </Text>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%' },
  full: { width: '100%' },
});
