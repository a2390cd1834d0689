import { measures, type Space } from '@crewlark/theme';
import { type ReactNode, type Ref, use, useMemo } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FAB_SIZE } from '../controls/Fab';
import { makeStyles } from '../theme/theme';
import { useWide } from '../theme/useWide';
import { ContentInsetsContext, FrameContext } from './frame';
import { Header, type HeaderProps } from './Header';

interface Props extends HeaderProps {
  /** Stays under the header: segments, filters, a search field. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  fab?: ReactNode;
  /** `list` leaves scrolling and margins to a `List` inside. `fixed` has margins and no scrolling. */
  body?: 'scroll' | 'list' | 'fixed';
  /** When wide, content keeps to a readable column unless it is `full`. */
  width?: 'readable' | 'full';
  gap?: Space;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  toolbar,
  footer,
  fab,
  body = 'scroll',
  width = 'readable',
  gap = 12,
  scrollRef,
  children,
  ...header
}: Props): ReactNode {
  const styles = useStyles();
  const frame = use(FrameContext);
  const insets = useSafeAreaInsets();
  const wide = useWide();

  const roomy = wide && !frame.inPane;
  const homeBar = frame.aboveTabBar ? 0 : insets.bottom;
  const floor = measures.margin + (footer ? 0 : homeBar);
  const bottom = floor + (fab ? FAB_SIZE + measures.margin : 8);
  const content = useMemo(
    () => ({ column: [styles.column, styles[width], roomy && styles.roomy], bottom }),
    [styles, width, roomy, bottom],
  );
  const padded = [content.column, styles.content, { gap, paddingBottom: bottom }];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so it may overlap the padding reserved for that.
      keyboardVerticalOffset={Math.min(12 - homeBar, 0)}
      style={[styles.screen, { paddingTop: insets.top + (wide ? 24 : 12) }]}
    >
      <View style={[content.column, styles.top]}>
        <View>
          <Header {...header} exit={header.exit ?? frame.exit} />
          {frame.status}
        </View>
        {toolbar}
      </View>

      <View style={styles.body}>
        {body === 'scroll' && (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={padded}
            tabIndex={0}
          >
            {children}
          </ScrollView>
        )}
        {body === 'fixed' && <View style={[padded, styles.body]}>{children}</View>}
        {body === 'list' && <ContentInsetsContext value={content}>{children}</ContentInsetsContext>}
        <View style={[styles.floating, { bottom: floor }]}>
          <View style={[content.column, styles.floatingColumn, !!fab && styles.apart]}>
            {frame.toasts}
            {fab}
          </View>
        </View>
      </View>

      {!!footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(homeBar, 12) }]}>
          <View style={[content.column, styles.apart]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: measures.margin },
  roomy: { paddingHorizontal: measures.wideMargin },
  readable: { maxWidth: measures.readable + 2 * measures.wideMargin },
  full: { maxWidth: 1440 },
  top: { gap: 8, paddingBottom: 8 },
  body: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  content: { flexGrow: 1, paddingTop: 4 },
  floating: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  floatingColumn: { pointerEvents: 'box-none' },
  apart: { gap: 10 },
  footer: {
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
