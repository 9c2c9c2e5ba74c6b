import type { Steps } from '@/lib/async/steps';
import type { Resource } from '@/lib/catalog/types';
import type { Language } from '@/lib/i18n/languages';

type CatalogComputation<Result> = (
  resources: readonly Resource[],
  language: Language,
) => Steps<Result>;

/** Caches `compute` by the identity of `resources`, for the last language only. */
export function cacheByCatalog<Result>(
  compute: CatalogComputation<Result>,
): CatalogComputation<Result> {
  const cache = new WeakMap<
    readonly Resource[],
    { language: Language; result: Result }
  >();

  return function* (resources, language) {
    const cached = cache.get(resources);
    if (cached?.language === language) {
      return cached.result;
    }

    const result = yield* compute(resources, language);
    cache.set(resources, { language, result });
    return result;
  };
}
