import fc from 'fast-check';

import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { createListedResource } from '@/lib/catalog/listedResource';
import { isLocalResource } from '@/lib/catalog/resourceScope';
import { LANGUAGES } from '@/lib/i18n/languages';
import { acceptedResourceArbitrary } from '@test/factories/arbitraries';

import { createDirectionsUrls } from './directionsUrls';
import { formatDistance } from './distance';
import { createReportUrl } from './reportUrl';
import { listResourceFields } from './resourceFields';
import { formatSource } from './resourceText';
import { createRowUtterances } from './rowUtterances';
import { formatShareText } from './shareText';
import { createCardUtterance, formatCardMeaning } from './showCardText';
import { createResourceUtterances } from './utterances';
import { formatVCard } from './vCard';

const ORIGIN = { lat: 41.88, lon: -87.63, state: 'IL' };
const NOW = new Date('2026-12-10T12:00:00Z');
const FILTER = { categoryIds: ['education'], serviceTypeIds: [] };
const REPORT = {
  editorEmail: 'editor@publisher.example',
  reason: 'other',
  catalogVersion: 5,
};

function runFormatters(resource, language) {
  return [
    listResourceFields(resource, language),
    formatSource(resource, language),
    createRowUtterances(
      resource,
      { filter: FILTER, categories: DEFAULT_CATEGORIES, language },
      NOW,
    ),
    formatDistance(createListedResource(resource, ORIGIN), {
      style: 'long',
      isOriginApproximate: false,
      language,
    }),
    formatShareText([resource], language),
    formatVCard(resource, language),
    formatCardMeaning(language, resource, language),
    createCardUtterance(language, resource),
    createResourceUtterances(resource, language, NOW),
    createReportUrl({ ...REPORT, resource }),
    isLocalResource(resource) &&
      createDirectionsUrls(resource, 'transit', 'android'),
  ];
}

it('formats any accepted record without an error or a placeholder value', () => {
  fc.assert(
    fc.property(
      acceptedResourceArbitrary,
      fc.constantFrom(...LANGUAGES),
      (resource, language) => {
        const outputs = runFormatters(resource, language);

        expect(JSON.stringify(outputs)).not.toMatch(/undefined|NaN|\[object/);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
