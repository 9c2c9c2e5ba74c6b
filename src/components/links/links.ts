import type { Link } from './LinkProvider';

export const EMERGENCY_NUMBER = '911';

/** Nothing may delay a call or a text to these numbers. */
const URGENT_NUMBERS = [EMERGENCY_NUMBER, '988'];

export function createPhoneLink(
  dialString: string,
  displayText = dialString,
): Link {
  return {
    kind: 'phone',
    urls: [`tel:${dialString}`],
    displayText,
    isUrgent: URGENT_NUMBERS.includes(dialString),
  };
}

export function createWebsiteLink(url: string): Link {
  return { kind: 'website', urls: [url], displayText: url };
}
