import { hashKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResourceList } from '@/components/resource/ResourceList';
import { useScopeSections } from '@/components/resource/useScopeSections';
import type { Section, SectionListHandle } from '@/components/ui/SectionList';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { EmergencyCard } from '@/features/emergency/components/EmergencyCard';
import { isEmergencyFilter } from '@/lib/catalog/nearbyResources';
import type { ListedResource } from '@/lib/catalog/queryTypes';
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

export const NearbyList = memo(function NearbyList(
  props: ResultsProps,
): ReactElement {
  const { results } = props;
  const { context, filter } = results;
  const { t } = useTranslation();
  const listRef = useRef<SectionListHandle>(null);
  const { local, statewide, nationwide, closest } = useScopeSections(results);
  const isEmergency = isEmergencyFilter(filter);
  const localCount = results.local.totalCount;
  const emptyState = localCount === 0 && <EmptyResults {...props} />;
  const summary = formatResultSummary(results);
  useAnnouncement(useIsFocused() ? summary : null);

  const remoteTitle = [statewide, nationwide].find(
    ({ items }) => items.length > 0,
  )?.title;
  const remoteHelpLink = remoteTitle && localCount > MAX_SHORT_LIST_LENGTH && (
    <RemoteHelpLink
      onPress={() => listRef.current?.scrollToSection(remoteTitle)}
    />
  );

  /** The hotlines come before the offices. */
  function listEmergencySections(): Section<ListedResource>[] {
    const offices = {
      ...local,
      title: summary,
      footer: emptyState || local.footer,
    };
    return [
      nationwide,
      statewide,
      ...splitLocalSection(offices, results),
      closest,
    ];
  }

  function listStandardSections(): Section<ListedResource>[] {
    const offices = {
      ...local,
      title: t('nearby.resourceCount', { count: localCount }),
      isTitleAlwaysShown: localCount > 0,
      titleActions: remoteHelpLink,
    };
    return [
      ...splitLocalSection(offices, results),
      statewide,
      closest,
      nationwide,
    ];
  }

  const sections = useSectionsWithGuide(
    isEmergency ? listEmergencySections() : listStandardSections(),
    filter,
  );

  return (
    <ResourceList
      ref={listRef}
      contentKey={hashKey([context, filter])}
      paddingTop={0}
      header={
        <>
          {isEmergency && (
            <View style={styles.emergencyCard}>
              <EmergencyCard />
            </View>
          )}
          <UnknownNotice {...props} style={styles.notice} />
          {!isEmergency && emptyState}
        </>
      }
      sections={sections}
      filter={filter}
    />
  );
});

const styles = StyleSheet.create({
  emergencyCard: { paddingVertical: SPACING.xs },
  notice: { marginVertical: SPACING.xs },
});
