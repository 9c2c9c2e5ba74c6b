import { useIsFocused } from 'expo-router';
import {
  memo,
  type ReactElement,
  type RefObject,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResourceList } from '@/components/resource/ResourceList';
import { useScopeSections } from '@/components/resource/useScopeSections';
import { Notice } from '@/components/ui/Notice';
import type { SectionListHandle } from '@/components/ui/SectionList';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { EmergencyCard } from '@/features/emergency/components/EmergencyCard';
import { isEmergencyFilter } from '@/lib/catalog/nearbyResources';
import { SPACING } from '@/lib/theme/metrics';

import { useSectionsWithGuide } from '../hooks/useSectionsWithGuide';
import { splitLocalSection } from '../localSections';
import { formatResultSummary } from '../resultSummary';
import { EmptyResults } from './EmptyResults';
import type { ResultsProps } from './filterProps';
import { RemoteHelpLink } from './RemoteHelpLink';
import { UnknownNotice } from './UnknownNotice';

/** With more local rows than this, the sections after them start off the screen. */
const MAX_SHORT_LIST_LENGTH = 3;

interface LayoutProps extends ResultsProps {
  listRef: RefObject<SectionListHandle | null>;
}

/** 911 and the hotlines come before the offices. */
function EmergencyLayout({
  results,
  onChangeFilter,
  listRef,
}: LayoutProps): ReactElement {
  const { local, statewide, nationwide, closest } = useScopeSections(results);
  const emptyState = results.local.totalCount === 0 && (
    <EmptyResults results={results} onChangeFilter={onChangeFilter} />
  );
  const offices = {
    ...local,
    title: formatResultSummary(results),
    footer: emptyState || local.footer,
  };
  const sections = useSectionsWithGuide(
    [nationwide, statewide, ...splitLocalSection(offices, results), closest],
    results.filter,
  );

  return (
    <ResourceList
      ref={listRef}
      paddingTop={0}
      header={
        <>
          <View style={styles.emergencyCard}>
            <EmergencyCard />
          </View>
          <UnknownNotice
            results={results}
            onChangeFilter={onChangeFilter}
            style={styles.notice}
          />
        </>
      }
      sections={sections}
      filter={results.filter}
    />
  );
}

function StandardLayout({
  results,
  onChangeFilter,
  listRef,
}: LayoutProps): ReactElement {
  const { t } = useTranslation();
  const { local, statewide, nationwide, closest } = useScopeSections(results);
  const remoteTitle = [statewide, nationwide].find(
    ({ items }) => items.length > 0,
  )?.title;
  const localCount = results.local.totalCount;

  const offices = {
    ...local,
    title: t('nearby.resourceCount', { count: localCount }),
    isTitleAlwaysShown: localCount > 0,
    titleActions: remoteTitle && localCount > MAX_SHORT_LIST_LENGTH && (
      <RemoteHelpLink
        onPress={() => listRef.current?.scrollToSection(remoteTitle)}
      />
    ),
  };
  const sections = useSectionsWithGuide(
    [...splitLocalSection(offices, results), statewide, closest, nationwide],
    results.filter,
  );

  const header = (
    <>
      <UnknownNotice
        results={results}
        onChangeFilter={onChangeFilter}
        style={styles.notice}
      />
      {results.filter.spokenLanguageCode !== null && localCount > 0 && (
        <Notice
          icon="account-voice"
          tone="primary"
          message={t('nearby.interpreterNotice')}
          style={styles.notice}
        />
      )}
      {localCount === 0 && (
        <EmptyResults results={results} onChangeFilter={onChangeFilter} />
      )}
    </>
  );

  return (
    <ResourceList
      ref={listRef}
      paddingTop={0}
      header={header}
      sections={sections}
      filter={results.filter}
    />
  );
}

export const NearbyList = memo(function NearbyList(
  props: ResultsProps,
): ReactElement {
  const { context, filter } = props.results;
  const listRef = useRef<SectionListHandle>(null);
  const summary = formatResultSummary(props.results);
  useAnnouncement(useIsFocused() ? summary : null);
  useEffect(() => listRef.current?.scrollToTop(), [context, filter]);

  const Layout = isEmergencyFilter(filter) ? EmergencyLayout : StandardLayout;
  return <Layout {...props} listRef={listRef} />;
});

const styles = StyleSheet.create({
  emergencyCard: { paddingVertical: SPACING.xs },
  notice: { marginVertical: SPACING.xs },
});
