/** A .gov host with an optional path, unless it is part of an e-mail address. */
const GOVERNMENT_WEBSITE_PATTERN =
  /(?<![\w@.-])(?:[\w-]+\.)+gov\b(?:\/[\w./-]*\w)?/i;

/** Returns `text` as a URL that is safe to open, or null unless it is an http or https URL. */
export function parseWebsite(text: string): string | null {
  const trimmedText = text.trim();
  try {
    const url = new URL(trimmedText);
    const isHttp = url.protocol === 'http:' || url.protocol === 'https:';
    // Credentials can disguise the host, as in https://uscis.gov@example.org.
    const hasCredentials = url.username !== '' || url.password !== '';
    if (!isHttp || hasCredentials) {
      return null;
    }
    // A bare host reads better without the slash that `href` adds.
    return url.href === `${trimmedText}/` ? trimmedText : url.href;
  } catch {
    return null;
  }
}

/**
 * Returns the URL of the first .gov address in the prose `text`, or null. Other
 * domains are ignored, because a warning about a scam can name a fake site.
 */
export function findGovernmentWebsite(text: string): string | null {
  const match = GOVERNMENT_WEBSITE_PATTERN.exec(text);
  return match && parseWebsite(`https://${match[0]}`);
}
