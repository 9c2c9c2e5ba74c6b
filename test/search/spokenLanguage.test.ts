import { planSearch } from './createSearch';

async function findSpokenLanguageCode(query, language) {
  return (await planSearch(query, { language })).filters.spokenLanguageCode;
}

it.each([
  ['en', 'doctor who speaks somali', 'so'],
  ['fr', 'traducteur lingala', 'ln'],
  ['ar', 'دكتور يحكي عربي', 'ar'],
  ['ar', 'محامي بالعربية', 'ar'],
  ['prs', 'ترجمان دری', 'prs'],
])(
  'in "%s", "%s" asks for the language %s',
  async (language, query, expectedCode) => {
    expect(await findSpokenLanguageCode(query, language)).toBe(expectedCode);
  },
);

it.each([
  ['ar', 'مكتبة فيها كمبيوتر'],
  ['ar', 'ترك الدخان'],
  ['fr', 'avocat pour mon mari'],
  ['prs', 'خانه ما در گرفته'],
  ['prs', 'پولیس ایستادم کرد'],
])(
  'in "%s", "%s" only shares a stem with the name of a language',
  async (language, query) => {
    expect(await findSpokenLanguageCode(query, language)).toBeNull();
  },
);
