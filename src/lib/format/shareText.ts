import type { Resource } from '@/lib/catalog/types';
import type { Language } from '@/lib/i18n/languages';

import { joinParts } from './list';
import { listResourceFields } from './resourceFields';
import {
  formatName,
  getDescription,
  markEnglishFallback,
} from './resourceText';

function formatResource(resource: Resource, language: Language): string {
  const description = getDescription(resource, language);
  const fieldLines = listResourceFields(resource, language)
    .filter((field) => field.name !== 'website')
    .map((field) => `${field.label}: ${field.value}`);

  return joinParts(
    [
      formatName(resource.name, language),
      description && markEnglishFallback(description, language),
      ...fieldLines,
      // The URL stands alone, because a messaging app would link an adjacent direction mark.
      resource.website,
    ],
    '\n',
  );
}

/** Returns the public facts of `resources` as plain text. */
export function formatShareText(
  resources: Resource[],
  language: Language,
): string {
  return resources
    .map((resource) => formatResource(resource, language))
    .join('\n\n');
}
