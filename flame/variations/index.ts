import { Refusal } from '../refusal';
import { ANALYTIC } from './analytic';
import { ANGULAR } from './angular';
import { BLURS } from './blurs';
import { CUTS } from './cuts';
import type { VariationDefinition } from './definition';
import { RADIAL } from './radial';
import { ROOTS } from './roots';
import { SPATIAL } from './spatial';
import { TILINGS } from './tilings';
import { WAVES } from './waves';

export type { Parameter, VariationDefinition } from './definition';
export { FLAM3_VARIATIONS } from './flam3-names';

export const VARIATIONS: Readonly<Record<string, VariationDefinition>> = {
  ...RADIAL,
  ...ANGULAR,
  ...ROOTS,
  ...ANALYTIC,
  ...WAVES,
  ...CUTS,
  ...BLURS,
  ...TILINGS,
  ...SPATIAL,
};

export const VARIATION_NAMES: readonly string[] = Object.keys(VARIATIONS);

const KNOWN_NAMES = new Set(VARIATION_NAMES);

export const isVariationName = (name: string): boolean => KNOWN_NAMES.has(name);

export function variationNamed(name: string): VariationDefinition {
  if (!isVariationName(name)) throw new Refusal(`There is no variation called "${name}".`);
  return VARIATIONS[name];
}
