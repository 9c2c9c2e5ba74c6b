import { CLINIC, HOTLINE } from '@test/factories/sampleCatalog';

import { listResourceFields } from './resourceFields';

function getFieldValues(resource, language = 'en') {
  return Object.fromEntries(
    listResourceFields(resource, language).map(({ name, value }) => [
      name,
      value,
    ]),
  );
}

it('leaves out each unknown field', () => {
  expect(getFieldValues(HOTLINE)).toEqual({
    serviceArea: 'Nationwide',
    phone: '(800) 555-0100',
    hours: 'Open 24 hours',
  });
});

it('replaces the address of a statewide resource with its states', () => {
  const values = getFieldValues({ ...CLINIC, serviceStates: ['IL', 'WI'] });

  expect(values.serviceArea).toBe('Illinois, Wisconsin');
  expect(values).not.toHaveProperty('address');
});

it('prefers costNote to costType and marks its English fallback', () => {
  const resource = { ...CLINIC, costNote: { en: 'Tests cost $5' } };

  expect(getFieldValues(resource, 'es').cost).toBe('Tests cost $5 (English)');
});

it.each([
  ['https://www.clinic.example/', 'clinic.example'],
  ['http://clinic.example/es/help', 'clinic.example/es/help'],
])('shortens the website %s to %s', (website, expected) => {
  expect(getFieldValues({ ...CLINIC, website }).website).toBe(expected);
});

it.each(['address', 'phone', 'website'])(
  'isolates the %s in Arabic',
  (fieldName) => {
    expect(getFieldValues(CLINIC, 'ar')[fieldName]).toBe(
      `\u2066${getFieldValues(CLINIC)[fieldName]}\u2069`,
    );
  },
);
