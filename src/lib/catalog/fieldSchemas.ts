import { z } from 'zod';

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

export const translationSchema = ignoreInvalid(textSchema);

export const localizedTextSchema = z
  .object({ en: textSchema, es: translationSchema, ar: translationSchema })
  .overwrite(deleteUndefinedFields);

export const timestampSchema = z.union([
  z.iso.datetime({ offset: true, local: true }),
  z.iso.date(),
]);

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);
