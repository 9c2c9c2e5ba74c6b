import type { Resource } from '@/lib/catalog/types';
import { getTranslator } from '@/lib/i18n/i18n';
import { resolveText, type TaggedText } from '@/lib/i18n/localizedText';

import { type DisplayContext, getDisplayService } from './displayService';
import { getRowStatusText } from './resourceHours';
import { prepareUtterances } from './utterances';

/**
 * Returns what read aloud says for the row of `resource`. It omits the distance:
 * the voice may be an online service, and three distances locate the user.
 */
export function createRowUtterances(
  resource: Resource,
  context: DisplayContext,
  now: Date,
): TaggedText[] {
  const { language } = context;
  const { name, costType } = resource;
  const t = getTranslator(language);

  return prepareUtterances([
    resolveText(name, language),
    getDisplayService(resource, context).label,
    getRowStatusText(resource, now, language),
    costType ? { text: t(`resource.costTypes.${costType}`), language } : null,
  ]);
}
