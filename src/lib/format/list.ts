import { getTranslator } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';

type OptionalText = string | null | undefined | false;

/** Joins the `parts` that are present and not empty. */
export function joinParts(parts: OptionalText[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Joins `items` with the comma of `language`. */
export function formatList(items: OptionalText[], language: Language): string {
  const t = getTranslator(language);
  return joinParts(items, `${t('common.listSeparator')} `);
}
