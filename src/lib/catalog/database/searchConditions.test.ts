import { matchCriteria } from './searchConditions';

function matchWords(texts) {
  const words = texts.map((text) => ({ text }));
  return matchCriteria({ criteria: { words }, context: { language: 'en' } });
}

it('asks the text index for a repeated word once', () => {
  expect(matchWords(['and', 'and']).values).toEqual(matchWords(['and']).values);
});
