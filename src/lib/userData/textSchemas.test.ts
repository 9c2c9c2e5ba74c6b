import { getFormInputCases } from '@test/fixtures/formInputs';

import { labelSchema, locationNameSchema, noteTextSchema } from './textSchemas';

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
  it('is accepted with 40 code points', () => {
    const name = '🏠'.repeat(40);

    expect(locationNameSchema.parse(` ${name} `)).toBe(name);
  });

  it.each([
    ['empty', ' \u200f'],
    ['too_long', 'a'.repeat(41)],
  ])('reports %s', (errorCode, input) => {
    expect(locationNameSchema.safeParse(input).error.issues).toMatchObject([
      { message: errorCode },
    ]);
  });
});
