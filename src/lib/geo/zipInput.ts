import { z } from 'zod';

import { convertDigitsToAscii } from '@/lib/format/digits';
import { removeInvisibleCharacters } from '@/lib/format/userText';

import type { ZipLookup, ZipRecord } from './types';

/** Returns the five ASCII digits that `text` spells, or null. Never pads or truncates. */
export function parseZip(text: string): string | null {
  const zip = convertDigitsToAscii(removeInvisibleCharacters(text));
  return /^\d{5}$/.test(zip) ? zip : null;
}

/** Returns the schema of a ZIP field. Its issue message is 'zip_format' or 'zip_not_found'. */
export function createZipSchema(
  zipLookup: ZipLookup,
): z.ZodType<ZipRecord, string> {
  return z.string().transform((text, context) => {
    const zip = parseZip(text);
    if (zip === null) {
      context.addIssue({ code: 'custom', message: 'zip_format' });
      return z.NEVER;
    }

    const zipRecord = zipLookup.findByZip(zip);
    if (zipRecord === null) {
      context.addIssue({ code: 'custom', message: 'zip_not_found' });
      return z.NEVER;
    }
    return zipRecord;
  });
}
