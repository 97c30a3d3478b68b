import { newTransform } from '../../defaults';
import { isIdentity } from '../../edits';
import { identity, multiply } from '../../matrix';
import { LIMITS, type Transform } from '../../schema';
import type { Report } from '../report';
import type { Attributes } from './attributes';
import { OPACITY_EXPONENT, tidy, type Reading } from './dialect';
import { readVariations } from './read-variations';

/** The x, y and z rows and columns that each of JWildfire's planes acts on. */
const PLANES = [
  { prefix: '', axes: [0, 1] },
  { prefix: 'yz', axes: [1, 2] },
  { prefix: 'zx', axes: [0, 2] },
];

/** A 3×4 matrix. The planes turn the point one after another, and then their offsets are added. */
function readMatrix(attributes: Attributes, key: 'coefs' | 'post', report: Report): number[] {
  let matrix = identity('3D');
  const offsets = [0, 0, 0];
  for (const { prefix, axes } of PLANES) {
    const coefs = attributes.numbers(prefix + key, 6);
    if (!coefs) continue;
    const plane = identity('3D');
    axes.forEach((row, i) => {
      axes.forEach((column, j) => (plane[4 * row + column] = coefs[2 * j + i]));
      offsets[row] += coefs[4 + i];
    });
    matrix = multiply(
      plane.map((value) => report.clamped(key, value, LIMITS.number)),
      matrix,
    );
  }
  return matrix.map((value, i) => report.clamped(key, i % 4 === 3 ? offsets[i >> 2] : value + 0, LIMITS.number));
}

function readOpacity(attributes: Attributes, isFinal: boolean, { dialect, report }: Reading): number {
  const opacity = report.clamped('opacity', attributes.number('opacity') ?? 1, LIMITS.unit);
  const isHidden = attributes.text('plotmode')?.toLowerCase() === 'off';
  if (isFinal) return ['Apophysis', 'JWildfire'].includes(dialect.program) ? 1 : opacity;
  if (isHidden) return 0;
  return dialect.program === 'flam3' ? tidy(opacity ** OPACITY_EXPONENT) : opacity;
}

/** Whether JWildfire lets the transform change a point's colour. Ways other than the usual blend are reported. */
function blendsColor(attributes: Attributes, isFinal: boolean, { dialect, report }: Reading): boolean {
  const usual = isFinal && dialect.program === 'JWildfire' ? 'NONE' : 'DIFFUSION';
  const stated = attributes.text('color_type')?.toUpperCase() ?? 'UNSET';
  const type = stated === 'UNSET' ? usual : stated;
  if (!['NONE', 'DIFFUSION'].includes(type)) report.add('replaced', 'Ways of colouring became the usual blend', type);
  return type !== 'NONE';
}

/** With 3×4 matrices, and as many variations as the file has. `index` is its place in the file. */
export function readTransform(attributes: Attributes, index: number, isFinal: boolean, reading: Reading): Transform {
  const { report } = reading;
  const symmetry = attributes.number('symmetry') ?? 0;
  const speed = attributes.number('color_speed') ?? tidy((1 - symmetry) / 2);
  const post = readMatrix(attributes, 'post', report);
  return newTransform('3D', {
    // Old files give a second, unused colour coordinate.
    color: report.clamped('colour', attributes.numbers('color')?.[0] ?? index % 2, LIMITS.unit),
    colorSpeed: blendsColor(attributes, isFinal, reading) ? report.clamped('colour speed', speed, LIMITS.unit) : 0,
    opacity: readOpacity(attributes, isFinal, reading),
    rotates: (attributes.number('animate') ?? (symmetry > 0 ? 0 : 1)) !== 0 && !isFinal,
    affine: readMatrix(attributes, 'coefs', report),
    ...(isIdentity(post) ? {} : { post }),
    variations: readVariations(attributes, reading),
  });
}
