import * as z from 'zod';
import { idField, nameField, timeField, versionField } from './fields';
import { LIMITS } from './limits';

export const scriptSchema = z.object({
  version: versionField,
  id: idField,
  name: nameField,
  source: z.string().max(LIMITS.scriptLength.max),
  kind: z.enum(['create', 'modify']),
  bundled: z.boolean(),
  updatedAt: timeField,
});

export type Script = z.infer<typeof scriptSchema>;
