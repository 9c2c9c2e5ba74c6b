import type { Resource } from '@/lib/catalog/types';

/** Returns each code in any `languagesSpoken` once: the most listed first, then alphabetically. */
export function listSpokenLanguageCodes(
  resources: readonly Resource[],
): string[] {
  const resourceCountByCode = new Map<string, number>();
  for (const resource of resources) {
    for (const code of resource.languagesSpoken) {
      resourceCountByCode.set(code, (resourceCountByCode.get(code) ?? 0) + 1);
    }
  }

  return Array.from(resourceCountByCode)
    .sort(
      ([firstCode, firstCount], [secondCode, secondCount]) =>
        secondCount - firstCount || (firstCode < secondCode ? -1 : 1),
    )
    .map(([code]) => code);
}
