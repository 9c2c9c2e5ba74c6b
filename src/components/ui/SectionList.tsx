import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  isValidElement,
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/metrics';

import { ListCell } from './ListCell';
import { SectionTitle } from './SectionTitle';
import { useContentLayout } from './useContentLayout';
import { useScrollReset } from './useScrollReset';

/** About one card beyond each edge. Every keystroke and chip renders these rows too. */
const OFFSCREEN_DRAW_DISTANCE = 160;

/** A fraction of the list's height that keeps the active item clear of a snackbar. */
const ACTIVE_ITEM_VIEW_POSITION = 0.25;

export interface Section<Item> {
  title: string | null;
  /** Buttons at the end of the title's line. */
  titleActions?: ReactNode;
  /** Shows the title even if `items` is empty. */
  isTitleAlwaysShown?: boolean;
  items: Item[];
  footer?: ReactNode;
}

export interface SectionListHandle {
  scrollToSection: (title: string) => void;
}

export interface SectionListProps<Item> {
  ref?: Ref<SectionListHandle>;
  /** A section with no items shows only its footer. */
  sections: Section<Item>[];
  /** Identifies the query that `sections` answer. The list starts at the top whenever it changes. */
  contentKey?: string;
  header?: ReactElement;
  paddingTop?: number;
  /** The list scrolls to the item with this key whenever it changes. */
  activeItemKey?: string | null;
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** An item, or the element of a title or a footer. */
type Entry<Item> = Item | ReactElement;

export function hasTitleLine(section: Section<unknown>): boolean {
  return section.items.length > 0 || section.isTitleAlwaysShown === true;
}

function getTitleKey(title: string | null): string {
  return `title:${title}`;
}

function flattenSections<Item>(sections: Section<Item>[]): Entry<Item>[] {
  return sections.flatMap((section, sectionIndex) => {
    const { title, titleActions, items, footer } = section;
    const entries: Entry<Item>[] = [...items];
    if (hasTitleLine(section) && (title !== null || titleActions)) {
      entries.unshift(
        <SectionTitle key={getTitleKey(title)} title={title}>
          {titleActions}
        </SectionTitle>,
      );
    }
    if (footer) {
      entries.push(
        <View key={`footer:${sectionIndex}`} style={styles.item}>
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
  contentKey = '',
  header,
  paddingTop = SPACING.md,
  activeItemKey = null,
  getItemKey,
  renderItem,
}: SectionListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const { gutter } = useContentLayout();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Entry<Item>>>(null);
  const { mountCount, handleScroll } = useScrollReset(contentKey);
  const entries = flattenSections(sections);

  function getEntryKey(entry: Entry<Item>): string {
    return isValidElement(entry)
      ? String(entry.key)
      : `item:${getItemKey(entry)}`;
  }

  function findEntryIndex(entryKey: string): number {
    return entries.findIndex((entry) => getEntryKey(entry) === entryKey);
  }

  function renderEntry(entry: Entry<Item>): ReactElement {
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

  const activeIndex =
    activeItemKey === null ? -1 : findEntryIndex(`item:${activeItemKey}`);
  useEffect(() => {
    if (activeIndex >= 0) {
      void listRef.current?.scrollToIndex({
        index: activeIndex,
        viewPosition: ACTIVE_ITEM_VIEW_POSITION,
        animated: !isMotionReduced,
      });
    }
  }, [activeIndex, isMotionReduced]);

  useImperativeHandle(ref, () => ({
    scrollToSection: (title) =>
      void scrollToEntry(findEntryIndex(getTitleKey(title))),
  }));

  return (
    <FlashList
      key={mountCount}
      ref={listRef}
      data={entries}
      getItemType={(entry) => (isValidElement(entry) ? 'element' : 'item')}
      keyExtractor={getEntryKey}
      renderItem={({ item }) => renderEntry(item)}
      CellRendererComponent={ListCell}
      drawDistance={OFFSCREEN_DRAW_DISTANCE}
      ListHeaderComponent={header}
      // New results start at the top, not at a row that happens to remain.
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={handleScroll}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingTop,
        paddingHorizontal: gutter,
        paddingBottom: insets.bottom + SPACING.sm,
      }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.sm },
});
