import { getTextTraits } from './textTraits';

it.each([
  [
    'Clínica',
    'es',
    { languageTag: 'es', script: 'latin', typeface: 'readexPro' },
  ],
  [
    'عيادة',
    'en',
    { languageTag: 'ar', script: 'arabic', typeface: 'readexPro' },
  ],
  ['کلینیک', 'en', { script: 'arabic', typeface: 'vazirmatn' }],
  ['چاي', 'ar', { languageTag: 'ar', typeface: 'vazirmatn' }],
  ['မြန်မာ', 'en', { languageTag: undefined, script: undefined }],
])('gives "%s" inside "%s" the traits %j', (text, language, expected) => {
  expect(getTextTraits(text, language)).toMatchObject(expected);
});

it('does not mark Persian letters inside English as Arabic', () => {
  expect(getTextTraits('کلینیک', 'en').languageTag).not.toBe('ar');
});
