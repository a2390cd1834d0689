import { measures } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n';
import { Row, Stack } from '../content/layout';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import type { Frame } from './frame';

export interface HeaderProps {
  title: string;
  /** A quiet line above the title. */
  eyebrow?: string;
  /** Buttons at the right. */
  actions?: ReactNode;
  /** Replaces the way out that navigation gave, as while several rows are being picked. */
  exit?: Frame['exit'];
}

export function Header({ title, eyebrow, actions, exit }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={12} style={styles.header}>
      {exit && (
        <IconButton
          icon={exit.kind === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${exit.kind}`)}
          onPress={() => exit.onPress()}
        />
      )}
      <Stack gap={0} grow>
        {!!eyebrow && (
          <Text variant="caption" color="quiet" lines={1}>
            {eyebrow}
          </Text>
        )}
        <Text variant={exit ? 'heading' : 'title'} level={1} lines={2}>
          {title}
        </Text>
      </Stack>
      {!!actions && <Row>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: measures.target } });
