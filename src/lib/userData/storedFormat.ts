import { z } from 'zod';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.int(), data: z.unknown() });

/** Returns `data` as `schema` parses it. Otherwise marks the stored value as corrupt and returns `fallback`. */
export type ReadField = <Field>(
  schema: z.ZodType<Field>,
  data: unknown,
  fallback: NoInfer<Field>,
) => Field;

/** Describes the value under one storage key. */
export interface StoredFormat<Value> {
  key: string;
  defaultValue: Value;
  /** Returns the readable parts of `data`, with defaults for the rest. */
  readData: (data: unknown, readField: ReadField) => Value;
}

export type StoredValueStatus = 'valid' | 'corrupt' | 'newer_format';

export function parseEnvelope(
  text: string,
): z.output<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data: value });
}

/** Returns all that is readable in `text`, which is null for a missing key. Never throws. */
export function parseStoredValue<Value>(
  text: string | null,
  format: StoredFormat<Value>,
): { value: Value; status: StoredValueStatus } {
  if (text === null) {
    return { value: format.defaultValue, status: 'valid' };
  }
  const envelope = parseEnvelope(text);
  if (envelope === null) {
    return { value: format.defaultValue, status: 'corrupt' };
  }

  let invalidFieldCount = 0;
  const value = format.readData(envelope.data, (schema, data, fallback) => {
    const result = schema.safeParse(data);
    if (result.success) {
      return result.data;
    }
    invalidFieldCount += 1;
    return fallback;
  });

  if (envelope.formatVersion > FORMAT_VERSION) {
    return { value, status: 'newer_format' };
  }
  return { value, status: invalidFieldCount === 0 ? 'valid' : 'corrupt' };
}
