/** Returns the feed format's example record, which has none of the optional additions. */
export function createExampleRecord() {
  return {
    id: 'r-1042',
    name: {
      en: 'Eastside Learning Center',
      es: 'Centro de Aprendizaje Eastside',
      ar: '...',
    },
    categoryIds: ['education'],
    lat: 41.88,
    lon: -87.63,
    city: 'Chicago',
    state: 'IL',
    zip: '60601',
    phone: '+13125550199',
    languagesSpoken: ['en', 'es', 'ar'],
    nationwide: false,
    updatedAt: '2024-03-02T00:00:00Z',
  };
}
