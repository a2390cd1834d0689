import { measures } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Row, Stack } from '../content/layout';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { makeStyles } from '../theme/theme';
import { SheetSurface } from './SheetSurface';
import { useConfirmDiscard } from './useDiscardGuard';

export interface Openable {
  open: boolean;
  onClose: () => void;
}

interface Props extends Openable {
  title: string;
  subtitle?: string;
  /** These two stay in view, above and below the content that scrolls. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** Asks for confirmation before `onClose`, because the sheet holds unsaved input. */
  isDirty?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on phones and a dialog when wide. Sheets may follow or cover one another. */
export function Sheet(props: Props): ReactNode {
  return props.open && <OpenSheet {...props} />;
}

function OpenSheet(props: Props): ReactNode {
  const { onClose, title, subtitle, toolbar, footer, isDirty, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const header = (
    <Row style={styles.header}>
      <Stack gap={0} grow>
        <Text variant="heading" level={2} lines={3}>
          {title}
        </Text>
        {!!subtitle && <Text color="quiet">{subtitle}</Text>}
      </Stack>
      <IconButton icon="close" variant="plain" label={t('common.close')} onPress={requestClose} />
    </Row>
  );
  return (
    <SheetSurface label={title} onClose={requestClose} header={header}>
      {!!toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </SheetSurface>
  );
}

const useStyles = makeStyles((colors) => ({
  header: { paddingLeft: measures.margin, paddingRight: 6, paddingBottom: 4 },
  toolbar: { paddingHorizontal: measures.margin, paddingBottom: 4 },
  content: { gap: 12, padding: measures.margin, paddingTop: 4 },
  footer: {
    gap: 8,
    paddingHorizontal: measures.margin,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
