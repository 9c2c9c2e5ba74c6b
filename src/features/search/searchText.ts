import { formatCityState } from '@/lib/format/address';
import { joinParts } from '@/lib/format/list';
import { getStateName } from '@/lib/geo/states';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import { getTranslator } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';
import {
  listSectionIds,
  type SearchSectionId,
} from '@/lib/search/results/searchSections';
import type { SearchResult } from '@/lib/search/searchCatalog';
import type { SearchLocation } from '@/lib/search/searchPlan';

/** Returns "Dallas, TX", "Houston, TX 77002" or "Texas". */
export function formatLocationName(
  { city, state, zip }: SearchLocation,
  language: Language,
): string {
  const name =
    city === null
      ? (getStateName(state) ?? state)
      : joinParts([formatCityState({ city, state }), zip], ' ');
  return isolateLeftToRight(name, language);
}

function formatLocalTitle({
  area,
  location,
  localCount,
}: SearchResult): string {
  const t = getTranslator(area.language);
  const resourceCount = t('nearby.resourceCount', { count: localCount });
  if (location?.city === null) {
    return t('search.countInState', {
      resourceCount,
      state: formatLocationName(location, area.language),
    });
  }
  const radius = t('radius.long', { count: area.radiusMiles });
  return area.origin === null
    ? t('sections.alphabetical')
    : t('nearby.countInRadius', { resourceCount, radius });
}

function formatStatewideTitle({ area, location }: SearchResult): string {
  const t = getTranslator(area.language);
  if (location !== null) {
    return t('search.servesState', {
      state: formatLocationName({ ...location, city: null }, area.language),
    });
  }
  return area.origin === null
    ? t('sections.statewideAll')
    : t('sections.statewide');
}

export function formatSectionTitle(
  sectionId: SearchSectionId,
  result: SearchResult,
): string {
  switch (sectionId) {
    case 'local':
      return formatLocalTitle(result);
    case 'statewide':
      return formatStatewideTitle(result);
    default:
      return getTranslator(result.area.language)(`sections.${sectionId}`);
  }
}

/** Returns what a screen reader says when `result` appears. */
export function formatAnnouncement(result: SearchResult): string {
  const t = getTranslator(result.area.language);
  const sectionId = listSectionIds(result.area).find(
    (id) => result.sections[id].length > 0,
  );
  if (result.plan.isDanger) {
    return t('emergency.question');
  }
  return sectionId === undefined
    ? t('search.noResults')
    : formatSectionTitle(sectionId, result);
}
