import * as z from 'zod';
import { Refusal } from '@/flame/refusal';
import { API } from './api';
import type { Draft } from './draft';
import { KINDS, referenceSchema } from './members';

/** Far above the largest palette, which is the most that the API takes. */
const LONGEST_REQUEST = 100_000;

const requestSchema = z.tuple([referenceSchema, z.string(), z.enum(['get', 'set', 'call']), z.array(z.unknown())]);

/** For each kind of object, whether each member is a method. */
export function describeMembers(draft: Draft): Record<string, Record<string, boolean>> {
  const describe = (members: object) =>
    Object.fromEntries(Object.entries(members).map(([name, member]) => [name, typeof member === 'function']));
  return Object.fromEntries(KINDS.map((kind) => [kind, describe(API[kind](draft))]));
}

/** Answers one read, write or call from the sandbox. Both ways it is JSON. */
export function answerRequest(draft: Draft, text: string): string {
  if (text.length > LONGEST_REQUEST) throw new Refusal('That value is too large for a fractal.');
  const request = requestSchema.safeParse(JSON.parse(text));
  if (!request.success) throw new Refusal('Call a method on its object, as in layer.addTransform().');
  const [reference, name, action, args] = request.data;
  const members = API[reference.$kind](draft, ...reference.$ids);
  const member = Object.hasOwn(members, name) ? members[name] : undefined;
  try {
    if (!member) throw new Refusal(`a ${reference.$kind} has no such member`);
    if (typeof member === 'function') return JSON.stringify(member(...args) ?? reference);
    if (action === 'get') return JSON.stringify(member.get());
    if (!member.set) throw new Refusal('cannot be assigned');
    member.set(args[0]);
    return 'null';
  } catch (error) {
    throw new Refusal(`${name}: ${(error as Error).message}`);
  }
}
