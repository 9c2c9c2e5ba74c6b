import { getFormInputCases } from '@test/fixtures/formInputs';

import {
  labelSchema,
  locationNameSchema,
  MAX_LOCATION_NAME_LENGTH,
  noteTextSchema,
} from './textSchemas';

describe.each([
  ['label', labelSchema],
  ['note', noteTextSchema],
])('%s', (field, schema) => {
  it.each(getFormInputCases(field, { isValid: true }))(
    'is accepted: $description',
    ({ input, value }) => {
      expect(schema.parse(input)).toBe(value);
    },
  );

  it.each(getFormInputCases(field, { isValid: false }))(
    'reports $errorCode: $description',
    ({ input, errorCode }) => {
      expect(schema.safeParse(input).error.issues).toMatchObject([
        { message: errorCode },
      ]);
    },
  );
});

describe('location name', () => {
  it('is accepted at the length limit', () => {
    const name = '🏠'.repeat(MAX_LOCATION_NAME_LENGTH);

    expect(locationNameSchema.parse(` ${name} `)).toBe(name);
  });

  it.each([
    ['empty', ' \u200f'],
    ['too_long', 'a'.repeat(MAX_LOCATION_NAME_LENGTH + 1)],
  ])('reports %s', (errorCode, input) => {
    expect(locationNameSchema.safeParse(input).error.issues).toMatchObject([
      { message: errorCode },
    ]);
  });
});
