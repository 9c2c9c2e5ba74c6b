// Only the max metadata has the number types.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

export interface Phone {
  /** ASCII digits with an optional leading plus sign, for a `tel:` URL. */
  dialString: string;
  /** The number as people write it, without the extension. */
  displayText: string;
  extension: string | null;
}

/** The N11 service codes and 988, which are dialed with no prefix. */
const SHORT_CODE_PATTERN = /^(?:[2-9]11|988)$/;

const SMS_SHORT_CODE_PATTERN = /^[2-9]\d{4,5}$/;

/** A North American area code and exchange never start with 0 or 1. */
const NORTH_AMERICAN_NUMBER_PATTERN = /^[2-9]\d{2}[2-9]\d{6}$/;

/** Ten-digit numbers, and the short codes that prose mentions. A form's name, such as "I-211", is neither. */
export const PHONE_IN_TEXT_PATTERN =
  /\(?\b\d{3}\)?[ .-]\d{3}[.-]\d{4}\b|(?<!-)\b(?:211|911|988)\b/g;

/** Parses a phone number in any usual spelling. Returns null if `text` is not dialable or is premium-rate. */
export function parsePhone(text: string): Phone | null {
  const trimmedText = text.trim();
  const shortCode = trimmedText.replace(/-/g, '');
  if (SHORT_CODE_PATTERN.test(shortCode)) {
    return { dialString: shortCode, displayText: shortCode, extension: null };
  }

  const phoneNumber = parsePhoneNumberFromString(trimmedText, {
    defaultCountry: 'US',
    extract: false,
  });
  if (!phoneNumber?.isPossible() || phoneNumber.getType() === 'PREMIUM_RATE') {
    return null;
  }

  const isNorthAmerican = phoneNumber.countryCallingCode === '1';
  if (
    isNorthAmerican &&
    !NORTH_AMERICAN_NUMBER_PATTERN.test(phoneNumber.nationalNumber)
  ) {
    return null;
  }

  return {
    dialString: phoneNumber.number,
    displayText: phoneNumber.format(
      isNorthAmerican ? 'NATIONAL' : 'INTERNATIONAL',
      { formatExtension: (formattedNumber) => formattedNumber },
    ),
    extension: phoneNumber.ext ?? null,
  };
}

/** Parses a phone number or an SMS short code. Returns null if `text` cannot receive an SMS. */
export function parseTextNumber(text: string): Phone | null {
  const shortCode = text.replace(/[\s-]/g, '');
  if (SMS_SHORT_CODE_PATTERN.test(shortCode)) {
    return { dialString: shortCode, displayText: shortCode, extension: null };
  }

  const phone = parsePhone(text);
  return phone?.extension === null ? phone : null;
}

/** Returns each dialable number in the prose `text` once, with `displayText` as it is written there. */
export function findPhones(text: string): Phone[] {
  const displayTexts = new Set(text.match(PHONE_IN_TEXT_PATTERN));
  return Array.from(displayTexts).flatMap((displayText) => {
    const phone = parsePhone(displayText);
    return phone ? { ...phone, displayText } : [];
  });
}
