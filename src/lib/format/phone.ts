import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export interface Phone {
  /** ASCII digits with an optional leading plus sign, for a `tel:` URL. */
  dialString: string;
  /** The number as people write it, without the extension. */
  displayText: string;
  extension: string | null;
}

/** The N11 service codes and 988, which are dialed with no prefix. */
const SHORT_CODE_PATTERN = /^(?:[2-9]11|988)$/;

/** Parses a phone number in any usual spelling. Returns null if `text` is not dialable. */
export function parsePhone(text: string): Phone | null {
  const trimmedText = text.trim();
  if (SHORT_CODE_PATTERN.test(trimmedText)) {
    return {
      dialString: trimmedText,
      displayText: trimmedText,
      extension: null,
    };
  }

  const phoneNumber = parsePhoneNumberFromString(trimmedText, {
    defaultCountry: 'US',
    extract: false,
  });
  if (!phoneNumber?.isPossible()) {
    return null;
  }

  return {
    dialString: phoneNumber.number,
    displayText: phoneNumber.format(
      phoneNumber.countryCallingCode === '1' ? 'NATIONAL' : 'INTERNATIONAL',
      { formatExtension: (formattedNumber) => formattedNumber },
    ),
    extension: phoneNumber.ext ?? null,
  };
}
