import { findGovernmentWebsite, parseWebsite } from './website';

it.each([
  ['https://example.org', 'https://example.org'],
  [' http://example.org/a?b=c#d ', 'http://example.org/a?b=c#d'],
  ['HTTPS://Example.org/Help', 'https://example.org/Help'],
  [
    'https://example.org:8443/educación',
    'https://example.org:8443/educaci%C3%B3n',
  ],
])('accepts %j as %j', (text, expected) => {
  expect(parseWebsite(text)).toBe(expected);
});

it.each([
  '',
  'example.org',
  'https://',
  'https://two words.org',
  'javascript:alert(1)',
  'tel:911',
  'file:///notes.txt',
  'https://uscis.gov@example.org',
])('rejects %j', (text) => {
  expect(parseWebsite(text)).toBeNull();
});

it.each([
  ['Use the form at example.gov/ar-11.', 'https://example.gov/ar-11'],
  ['ابحث في find.example.gov/a، ثم اتصل', 'https://find.example.gov/a'],
  ['Read https://example.gov/form.pdf first', 'https://example.gov/form.pdf'],
  ['Do not pay at example-gov.org', null],
  ['Write to help@mail.example.gov', null],
])('finds in %j the government website %j', (text, expected) => {
  expect(findGovernmentWebsite(text)).toBe(expected);
});
