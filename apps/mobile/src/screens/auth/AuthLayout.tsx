import { measures } from '@crewlark/theme';
import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark, Card, IconButton, makeStyles, Row, Stack, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { declareTitle } from '@/platform/page';
import { useAndroidBack } from '@/platform/useAndroidBack';

interface Props {
  title: string;
  hint: string;
  onBack?: () => void;
  /** Under the card. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The brand over one card: every step on the way into a workspace. */
export function AuthLayout({ title, hint, onBack, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useEffect(() => declareTitle(title), [title]);
  useAndroidBack(onBack);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, { paddingBottom: insets.bottom + 24 }]}
      >
        <Stack gap={8} align="center">
          <BrandMark size={64} />
          <Stack gap={0}>
            <Text variant="display" color="blue" align="center">
              Crewlark
            </Text>
            <Text color="quiet" align="center">
              {t('auth.tagline')}
            </Text>
          </Stack>
        </Stack>
        <Card padding={20} gap={16}>
          <Stack gap={onBack ? 8 : 2}>
            <Row gap={12}>
              {onBack && (
                <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
              )}
              <Text variant="heading" level={1} grow>
                {title}
              </Text>
            </Row>
            <Text color="quiet">{hint}</Text>
          </Stack>
          {children}
        </Card>
        {footer}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 24,
    width: '100%',
    maxWidth: measures.dialog,
    paddingHorizontal: measures.margin,
    paddingTop: 24,
  },
}));
