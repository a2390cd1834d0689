import { measures } from '@crewlark/theme';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient, IconButton, makeStyles, Row, Stack, Text, useWide } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { declareTitle } from '@/platform/page';
import { useAndroidBack } from '@/platform/useAndroidBack';
import { BrandPanel } from './BrandPanel';

const FORM_RADIUS = 28;

interface Props {
  title: string;
  hint: string;
  onBack?: () => void;
  /** Expands the brand panel on phones too. It is always expanded when wide. */
  showsFeatures?: boolean;
  /** Secondary actions, below the form. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A form on the brand gradient: below the brand panel on phones, and beside it when wide. */
export function AuthLayout({
  title,
  hint,
  onBack,
  showsFeatures,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useWide();
  const isBrandExpanded = isWide || !!showsFeatures;
  const isFocused = useIsFocused();
  useEffect(() => declareTitle(title), [title]);
  useAndroidBack(onBack);

  return (
    <Gradient shade="deep" style={styles.page}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.grow, isWide && styles.wideContent]}
        >
          <BrandPanel isExpanded={isBrandExpanded} />
          <View style={[styles.panel, !isBrandExpanded && styles.grow, isWide && styles.widePanel]}>
            <Stack gap={16} style={[styles.form, { paddingBottom: insets.bottom }]}>
              <Stack gap={onBack ? 8 : 2}>
                <Row gap={12}>
                  {onBack && (
                    <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
                  )}
                  <Text variant={onBack && !isWide ? 'heading' : 'title'} level={1} grow>
                    {title}
                  </Text>
                </Row>
                <Text color="quiet">{hint}</Text>
              </Stack>
              {children}
              {footer}
            </Stack>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Gradient>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1 },
  grow: { flexGrow: 1 },
  wideContent: { flexDirection: 'row', padding: measures.margin },
  panel: {
    paddingHorizontal: 20,
    paddingTop: 24,
    paddingBottom: measures.margin,
    borderTopLeftRadius: FORM_RADIUS,
    borderTopRightRadius: FORM_RADIUS,
    backgroundColor: colors.card,
  },
  widePanel: { width: '46%', justifyContent: 'center', borderRadius: FORM_RADIUS },
  form: { alignSelf: 'center', width: '100%', maxWidth: 400 },
}));
