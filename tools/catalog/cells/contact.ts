import { parsePhone, parseTextNumber } from '@/lib/format/phone';
import { parseWebsite } from '@/lib/format/website';

import { CellError } from './cellError';

const SCIENTIFIC_NOTATION_PATTERN = /^\d[.,]?\d*E\+?\d+$/i;

const EMAIL_PATTERN = /^(?:https?:\/\/)?[^/]*@/i;

const WEBSITE_PATTERN =
  /^(https?:\/\/)?((?:[\p{L}\d-]+\.)+\p{L}{2,}(?::\d+)?)([/?#]\S*)?$/iu;

/** Returns an E.164 number or a short code, followed by ` ext. N` if there is an extension. */
export function parsePhoneCell(text: string): string {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new CellError(
      `Excel shortened the phone number to ${text}. Type it again with dashes, such as 312-555-0199.`,
    );
  }
  const phone = parsePhone(text.replace(/\(((?:ext|x)[^()]*)\)$/i, '$1'));
  if (!phone) {
    throw new CellError(
      `"${text}" is not a phone number. Write one number in digits with its area code, such as 312-555-0199 or 312-555-0199 ext. 212.`,
    );
  }
  return phone.extension
    ? `${phone.dialString} ext. ${phone.extension}`
    : phone.dialString;
}

/** Returns an E.164 number or a short code. */
export function parseTextNumberCell(text: string): string {
  const textNumber = parseTextNumber(text);
  if (!textNumber) {
    throw new CellError(
      `"${text}" is not a number that takes texts. Write one number, such as 312-555-0199 or 741741.`,
    );
  }
  return textNumber.dialString;
}

/** Returns an http or https URL. An address with no scheme gets https. */
export function parseWebsiteCell(text: string): string {
  if (EMAIL_PATTERN.test(text)) {
    throw new CellError(
      `"${text}" is an e-mail address. Write a website, such as www.example.org, or leave the cell empty.`,
    );
  }
  const [, scheme = 'https://', host, path] = WEBSITE_PATTERN.exec(text) ?? [];
  const website =
    host && parseWebsite(`${scheme}${host}`.toLowerCase() + (path ?? ''));
  if (!website) {
    throw new CellError(
      `"${text}" is not a website. Write out one address, such as www.example.org, or leave the cell empty.`,
    );
  }
  return website;
}
