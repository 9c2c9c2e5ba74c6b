import { z } from 'zod';

import { mapLanguages } from '@/lib/i18n/languages';

/** Deletes each property of `fields` whose value is undefined, and returns `fields`. */
export function deleteUndefinedFields<Fields extends object>(
  fields: Fields,
): Fields {
  for (const key in fields) {
    if (fields[key] === undefined) {
      Reflect.deleteProperty(fields, key);
    }
  }
  return fields;
}

/** Returns a schema that yields undefined for any value that `schema` rejects. */
export function ignoreInvalid<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

/** Trimmed text that is not blank. */
export const textSchema = z.string().trim().min(1);

const translationsShape = mapLanguages(() => ignoreInvalid(textSchema));

/** Text in any of the app's languages. */
export const translationsSchema = z
  .object(translationsShape)
  .overwrite(deleteUndefinedFields);

export const localizedTextSchema = z
  .object({ ...translationsShape, en: textSchema })
  .overwrite(deleteUndefinedFields);

export const timestampSchema = z.union([
  z.iso.datetime({ offset: true, local: true }),
  z.iso.date(),
]);

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);
