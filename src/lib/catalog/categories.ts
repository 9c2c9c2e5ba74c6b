import { LOCALES, mapLanguages } from '@/lib/i18n/languages';
import type { LocalizedText } from '@/lib/i18n/localizedText';

export const CATEGORY_IDS = [
  'community',
  'jobs',
  'health',
  'legal',
  'education',
  'housing_food',
  'resettlement',
  'immigration',
  'youth',
  'emergency',
] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

export interface Category {
  id: CategoryId;
  label: LocalizedText;
  /** A MaterialCommunityIcons glyph name. */
  icon: string;
  /** `#RRGGBB`, dark enough for white text. */
  color: string;
}

export type CategoriesById = Record<CategoryId, Category>;

function createCategory(id: CategoryId, icon: string, color: string): Category {
  const label = mapLanguages(
    (language) => LOCALES[language].categoryLabels[id],
  );
  return { id, label, icon, color };
}

/** Apply until a catalog loads, and wherever its feed has no valid value. */
export const DEFAULT_CATEGORIES: CategoriesById = {
  community: createCategory('community', 'account-group', '#7C3AED'),
  jobs: createCategory('jobs', 'briefcase', '#B45309'),
  health: createCategory('health', 'stethoscope', '#0F766E'),
  legal: createCategory('legal', 'scale-balance', '#1E40AF'),
  education: createCategory('education', 'school', '#0369A1'),
  housing_food: createCategory('housing_food', 'food-apple', '#15803D'),
  resettlement: createCategory('resettlement', 'hand-heart', '#C2410C'),
  immigration: createCategory('immigration', 'passport', '#475569'),
  youth: createCategory('youth', 'human-male-child', '#BE185D'),
  emergency: createCategory('emergency', 'lifebuoy', '#DC2626'),
};

/** Indexes a feed's `categories` by id. DEFAULT_CATEGORIES fill any gap. */
export function indexCategories(categories: Category[]): CategoriesById {
  const categoriesById = { ...DEFAULT_CATEGORIES };
  for (const category of categories) {
    categoriesById[category.id] = category;
  }
  return categoriesById;
}

export function isCategoryId(value: unknown): value is CategoryId {
  return typeof value === 'string' && Object.hasOwn(DEFAULT_CATEGORIES, value);
}
