import type { Tone } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n';
import { Card } from '../content/Card';
import type { IconName } from '../content/Icon';
import { IconBadge } from '../content/IconBadge';
import { Stack } from '../content/layout';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import type { Action } from '../controls/Tappable';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  hint: string;
  action?: Action;
  /** For one section of a screen: smaller, and in a card. */
  compact?: boolean;
}

export function EmptyState({ icon, tone, title, hint, action, compact }: Props): ReactNode {
  const content = (
    <Stack align="center" justify="center" gap={compact ? 12 : 16} style={!compact && styles.page}>
      <IconBadge icon={icon} tone={tone} size={compact ? 'medium' : 'large'} />
      <Stack gap={4} style={styles.words}>
        <Text variant={compact ? 'cardTitle' : 'heading'} align="center">
          {title}
        </Text>
        <Text color="quiet" align="center">
          {hint}
        </Text>
      </Stack>
      {action && <Button {...action} {...(compact && { size: 'small', variant: 'tinted' })} />}
    </Stack>
  );
  return compact ? <Card padding={20}>{content}</Card> : content;
}

export function NoMatchState({
  onClear,
  compact,
}: {
  onClear?: () => void;
  compact?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('common.noMatch.title')}
      hint={t('common.noMatch.hint')}
      action={onClear && { label: t('common.noMatch.clear'), onPress: () => onClear() }}
      compact={compact}
    />
  );
}

export function ErrorState({
  hint,
  onRetry,
  compact,
}: {
  hint?: string;
  onRetry: () => void;
  compact?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline"
      tone="amber"
      title={t('common.failed.title')}
      hint={hint ?? t('common.failed.hint')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => onRetry() }}
      compact={compact}
    />
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingVertical: 48, paddingHorizontal: 16 },
  words: { width: '100%', maxWidth: 320 },
});
