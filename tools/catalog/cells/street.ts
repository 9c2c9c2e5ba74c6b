/** "Box" alone counts only before a number, unlike in "Box Elder Rd". */
const MAILBOX_PATTERN =
  /\b(?:(?:p\.? ?o\.?|post office) ?(?:box|drawer)[ #]*[\w-]*|(?:box|p\.?o\.?b\.?|apartado)[ #]*\d[\w-]*)/i;

/** A rural or highway contract route, which only the postal service can find. */
const MAIL_ROUTE_PATTERN = /^(?:rr|hcr?|rural route)[ #-]*\d+$/i;

const EDGE_PUNCTUATION_PATTERN = /^[ ,;/–-]+|[ ,;/–-]+$/g;

/** Removes a post office box from `text`. `isMailbox` is true if no street remains. */
export function parseStreet(text: string): {
  street?: string;
  isMailbox?: boolean;
} {
  if (!MAILBOX_PATTERN.test(text)) {
    return { street: text };
  }
  const street = text
    .replace(MAILBOX_PATTERN, '')
    .replace(/\(\)|, (?=,)/, '')
    .replace(EDGE_PUNCTUATION_PATTERN, '');
  return /\p{L}/u.test(street) && !MAIL_ROUTE_PATTERN.test(street)
    ? { street }
    : { isMailbox: true };
}
