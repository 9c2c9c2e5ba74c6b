import { z } from 'zod';

import { countCharacters, normalizeUserText } from '@/lib/format/userText';

export const MAX_LABEL_LENGTH = 60;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_LOCATION_NAME_LENGTH = 40;

/** Returns a schema that normalizes a text field. Its issue message is 'empty' or 'too_long'. */
function createTextSchema(minLength: 0 | 1, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeUserText)
    .min(minLength, 'empty')
    .refine((text) => countCharacters(text) <= maxLength, 'too_long');
}

export const labelSchema = createTextSchema(0, MAX_LABEL_LENGTH);
export const noteTextSchema = createTextSchema(1, MAX_NOTE_LENGTH);
export const locationNameSchema = createTextSchema(1, MAX_LOCATION_NAME_LENGTH);
