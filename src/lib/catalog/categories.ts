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

/** Apply until a catalog loads, and wherever its feed has no valid value. */
export const DEFAULT_CATEGORIES: CategoriesById = {
  community: {
    id: 'community',
    label: { en: 'Community', es: 'Comunidad', ar: 'المجتمع' },
    icon: 'account-group',
    color: '#7C3AED',
  },
  jobs: {
    id: 'jobs',
    label: { en: 'Jobs', es: 'Empleo', ar: 'العمل' },
    icon: 'briefcase',
    color: '#B45309',
  },
  health: {
    id: 'health',
    label: { en: 'Healthcare', es: 'Salud', ar: 'الرعاية الصحية' },
    icon: 'stethoscope',
    color: '#0F766E',
  },
  legal: {
    id: 'legal',
    label: {
      en: 'Lawyers and rights',
      es: 'Abogados y derechos',
      ar: 'المحامون والحقوق',
    },
    icon: 'scale-balance',
    color: '#1E40AF',
  },
  education: {
    id: 'education',
    label: {
      en: 'Education and English',
      es: 'Educación e inglés',
      ar: 'التعليم والإنجليزية',
    },
    icon: 'school',
    color: '#0369A1',
  },
  housing_food: {
    id: 'housing_food',
    label: {
      en: 'Housing and food',
      es: 'Vivienda y comida',
      ar: 'السكن والطعام',
    },
    icon: 'home-heart',
    color: '#15803D',
  },
  resettlement: {
    id: 'resettlement',
    label: {
      en: 'Resettlement and asylum',
      es: 'Refugiados y asilo',
      ar: 'التوطين واللجوء',
    },
    icon: 'hand-heart',
    color: '#C2410C',
  },
  immigration: {
    id: 'immigration',
    label: {
      en: 'Citizenship, immigration',
      es: 'Ciudadanía e inmigración',
      ar: 'الجنسية والهجرة',
    },
    icon: 'passport',
    color: '#475569',
  },
  youth: {
    id: 'youth',
    label: {
      en: 'Children and youth',
      es: 'Niños y jóvenes',
      ar: 'الأطفال والشباب',
    },
    icon: 'human-male-child',
    color: '#BE185D',
  },
  emergency: {
    id: 'emergency',
    label: { en: 'Emergency help', es: 'Ayuda de emergencia', ar: 'الطوارئ' },
    icon: 'lifebuoy',
    color: '#DC2626',
  },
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
