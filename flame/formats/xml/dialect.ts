import type { Report } from '../report';
import type { Attributes } from './attributes';

/** Where the programs that write .flame give the same text different meanings. */
export interface Dialect {
  program: 'flam3' | 'Apophysis' | 'Fractorium' | 'JWildfire';
  /** Whether a flat variation passes z on. */
  carriesDepth: boolean;
  /** JWildfire's first releases wrote `rotate` in radians, counted the other way. */
  rotatesInRadians: boolean;
}

/** What every part of one flame is read with. */
export interface Reading {
  dialect: Dialect;
  report: Report;
}

const EARLY_JWILDFIRE = /^0\.1?\d \(/;

/** A flame that names no program, or an unknown one, is read as flam3 reads it. */
export function dialectOf(flame: Attributes): Dialect {
  const version = flame.text('version') ?? '';
  const saysItCarriesDepth = Boolean(flame.number('new_linear', 'preserve_z'));
  const rotatesInRadians = EARLY_JWILDFIRE.test(version);
  if (rotatesInRadians || /jwildfire|^\d\.\d+ \(/i.test(version)) {
    return { program: 'JWildfire', carriesDepth: saysItCarriesDepth, rotatesInRadians };
  }
  if (/apophysis/i.test(version)) return { program: 'Apophysis', carriesDepth: saysItCarriesDepth, rotatesInRadians };
  // FLAM3H writes its files for Fractorium.
  return { program: /^(ember|flam3h)-/i.test(version) ? 'Fractorium' : 'flam3', carriesDepth: true, rotatesInRadians };
}

/** flam3 raises a transform's opacity to this power, so that 0.5 counts as 0.1. */
export const OPACITY_EXPONENT = Math.log2(10);

/** Takes the rounding error off a converted value, so that it survives export and import unchanged. */
export const tidy = (value: number): number => Number(value.toPrecision(12)) + 0;
