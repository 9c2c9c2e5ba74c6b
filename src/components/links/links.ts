import type { Link } from './LinkProvider';

export const EMERGENCY_NUMBER = '911';

export function createPhoneLink(
  dialString: string,
  displayText = dialString,
): Link {
  return { kind: 'phone', urls: [`tel:${dialString}`], displayText };
}

export function createWebsiteLink(url: string): Link {
  return { kind: 'website', urls: [url], displayText: url };
}
