import { useIsFocused } from 'expo-router';
import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useQueryContext } from '@/components/hooks/useQueryContext';
import { ResourceList } from '@/components/resource/ResourceList';
import { createScopeSections } from '@/components/resource/resourceSections';
import { Notice } from '@/components/ui/Notice';
import type { SectionListHandle } from '@/components/ui/SectionList';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { moveToFront } from '@/lib/collections/lists';
import type { NearbyResources } from '@/lib/query/findNearbyResources';
import type { ListedResource } from '@/lib/query/types';
import { SPACING } from '@/lib/theme/metrics';

import { formatResultSummary } from '../resultSummary';
import { EmptyResults } from './EmptyResults';
import type { FilterProps } from './filterProps';
import { RemoteHelpLink } from './RemoteHelpLink';
import { ResultSummary } from './ResultSummary';

/** With more local rows than this, the sections after them start off the screen. */
const MAX_SHORT_LIST_LENGTH = 3;

/** A phone line works with no internet connection, and a website does not. */
function movePhoneLinesFirst(items: ListedResource[]): ListedResource[] {
  return moveToFront(
    items,
    items.filter(({ resource }) => resource.phone !== undefined),
  );
}

interface NearbyListProps extends FilterProps {
  results: NearbyResources;
}

export const NearbyList = memo(function NearbyList({
  results,
  filter,
  onChangeFilter,
}: NearbyListProps): ReactElement {
  const { t } = useTranslation();
  const context = useQueryContext();
  const listRef = useRef<SectionListHandle>(null);
  const summary = formatResultSummary(results.local.length, context);
  useAnnouncement(useIsFocused() ? summary : null);
  useEffect(() => listRef.current?.scrollToTop(), [context, filter]);

  const { local, statewide, nationwide } = useMemo(
    () => createScopeSections(results, context),
    [results, context],
  );
  const sections = useMemo(
    () => [
      // The summary in the header is the title of the local section.
      { ...local, title: null },
      { title: t('sections.closest'), items: results.closest },
      statewide,
      { ...nationwide, items: movePhoneLinesFirst(nationwide.items) },
    ],
    [local, results.closest, statewide, nationwide, t],
  );

  const remoteTitle = [statewide, nationwide].find(
    ({ items }) => items.length > 0,
  )?.title;
  const localCount = results.local.length;
  const isListShort = localCount > 0 && localCount <= MAX_SHORT_LIST_LENGTH;
  const remoteLink = remoteTitle && !isListShort && (
    <RemoteHelpLink
      onPress={() => listRef.current?.scrollToSection(remoteTitle)}
    />
  );

  const header = (
    <>
      {filter.spokenLanguageCode !== null && (
        <Notice
          icon="account-voice"
          tone="primary"
          message={t('nearby.interpreterNotice')}
          style={styles.notice}
        />
      )}
      {localCount > 0 ? (
        <ResultSummary summary={summary}>{remoteLink}</ResultSummary>
      ) : (
        <EmptyResults
          title={summary}
          closest={results.closest[0]}
          filter={filter}
          onChangeFilter={onChangeFilter}
        >
          {remoteLink}
        </EmptyResults>
      )}
    </>
  );

  return (
    <ResourceList
      ref={listRef}
      header={header}
      sections={sections}
      filter={filter}
    />
  );
});

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
});
