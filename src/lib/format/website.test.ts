import { parseWebsite } from './website';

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
