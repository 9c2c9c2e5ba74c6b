import { createFakeZipLookup } from '@test/fakes/fakeLocation';
import { getFormInputCases } from '@test/fixtures/formInputs';

import { createZipSchema, parseZip } from './zipInput';

it.each(getFormInputCases('zip', { isValid: true }))(
  'accepts $value: $description',
  ({ input, value }) => {
    const schema = createZipSchema(createFakeZipLookup());

    expect(schema.parse(input).zip).toBe(value);
  },
);

it.each(getFormInputCases('zip', { isValid: false }))(
  'reports $errorCode: $description',
  ({ input, errorCode }) => {
    const schema = createZipSchema(createFakeZipLookup());

    expect(schema.safeParse(input).error.issues).toMatchObject([
      { message: errorCode },
    ]);
  },
);

it('does not look up a malformed ZIP code', () => {
  const zipLookup = createFakeZipLookup();

  createZipSchema(zipLookup).safeParse('6060');

  expect(zipLookup.requestedZips).toEqual([]);
});

it('converts Persian digits and drops inner spaces', () => {
  expect(parseZip('۶۰ ۶۰۱')).toBe('60601');
});
