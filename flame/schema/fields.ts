import * as z from 'zod';
import { LIMITS, type Range } from './limits';

export const within = ({ min, max }: Range) => z.number().min(min).max(max);
export const wholeWithin = (range: Range) => within(range).int();
export const listOf = <Item extends z.ZodType>(item: Item, { min, max }: Range) => z.array(item).min(min).max(max);

/** Ids become file names, so they keep to nanoid's alphabet. */
export const idField = z.string().regex(/^[\w-]{1,64}$/, 'must be 1 to 64 letters, digits, "_" or "-"');
export const nameField = z.string().min(LIMITS.nameLength.min).max(LIMITS.nameLength.max);
export const timeField = z.iso.datetime();
export const unitField = within(LIMITS.unit);
export const numberField = within(LIMITS.number);
export const opaqueColorField = z.string().regex(/^#[0-9a-f]{6}$/i, 'must be a colour like #1a2b3c');

/** Written into every stored record. Raise it only together with a tested migration. */
export const FORMAT_VERSION = 1;
export const versionField = z.literal(FORMAT_VERSION);
