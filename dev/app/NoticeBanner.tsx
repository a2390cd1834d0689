import type { NoticeText } from '@crewlark/core';
import { measures, radii, shadows } from '@crewlark/theme';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { DeviceEventEmitter, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { ListCard, ListRow, SchemeContext } from '@/components/ui';

const BANNER_EVENT = 'crewlark.dev.noticeBanner';
const BANNER_DURATION_MS = 5000;

export function showBanner(text: NoticeText): void {
  DeviceEventEmitter.emit(BANNER_EVENT, text);
}

function NoticeBanner(): ReactNode {
  const [queue, setQueue] = useState<NoticeText[]>([]);
  const [current] = queue;

  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(BANNER_EVENT, (text: NoticeText) =>
      setQueue((queued) => [...queued, text]),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(() => setQueue((queued) => queued.slice(1)), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [current]);

  if (!current) return null;
  return (
    <View role="alert" style={styles.overlay}>
      <View style={styles.banner}>
        <SchemeContext value="dark">
          <ListCard>
            <ListRow icon="notifications" title={current.title} subtitle={current.body} lines={2} />
          </ListCard>
        </SchemeContext>
      </View>
    </View>
  );
}

export function withNoticeBanner(App: ComponentType): ComponentType {
  return function AppWithNoticeBanner() {
    return (
      <>
        <App />
        <NoticeBanner />
      </>
    );
  };
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    left: measures.margin,
    right: measures.margin,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  banner: {
    width: '100%',
    maxWidth: measures.dialog,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
});
