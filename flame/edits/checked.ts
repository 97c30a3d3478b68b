import type * as z from 'zod';
import { parseRecord } from '../schema';

/** Returns the value itself, not the schema's copy: unchanged parts keep their identity, which spares redrawing. */
export function checked<Value>(schema: z.ZodType<Value>, value: Value): Value {
  parseRecord(schema, value);
  return value;
}
