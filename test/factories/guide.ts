export const ENGLISH_GUIDE_TEXT = {
  title: 'Sample guide',
  updatedAt: '2026-11-01T00:00:00Z',
  steps: [
    { title: 'Read the letter', text: 'Keep it in a safe place.' },
    { title: 'Ask for help', text: 'Call 800-555-0100 today.' },
  ],
};

export const ARABIC_GUIDE_TEXT = {
  title: 'دليل تجريبي',
  updatedAt: '2026-11-01T00:00:00Z',
  steps: [
    { title: 'اقرأ الرسالة', text: 'احفظها في مكان آمن.' },
    { title: 'اطلب المساعدة', text: 'اتصل بالرقم 800-555-0100 اليوم.' },
  ],
};

/** Returns a valid guide in English and Arabic, with no Spanish. */
export function createGuide(overrides = {}) {
  return {
    id: 'sample',
    groupId: 'case',
    icon: 'gavel',
    color: 'blue',
    stepIcons: ['email', 'phone'],
    keyStepIndex: 0,
    categoryIds: ['legal'],
    serviceTypeIds: ['immigration_lawyer'],
    topicIds: ['court_date'],
    sources: ['Sample Agency: example.org/rules'],
    texts: { en: ENGLISH_GUIDE_TEXT, ar: ARABIC_GUIDE_TEXT },
    ...overrides,
  };
}
