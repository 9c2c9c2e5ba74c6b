import {
  createNationwideResource,
  createResource,
  createStatewideResource,
} from './resource';

const MILES_PER_LATITUDE_DEGREE = 69.09;

/** Returns a local resource `distanceMiles` north of the fake ZIP 60601. */
export function createResourceAtDistance(distanceMiles, overrides = {}) {
  const { lat } = createResource();
  return createResource({
    id: `office-${distanceMiles}`,
    name: { en: `Office ${distanceMiles}` },
    lat: Number((lat + distanceMiles / MILES_PER_LATITUDE_DEGREE).toFixed(4)),
    ...overrides,
  });
}

/** Has every displayed field, in all three languages. */
export const CLINIC = createResourceAtDistance(1, {
  id: 'clinic',
  name: { en: 'Lakeside Clinic', es: 'Clínica del Lago', ar: 'عيادة الأسرة' },
  description: {
    en: 'Checkups for all ages.',
    es: 'Consultas para todas las edades.',
    ar: 'فحوصات لكل الأعمار.',
  },
  categoryIds: ['health'],
  serviceTypeIds: ['primary_care'],
  website: 'https://clinic.example',
  hours: { en: 'Mondays', es: 'Los lunes', ar: 'أيام الاثنين' },
  languagesSpoken: ['en', 'es', 'ar'],
  costType: 'free',
  sourceName: 'Sample Source',
});

/** Has English text only. */
export const PANTRY = createResourceAtDistance(3, {
  id: 'pantry',
  name: { en: 'Corner Pantry' },
  description: { en: 'Groceries every week.' },
  categoryIds: ['housing_food'],
  serviceTypeIds: ['food_pantry'],
  phone: '+13125550101',
  languagesSpoken: ['so'],
});

const HOUSING_OFFICE = createResourceAtDistance(8, {
  id: 'housing-office',
  name: { en: 'Tenant Office' },
  categoryIds: ['housing_food'],
  serviceTypeIds: ['housing_assistance'],
});

export const LAW_OFFICE = createResourceAtDistance(18, {
  id: 'law-office',
  name: { en: 'Bridge Law Office' },
  categoryIds: ['legal'],
  serviceTypeIds: ['immigration_lawyer'],
});

export const DISTANT_LAW_OFFICE = createResourceAtDistance(80, {
  id: 'distant-law-office',
  name: { en: 'Anchor Law Office' },
  categoryIds: ['legal'],
  serviceTypeIds: ['immigration_lawyer'],
  city: 'Milwaukee',
  state: 'WI',
  zip: '53202',
});

/** A confidential shelter as the feed builder publishes it. */
export const SHELTER = createStatewideResource({
  id: 'shelter',
  name: { en: 'Safe Harbor' },
  serviceTypeIds: ['domestic_violence'],
  phone: '+13125550102',
});

export const HOTLINE = createNationwideResource({
  serviceTypeIds: ['crisis_hotline'],
  hours: { en: 'Open 24 hours' },
});

export const SAMPLE_RESOURCES = [
  HOTLINE,
  LAW_OFFICE,
  CLINIC,
  SHELTER,
  DISTANT_LAW_OFFICE,
  HOUSING_OFFICE,
  PANTRY,
];

/** Not in SAMPLE_RESOURCES. */
export const ABUSE_HOTLINE = createNationwideResource({
  id: 'abuse-hotline',
  name: { en: 'Harbor Hotline' },
  serviceTypeIds: ['domestic_violence'],
  phone: '+18005550133',
  textNumber: '55501',
  textKeyword: 'START',
  website: 'https://hotline.example/',
});
