import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  isValidElement,
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/metrics';

import { ListCell } from './ListCell';
import { SectionTitle } from './SectionTitle';
import { useContentLayout } from './useContentLayout';

/** About one card beyond each edge. Every keystroke and chip renders these rows too. */
const OFFSCREEN_DRAW_DISTANCE = 160;

export interface Section<Item> {
  title: string | null;
  items: Item[];
  footer?: ReactNode;
}

export interface SectionListHandle {
  scrollToTop: () => void;
  scrollToSection: (title: string) => void;
}

interface SectionListProps<Item> {
  ref?: Ref<SectionListHandle>;
  /** A section with no items shows only its footer. */
  sections: Section<Item>[];
  header?: ReactElement;
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** An item, a title or a footer. */
type Entry<Item> = Item | string | ReactElement;

function flattenSections<Item>(sections: Section<Item>[]): Entry<Item>[] {
  return sections.flatMap(({ title, items, footer }, sectionIndex) => {
    const entries: Entry<Item>[] = [...items];
    if (title !== null && items.length > 0) {
      entries.unshift(title);
    }
    if (footer) {
      entries.push(
        <View key={sectionIndex} style={styles.item}>
          {footer}
        </View>,
      );
    }
    return entries;
  });
}

/** A virtualized list of cards under section titles. */
export function SectionList<Item extends object>({
  ref,
  sections,
  header,
  getItemKey,
  renderItem,
}: SectionListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const { gutter } = useContentLayout();
  const listRef = useRef<FlashListRef<Entry<Item>>>(null);
  const entries = flattenSections(sections);

  function getEntryKey(entry: Entry<Item>): string {
    if (typeof entry === 'string') {
      return `title:${entry}`;
    }
    return isValidElement(entry)
      ? `footer:${entry.key}`
      : `item:${getItemKey(entry)}`;
  }

  function renderEntry(entry: Entry<Item>): ReactElement {
    if (typeof entry === 'string') {
      return <SectionTitle title={entry} />;
    }
    return isValidElement(entry) ? (
      entry
    ) : (
      <View style={styles.item}>{renderItem(entry)}</View>
    );
  }

  async function scrollToEntry(index: number): Promise<void> {
    // The first scroll uses estimated row heights. The second uses measured ones.
    await listRef.current?.scrollToIndex({ index, animated: false });
    await listRef.current?.scrollToIndex({ index, animated: false });
  }

  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current?.scrollToTop({ animated: false }),
    scrollToSection: (title) => void scrollToEntry(entries.indexOf(title)),
  }));

  return (
    <FlashList
      ref={listRef}
      data={entries}
      getItemType={(entry) => (isValidElement(entry) ? 'footer' : typeof entry)}
      keyExtractor={getEntryKey}
      renderItem={({ item }) => renderEntry(item)}
      CellRendererComponent={ListCell}
      drawDistance={OFFSCREEN_DRAW_DISTANCE}
      ListHeaderComponent={header}
      // New results start at the top, not at a row that happens to remain.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingTop: SPACING.md,
        paddingHorizontal: gutter,
        paddingBottom: insets.bottom + SPACING.sm,
      }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.sm },
});
