import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useMemo, useRef } from 'react';

import { useLanguage } from '@/components/ui/LanguageScope';
import { isCategoryId } from '@/lib/catalog/categories';
import type { ResourceFilter } from '@/lib/catalog/queryTypes';
import {
  filterServiceTypesByCategory,
  isServiceTypeId,
} from '@/lib/catalog/serviceTypes';

const LANGUAGE_CODE_PATTERN = /^[a-z]{2,3}$/;

const FLAG_NAMES = ['isOpenToday', 'isLowCost', 'includesUnknown'] as const;

/** A link can repeat a parameter, which makes its value an array. */
function splitParam(value: string | string[] | undefined): string[] {
  return String(value ?? '').split(',');
}

/** Drops each service type whose category is not selected. */
function normalizeFilter(filter: ResourceFilter): ResourceFilter {
  return {
    ...filter,
    serviceTypeIds: filterServiceTypesByCategory(
      filter.serviceTypeIds,
      filter.categoryIds,
    ),
  };
}

function setFilter(filter: ResourceFilter): void {
  const { categoryIds, serviceTypeIds, spokenLanguageCode } =
    normalizeFilter(filter);
  router.setParams({
    categories: categoryIds.join(','),
    services: serviceTypeIds.join(','),
    speaks: spokenLanguageCode ?? '',
    flags: FLAG_NAMES.filter((name) => filter[name]).join(','),
  });
}

/** A helper who changes the app's language is serving someone else. */
function useLanguageFilterReset(): void {
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const language = useLanguage();
  const previousLanguageRef = useRef(language);

  useEffect(() => {
    if (previousLanguageRef.current !== language) {
      previousLanguageRef.current = language;
      navigation.setParams({ speaks: '' });
    }
  }, [language, navigation]);
}

/** Keeps the filter in the route's parameters, so that other screens can set it. Ignores invalid values. */
export function useNearbyFilter(): [ResourceFilter, typeof setFilter] {
  const { categories, services, speaks, flags } = useLocalSearchParams();
  useLanguageFilterReset();

  const filter = useMemo(
    () =>
      normalizeFilter({
        categoryIds: splitParam(categories).filter(isCategoryId),
        serviceTypeIds: splitParam(services).filter(isServiceTypeId),
        spokenLanguageCode:
          splitParam(speaks).find((code) => LANGUAGE_CODE_PATTERN.test(code)) ??
          null,
        ...Object.fromEntries(
          FLAG_NAMES.map((name) => [name, splitParam(flags).includes(name)]),
        ),
      }),
    [categories, services, speaks, flags],
  );

  return [filter, setFilter];
}
