/** Decides which attributes that were not read would have changed the picture, and reports those. */
import type { Report } from '../report';
import type { Attribute, Attributes } from './attributes';

/** Credits, editor state, and settings for another program's renderer or animations. */
const BOOKKEEPING = new RegExp(
  `^(${[
    'name|nick|url|notes|id|gen|brood|parents|genebank|time|plugins|var_order',
    'passes|batches|sub_batch_size|fuse|rand_range|temporal_.*|motion_exponent|frame|frame_count|fps',
    'interpolation.*|palette_interpolation|hsv_rgb_palette_blend|flam3h_(rip|f3c|hsv)|source_colors',
    'grad_edit_.*|gradienteditor.*|zbuffer_.*|ai_post_.*|post_optix_.*|antialias_.*|material.*',
    'filter_(type|indicator|sharpness|low_density)',
    // These only shape a feature that another attribute switches on, and that one is reported.
    'cam_dof_.*|cam_[xyz]focus|blur_curve|post_blur_(fade|falloff)|post_symmetry_(?!type).*|mod_.*_speed',
  ].join('|')})$`,
);

/** The value at which a setting does nothing, where that is not 0 or "none". */
const NEUTRAL = new Map<string, string | number>([
  ...['var_color', 'contrast', 'saturation', 'fg_opacity', 'density'].map((key) => [key, 1] as const),
  ...['red', 'green', 'blue'].map((channel) => [`balancing_${channel}`, 1] as const),
  ['filter_shape', 'gaussian'],
  ['filter_kernel', 'gaussian'],
  ['color_type', 'diffusion'],
]);

/** Colour curves are lists of points, which change nothing while they lie on the diagonal. */
function isStraight(curve: string, numbersPerPoint: number): boolean {
  const numbers = curve.split(/\s+/).map(Number);
  return numbers.every((x, index) => index % numbersPerPoint !== 0 || x === numbers[index + 1]);
}

export function hasEffect({ key, value }: Attribute): boolean {
  if (value === '' || BOOKKEEPING.test(key)) return false;
  if (key === 'curves' || key.endsWith('_curve')) return !isStraight(value, key === 'curves' ? 3 : 2);
  const neutral = NEUTRAL.get(key);
  if (neutral !== undefined) return neutral !== (typeof neutral === 'number' ? Number(value) : value.toLowerCase());
  return Number(value) !== 0 && !/^(none|off|false)$/i.test(value);
}

export const reportSetting = (name: string, report: Report): void =>
  report.add('dropped', 'Settings that the app lacks were left out', name);

export function reportLeftovers(attributes: Attributes, report: Report): void {
  for (const { name } of attributes.rest().filter(hasEffect)) reportSetting(name, report);
}
