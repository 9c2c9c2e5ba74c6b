import {
  createPhoneLink,
  createWebsiteLink,
  EMERGENCY_NUMBER,
  type HistoryWarning,
  type Link,
} from '@/components/links/links';
import { findPhones } from '@/lib/format/phone';
import { findGovernmentWebsite } from '@/lib/format/website';
import { formatStepParagraph } from '@/lib/guides/guideText';
import type { Guide, GuideStep } from '@/lib/guides/types';
import { mapLanguages } from '@/lib/i18n/languages';
import { hasSensitiveSubject } from '@/lib/privacy/sensitiveSubjects';

function createHistoryWarning({ texts }: Guide): HistoryWarning {
  const titles = mapLanguages((language) => texts[language]?.title);
  return {
    serviceName: { ...titles, en: texts.en.title },
    alternativeLink: null,
  };
}

/** Returns a link for each phone number in `step`, then one for its website. Omits 911 if `guide` has that button. */
export function listStepLinks(step: GuideStep, guide: Guide): Link[] {
  const paragraph = formatStepParagraph(step);
  const phoneLinks = findPhones(paragraph)
    .filter(
      ({ dialString }) =>
        dialString !== EMERGENCY_NUMBER || guide.action !== 'call_911',
    )
    .map((phone) => createPhoneLink(phone.dialString, phone.displayText));
  const website = findGovernmentWebsite(paragraph);
  const links = website
    ? [...phoneLinks, createWebsiteLink(website)]
    : phoneLinks;

  const historyWarning = hasSensitiveSubject(guide)
    ? createHistoryWarning(guide)
    : undefined;
  return links.map((link) => ({ ...link, historyWarning }));
}
