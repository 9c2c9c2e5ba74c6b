import type { Resource } from '@/lib/catalog/types';

import type { RowReader } from './rowReader';
import {
  parsePhoneCell,
  parseTextInstruction,
  parseTextNumberCell,
} from '../cells/contact';

type PhoneFields = Pick<Resource, 'phone' | 'textNumber' | 'textKeyword'>;

/** Reads the voice number and the text line, which the `phone` cell can also hold. */
export function readPhoneFields(row: RowReader): PhoneFields {
  const phoneCell = row.readCell<PhoneFields>(
    'phone',
    (text) => parseTextInstruction(text) ?? { phone: parsePhoneCell(text) },
  );
  const textNumber =
    row.readCell('text_number', parseTextNumberCell) ?? phoneCell?.textNumber;
  const textKeyword = row.readText('text_keyword') ?? phoneCell?.textKeyword;
  if (textKeyword && !textNumber && !row.hasValue('text_number')) {
    row.reportProblem(
      'text_number',
      'The cell is empty, but text_keyword is filled in. Add the number that people send the keyword to.',
    );
  }
  return { phone: phoneCell?.phone, textNumber, textKeyword };
}
