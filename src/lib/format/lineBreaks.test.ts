import { allowLineBreaks } from './lineBreaks';

it.each([
  ['ImmigrationLawHelp.org', ['Immigration', 'Law', 'Help', '.org']],
  ['Asylum/Immigration Project', ['Asylum/', 'Immigration Project']],
  ['RefugeeOne of St. Louis', ['RefugeeOne of St. Louis']],
])('lets "%s" wrap between %j', (text, expectedParts) => {
  expect(allowLineBreaks(text).split('\u200b')).toEqual(expectedParts);
});
