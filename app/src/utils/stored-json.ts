import type {z} from 'zod';

/** Null for a value that is absent, damaged or of another shape. */
export function parseStored<Value>(
  schema: z.ZodType<Value>,
  text: string | null,
): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
