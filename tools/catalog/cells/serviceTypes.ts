import {
  getServiceTypeText,
  SERVICE_TYPE_IDS,
  type ServiceTypeId,
} from '@/lib/catalog/serviceTypes';
import { splitFoldedWords } from '@/lib/search/text/foldText';

import { createVocabulary } from '../text';
import { parseList } from './list';

function getLabel(serviceTypeId: ServiceTypeId): string {
  return getServiceTypeText(serviceTypeId, 'en').label;
}

const SERVICE_TYPES = createVocabulary(
  SERVICE_TYPE_IDS.map((id) => [id, [id, getLabel(id)]]),
);

/** Edit distance favors short ids, so a type that contains every word of `text` goes first. */
function suggestServiceType(text: string): ServiceTypeId | undefined {
  const words = splitFoldedWords(text);
  return (
    SERVICE_TYPE_IDS.find((id) => {
      const typeWords = splitFoldedWords(`${id} ${getLabel(id)}`);
      return words.every((word) => typeWords.includes(word));
    }) ?? SERVICE_TYPES.findClosestValue(text)
  );
}

export function parseServiceTypes(
  text: string,
): [ServiceTypeId, ...ServiceTypeId[]] {
  return parseList(
    text,
    SERVICE_TYPES.findValue,
    (itemText) =>
      `"${itemText}" is not a service type in docs/catalog-columns.md. Did you mean "${suggestServiceType(itemText)}"?`,
  );
}
