import { parseEnvelope } from './storedFormat';

function containsAnyString(json: string, strings: string[]): boolean {
  return strings.some(
    (string) => string !== '' && json.includes(JSON.stringify(string)),
  );
}

/**
 * Returns `backupText` without the items that hold one of `erasedStrings`. Returns
 * null if it holds one and is too damaged to be split into items.
 */
export function redactBackup(
  backupText: string,
  erasedStrings: string[],
): string | null {
  if (!containsAnyString(backupText, erasedStrings)) {
    return backupText;
  }

  const envelope = parseEnvelope(backupText);
  if (!Array.isArray(envelope?.data)) {
    return null;
  }
  const data = envelope.data.filter(
    (item) => !containsAnyString(JSON.stringify(item), erasedStrings),
  );
  return JSON.stringify({ ...envelope, data });
}
