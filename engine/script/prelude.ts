/**
 * Runs in the sandbox before the script, and gives it objects that forward every read, write and call to the host.
 * All are frozen, so that a misspelt property or a write to a copy is an error and not a silent nothing.
 */
export const PRELUDE = `(ask, write, nextRandom, reseed, memberKinds, globals) => {
  const { parse, stringify } = JSON;
  const references = new WeakMap();
  const objects = new Map();

  const encode = (value) =>
    stringify(value, (_, part) => {
      if (typeof part === 'number' && !Number.isFinite(part)) throw new RangeError(part + ' is not a usable number.');
      return references.get(part) ?? part;
    });
  const decode = (text) => parse(text, (_, part) => (part?.$kind ? objectFor(part) : Object.freeze(part)));
  const forward = (object, name, action, args) => decode(ask(encode([object, name, action, args])));

  const strictly = (kind) =>
    new Proxy({}, { set(_, name) { throw new Error('The ' + kind + ' has no property called "' + String(name) + '".'); } });
  const prototypes = {};
  for (const [kind, members] of Object.entries(parse(memberKinds))) {
    const prototype = (prototypes[kind] = Object.create(strictly(kind)));
    for (const [name, isMethod] of Object.entries(members)) {
      Object.defineProperty(prototype, name, isMethod
        ? { value(...args) { return forward(this, name, 'call', args); } }
        : { get() { return forward(this, name, 'get', []); }, set(value) { forward(this, name, 'set', [value]); } });
    }
  }

  function objectFor(reference) {
    const key = stringify(reference);
    if (!objects.has(key)) {
      objects.set(key, Object.freeze(Object.create(prototypes[reference.$kind])));
      references.set(objects.get(key), reference);
    }
    return objects.get(key);
  }

  const shown = (_, part) => (references.has(part) ? '[' + references.get(part).$kind + ']' : part);
  const text = (value) => (typeof value === 'object' && !(value instanceof Error) ? stringify(value, shown) : String(value));
  const print = (...values) => write(values.map(text).join(' '));
  const random = Object.freeze({
    next: nextRandom,
    between: (min, max) => min + nextRandom() * (max - min),
    whole: (min, max) => min + Math.floor(nextRandom() * (max - min + 1)),
    chance: (probability) => nextRandom() < probability,
    pick: (items) => items[Math.floor(nextRandom() * items.length)],
    seed: reseed,
  });
  Math.random = nextRandom;
  Object.assign(globalThis, decode(globals), { random, print, console: { log: print } });
}`;
