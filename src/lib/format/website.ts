/** An http(s) URL that needs no normalization. `URL` is slow on Hermes, where it is a polyfill. */
const PLAIN_URL_PATTERN =
  /^https?:\/\/[a-z0-9][a-z0-9.-]*\.[a-z]{2,}(?:\/[\w./?=&#%~+-]*)?$/;

/** Returns `text` as a URL that is safe to open, or null unless it is an http or https URL. */
export function parseWebsite(text: string): string | null {
  const trimmedText = text.trim();
  if (PLAIN_URL_PATTERN.test(trimmedText)) {
    return trimmedText;
  }

  try {
    const url = new URL(trimmedText);
    const isHttp = url.protocol === 'http:' || url.protocol === 'https:';
    // Credentials can disguise the host, as in https://uscis.gov@example.org.
    const hasCredentials = url.username !== '' || url.password !== '';
    return isHttp && !hasCredentials ? url.href : null;
  } catch {
    return null;
  }
}
