import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useMemo,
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
}

export interface SectionListHandle {
  scrollToTop: () => void;
  scrollToSection: (title: string) => void;
}

interface SectionListProps<Item> {
  ref?: Ref<SectionListHandle>;
  /** Memoize it. A section with no items is left out. */
  sections: Section<Item>[];
  header?: ReactElement;
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** Returns the items of `sections`, each run preceded by its title. */
function flattenSections<Item>(sections: Section<Item>[]): (Item | string)[] {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ title, items }) =>
      title === null ? items : [title, ...items],
    );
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
  const listRef = useRef<FlashListRef<Item | string>>(null);
  const entries = useMemo(() => flattenSections(sections), [sections]);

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
      getItemType={(entry) => typeof entry}
      keyExtractor={(entry) =>
        typeof entry === 'string'
          ? `title:${entry}`
          : `item:${getItemKey(entry)}`
      }
      renderItem={({ item: entry }) =>
        typeof entry === 'string' ? (
          <SectionTitle title={entry} />
        ) : (
          <View style={styles.item}>{renderItem(entry)}</View>
        )
      }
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
