import { apollonian, hyperbolicTiling, sphericalGasket, splitsElliptic } from './circles';
import { discAndBubble, grandJulian, juliaSet } from './julians';
import { layered } from './layered';
import { cluster, spire } from './spatial';
import { blossom, fern, spiral, vortex } from './spirals';
import { gnarl, mandala, snowflake, wings } from './symmetric';
import { tiling } from './tilings';

export const STYLES = {
  grandJulian,
  spiral,
  blossom,
  vortex,
  mandala,
  splitsElliptic,
  sphericalGasket,
  discAndBubble,
  juliaSet,
  apollonian,
  hyperbolicTiling,
  snowflake,
  wings,
  gnarl,
  fern,
  tiling,
  layered,
  spire,
  cluster,
};

export type StyleId = keyof typeof STYLES;

export const STYLE_IDS = Object.keys(STYLES) as StyleId[];
