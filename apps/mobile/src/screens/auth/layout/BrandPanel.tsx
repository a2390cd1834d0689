import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Row, Stack, Text, useWide } from '@/components/ui';
import { useTranslation } from '@/i18n';
import lark from '../../../../assets/lark.png';
import { FeatureCards } from './FeatureCards';

/** The brand on the gradient. If `isExpanded`, it fills the free space and lists the features. */
export function BrandPanel({ isExpanded }: { isExpanded: boolean }): ReactNode {
  const { t } = useTranslation();
  const isWide = useWide();
  return (
    <View style={[styles.panel, isExpanded && styles.expanded]}>
      <Stack gap={isWide ? 16 : 4} justify="center" style={styles.column}>
        <Row>
          <Image source={lark} style={styles.mark} aria-hidden />
          <Text variant={isWide ? 'title' : 'display'} color="onFill">
            Crewlark
          </Text>
        </Row>
        {isExpanded && (
          <>
            <Text variant={isWide ? 'display' : 'label'} color="onFill">
              {t('auth.tagline')}
            </Text>
            <View style={[styles.expanded, isWide && styles.wideFeatures]}>
              <FeatureCards />
            </View>
          </>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', padding: 20 },
  expanded: { flexGrow: 1 },
  column: { flexGrow: 1, width: '100%', maxWidth: 400 },
  mark: { width: 44, height: 44 },
  wideFeatures: { maxHeight: 300 },
});
