import { loadBundledGuides } from '@/lib/guides/bundledGuides';
import type { Guide } from '@/lib/guides/types';

export function useGuides(): Guide[] {
  return loadBundledGuides();
}

export function useGuide(guideId: string): Guide | undefined {
  return useGuides().find(({ id }) => id === guideId);
}
