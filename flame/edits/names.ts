import { Refusal } from '../refusal';
import { LIMITS } from '../schema';

export function checkedName(name: string): string {
  const trimmed = name.trim();
  const { min, max } = LIMITS.nameLength;
  if (trimmed.length < min || trimmed.length > max) throw new Refusal(`A name takes ${min} to ${max} characters.`);
  return trimmed;
}

/** Shortens the name where the suffix would not fit, never through the middle of a character. */
export const withSuffix = (name: string, suffix: string): string =>
  name.slice(0, LIMITS.nameLength.max - suffix.length).replace(/[\ud800-\udbff]$/, '') + suffix;
