/** How files spell variations, their stages and their parameters. */
import type { Stage } from '../../schema';
import { VARIATION_NAMES, variationNamed } from '../../variations';

const ALIASES = {
  bwraps2: 'bwraps',
  bwraps7: 'bwraps',
  circleblur: 'blur_circle',
  zscale_wf: 'zscale',
  ztranslate_wf: 'ztranslate',
};

const BY_SPELLING = new Map([
  ...VARIATION_NAMES.map((name) => [name.toLowerCase(), name] as const),
  ...Object.entries(ALIASES),
]);

export interface StagedName {
  name: string;
  stage: Stage;
}

/** Takes a spelling in lower case. */
export function variationSpelled(spelling: string): StagedName | undefined {
  const name = BY_SPELLING.get(spelling === 'pre_gaussian_blur' ? 'pre_blur' : spelling);
  if (name) return { name, stage: variationNamed(name).stage };
  const [, stage, rest] = /^(pre|post)_(.*)$/.exec(spelling) ?? [];
  const staged = BY_SPELLING.get(rest);
  return staged ? { name: staged, stage: stage as Stage } : undefined;
}

/** Undefined for `blur` at the pre stage, since `pre_blur` means the gaussian one. */
export function spellingOf({ name, stage }: StagedName): string | undefined {
  if (name === 'pre_blur' || name === 'gaussian_blur') {
    return { pre: 'pre_blur', main: 'gaussian_blur', post: 'post_gaussian_blur' }[stage];
  }
  if (name === 'blur' && stage === 'pre') return undefined;
  return stage === 'main' || stage === variationNamed(name).stage ? name : `${stage}_${name}`;
}

export function parameterSpellings(spelling: string, parameter: string): string[] {
  const usual = `${spelling}_${parameter}`;
  if (spelling === 'mobius') return [usual, parameter];
  return spelling === 'oscilloscope' ? [usual, `oscope_${parameter}`] : [usual];
}

/** In files, a staged zscale multiplies z by its amount. Here it adds amount·z, so the two differ by 1. */
export const amountOffset = ({ name, stage }: StagedName): number => (name === 'zscale' && stage !== 'main' ? 1 : 0);
