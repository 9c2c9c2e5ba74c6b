import { isLocalResource } from '@/lib/catalog/resourceScope';
import type { Resource } from '@/lib/catalog/types';
import type { Language } from '@/lib/i18n/languages';
import { resolveText } from '@/lib/i18n/localizedText';

import { joinParts } from './list';
import {
  formatTextLine,
  getResourcePhone,
  getResourceTextNumber,
} from './resourceFields';

/** Escapes a text value as RFC 2426 requires. */
function escapeText(text = ''): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');
}

/** Returns the public contact details of `resource` as a vCard 3.0, which phone cameras read. */
export function formatVCard(resource: Resource, language: Language): string {
  const name = escapeText(resolveText(resource.name, language).text);
  const phone = getResourcePhone(resource);
  const textNumber = getResourceTextNumber(resource);
  const { street, city, state, zip, website } = resource;
  const address = [street, city, state, zip].map(escapeText).join(';');

  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${name};;;;`,
    `FN:${name}`,
    `ORG:${name}`,
    // Contact apps read a comma as a pause before the extension.
    phone &&
      `TEL;TYPE=WORK:${joinParts([phone.dialString, phone.extension], ',')}`,
    // Messaging apps offer a contact's mobile number.
    textNumber && `TEL;TYPE=CELL:${textNumber.dialString}`,
    isLocalResource(resource) && `ADR;TYPE=WORK:;;${address};`,
    website && `URL:${website}`,
    textNumber &&
      resource.textKeyword &&
      `NOTE:${escapeText(formatTextLine(resource, language))}`,
    'END:VCARD',
  ];
  return `${joinParts(lines, '\r\n')}\r\n`;
}
