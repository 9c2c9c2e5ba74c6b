import {
  getServiceTypeText,
  SERVICE_TYPE_IDS,
  type ServiceTypeId,
} from '@/lib/catalog/serviceTypes';
import { splitFoldedWords } from '@/lib/search/text/foldText';

import { createVocabulary } from '../text';
import { CellError } from './cellError';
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

function parseServiceType(text: string): ServiceTypeId {
  const serviceTypeId = SERVICE_TYPES.findValue(text);
  if (!serviceTypeId) {
    throw new CellError(
      `"${text}" is not a service type. Did you mean "${suggestServiceType(text)}"? Separate several with ";". docs/catalog.md lists them all.`,
    );
  }
  return serviceTypeId;
}

export function parseServiceTypes(
  text: string,
): [ServiceTypeId, ...ServiceTypeId[]] {
  return parseList(text, parseServiceType);
}
