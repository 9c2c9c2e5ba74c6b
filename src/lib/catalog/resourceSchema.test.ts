import { parsePhone } from '@/lib/format/phone';
import { createExampleRecord } from '@test/factories/exampleRecord';
import {
  createNationwideResource,
  createResource,
  createStatewideResource,
} from '@test/factories/resource';

import { resourceSchema } from './resourceSchema';

it.each([
  ['the example record', createExampleRecord()],
  ['a nationwide record with only a phone', createNationwideResource()],
  ['a statewide record with only a phone', createStatewideResource()],
  [
    'a record with every optional field',
    createResource({
      description: { en: 'Classes 🍎', es: 'Clases', ar: 'دروس' },
      serviceTypeIds: ['english_classes'],
      isLocationApproximate: true,
      website: 'https://example.org',
      hours: { en: 'Mondays' },
      costType: 'free',
      costNote: { en: 'Books cost $5' },
      sourceName: 'Sample Source',
    }),
  ],
])('keeps %s unchanged', (_description, record) => {
  expect(resourceSchema.parse(record)).toStrictEqual(record);
});

it.each([
  ['no id', createResource({ id: undefined })],
  ['a blank id', createResource({ id: ' ' })],
  ['no English name', createResource({ name: { es: 'Centro' } })],
  ['no known category', createResource({ categoryIds: ['constructor'] })],
  ['no longitude', createResource({ lon: null })],
  ['a latitude out of range', createResource({ lat: 91 })],
  ['a latitude as text', createResource({ lat: '41.88' })],
  [
    'neither coordinates nor contact',
    createNationwideResource({ phone: 'n/a' }),
  ],
  [
    'no valid service state',
    createStatewideResource({ serviceStates: ['ZZ'] }),
  ],
])('rejects a record with %s', (_description, record) => {
  expect(resourceSchema.safeParse(record).success).toBe(false);
});

it.each([
  ['phone', null],
  ['phone', 'call us'],
  ['website', 'javascript:alert(1)'],
  ['hours', null],
  ['hours', { en: null, es: null }],
  ['costNote', 'Free'],
  ['costType', 'cheap'],
  ['street', '  '],
  ['state', 'Illinois'],
  ['zip', 60601],
  ['serviceTypeIds', ['unknown_type']],
  ['serviceStates', []],
  ['updatedAt', '2026-02-31T00:00:00Z'],
  ['unknownField', 'text'],
])('leaves out %s when it is %j', (field, value) => {
  const resource = resourceSchema.parse(createResource({ [field]: value }));

  expect(Object.keys(resource)).not.toContain(field);
});

it.each([
  ['hours', { en: ' 24/7 ', es: null, ar: '', so: 'x' }, { en: '24/7' }],
  ['categoryIds', ['sports', 'legal', 'jobs', 'legal'], ['legal', 'jobs']],
  ['languagesSpoken', ['EN', 'prs', 7, 'Spanish'], ['en', 'prs']],
  ['languagesSpoken', null, []],
  ['nationwide', 'yes', false],
  ['serviceStates', ['il', 'WI', null], ['IL', 'WI']],
  ['phone', '(312) 555-0199', '+13125550199'],
  ['phone', '988', '988'],
])('normalizes %s from %j to %j', (field, value, expected) => {
  const resource = resourceSchema.parse(createResource({ [field]: value }));

  expect(resource[field]).toStrictEqual(expected);
});

it('keeps the extension of a phone number', () => {
  const { phone } = resourceSchema.parse(
    createResource({ phone: '312-555-0199 ext. 212' }),
  );

  expect(parsePhone(phone)).toMatchObject({
    dialString: '+13125550199',
    extension: '212',
  });
});

it('accepts a website as the only contact of a nationwide record', () => {
  const record = createNationwideResource({
    phone: null,
    website: 'https://example.org',
  });

  expect(resourceSchema.safeParse(record).success).toBe(true);
});

it('leaves out a latitude that has no longitude', () => {
  const resource = resourceSchema.parse(createNationwideResource({ lat: 41 }));

  expect(resource).toStrictEqual(createNationwideResource());
});
