import type { IconName } from '@/components/ui/Icon';
import type { Phone } from '@/lib/format/phone';
import type { LocalizedText } from '@/lib/i18n/localizedText';

export const EMERGENCY_NUMBER = '911';

export const CRISIS_NUMBER = '988';

/** Nothing may delay a call or a text to these numbers. */
const URGENT_NUMBERS = [EMERGENCY_NUMBER, CRISIS_NUMBER];

/** The content of the sheet that says that the phone keeps a history. */
export interface HistoryWarning {
  serviceName: LocalizedText;
  /** The text line of a voice line, or the reverse. */
  alternativeLink: Link | null;
}

interface BaseLink {
  /** The number or address, as the user would dial or type it. */
  displayText: string;
  /** True for 911 and 988. The link's button must set `acceptsEveryTap`. */
  isUrgent?: boolean;
  /** Shown before the link opens, unless `isUrgent`. */
  historyWarning?: HistoryWarning;
}

interface UrlLink extends BaseLink {
  kind: 'phone' | 'website' | 'directions' | 'email';
  /** Tried in order until one opens. */
  urls: string[];
}

interface SmsLink extends BaseLink {
  kind: 'sms';
  dialString: string;
  keyword: string | undefined;
}

export type Link = UrlLink | SmsLink;

export const LINK_ICONS: Record<Link['kind'], IconName> = {
  phone: 'phone',
  sms: 'message-text-outline',
  website: 'web',
  directions: 'directions',
  email: 'email-outline',
};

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

export function createSmsLink(
  { dialString, displayText }: Pick<Phone, 'dialString' | 'displayText'>,
  keyword: string | undefined,
): Link {
  return {
    kind: 'sms',
    dialString,
    keyword,
    displayText,
    isUrgent: URGENT_NUMBERS.includes(dialString),
  };
}

export function createWebsiteLink(url: string): Link {
  return { kind: 'website', urls: [url], displayText: url };
}
