import type { Tone } from '@crewlark/theme';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, use, useCallback, useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SectionHeader } from '../content/SectionHeader';
import { ContentInsetsContext } from './frame';

export interface Section<Item> {
  key: string;
  /** A section without one has no heading. */
  title?: string;
  /** The tone of its count. */
  tone?: Tone;
  /** A few words at the right of the heading. */
  note?: string;
  items: readonly Item[];
}

interface Props<Item> {
  /** Rows are recycled: keep no state in one that belongs to its item. */
  renderItem: (item: Item) => ReactNode;
  /** What to show in place of rows: an empty, loading, error or no-match state. */
  empty: ReactNode;
  /** These two scroll with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
  /** Names what is listed, such as a search. When it changes, the list returns to its top. */
  subject?: string;
}

type Entry<Item> = { key: string } & (
  | { type: 'heading'; title: string; count: number; tone?: Tone; note?: string }
  | { type: 'item'; item: Item }
);

function getEntries<Item extends { id: string }>(section: Section<Item>): Entry<Item>[] {
  const { key, title, tone, note, items } = section;
  const rows = items.map((item): Entry<Item> => ({ type: 'item', key: `${key}/${item.id}`, item }));
  return title && rows.length > 0
    ? [{ type: 'heading', key, title, tone, note, count: rows.length }, ...rows]
    : rows;
}

const keyOf = (entry: Entry<unknown>): string => entry.key;
const typeOf = (entry: Entry<unknown>): string => entry.type;
// FlashList would otherwise hold the old first row in place, hiding a new one above it.
const unanchored = { disabled: true };
// FlashList's default on iOS and Android. Its web default renders twice as many off-screen rows.
const DRAW_DISTANCE = 250;

/** A list of any length, for a `<Screen body="list">`. Sections without items are left out. */
export function SectionedList<Item extends { id: string }>({
  sections,
  renderItem,
  empty,
  header,
  footer,
  onEndReached,
  subject,
}: Props<Item> & { sections: readonly Section<Item>[] }): ReactNode {
  const { column, bottom } = use(ContentInsetsContext);
  const entries = useMemo(() => sections.flatMap(getEntries), [sections]);
  const renderEntry = useCallback<ListRenderItem<Entry<Item>>>(
    ({ item: entry }) => (
      <View style={[column, styles.entry]}>
        {entry.type === 'item' ? (
          renderItem(entry.item)
        ) : (
          <SectionHeader
            title={entry.title}
            count={entry.count}
            countTone={entry.tone}
            note={entry.note}
          />
        )}
      </View>
    ),
    [column, renderItem],
  );

  const list = useRef<FlashListRef<Entry<Item>>>(null);
  useEffect(() => {
    if (subject !== undefined) list.current?.scrollToTop({ animated: false });
  }, [subject]);

  return (
    <FlashList
      ref={list}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={keyOf}
      drawDistance={DRAW_DISTANCE}
      getItemType={typeOf}
      maintainVisibleContentPosition={unanchored}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <View style={[column, styles.header, !!header && styles.entry]}>{header}</View>
      }
      ListEmptyComponent={<View style={[column, styles.entry]}>{empty}</View>}
      ListFooterComponent={<View style={[column, { paddingBottom: bottom }]}>{footer}</View>}
    />
  );
}

export function List<Item extends { id: string }>({
  items,
  ...list
}: Props<Item> & { items: readonly Item[] }): ReactNode {
  const sections = useMemo(() => [{ key: 'all', items }], [items]);
  return <SectionedList {...list} sections={sections} />;
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 4 },
  entry: { paddingBottom: 10 },
});
