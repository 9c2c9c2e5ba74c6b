/** With the `u` flag, the range matches only a surrogate that has no partner. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

/**
 * Percent-encodes `text` for a query value. Unlike `encodeURIComponent` alone,
 * it encodes parentheses, which delimit a `geo:` label, and never throws.
 */
export function encodeUrlText(text: string): string {
  return encodeURIComponent(text.replace(LONE_SURROGATE_PATTERN, '\ufffd'))
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
}
