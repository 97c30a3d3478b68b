import { formatColor } from '../../color';
import { DEFAULT_CAMERA, DEFAULT_RENDER } from '../../defaults';
import { Refusal } from '../../refusal';
import { clamp, LIMITS, type Camera, type Range, type RenderSettings } from '../../schema';
import type { Report } from '../report';
import type { Attributes } from './attributes';
import { tidy, type Reading } from './dialect';

export interface View {
  camera: Camera;
  render: RenderSettings;
  /** The layers need z mirrored: together with an opposite pitch, that stands for a negative perspective. */
  mirrorsDepth: boolean;
}

const degrees = (radians: number): number => tidy((radians * 180) / Math.PI);

/** Keeps the shape of the frame where it can. */
function fittedSize(size: number[], report: Report): { width: number; height: number } {
  const { min, max } = LIMITS.pixels;
  const factor = Math.min(max / Math.max(...size), Math.max(1, min / Math.min(...size)));
  const [width, height] = size.map((side) => clamp(Math.round(side * factor), LIMITS.pixels));
  if (width !== size[0] || height !== size[1]) {
    report.add('clamped', `The size ${size.join('×')} became ${width}×${height}`);
  }
  return { width, height };
}

function readBackground(flame: Attributes, report: Report): string {
  const plain = flame.numbers('background', 3) ?? [0, 0, 0];
  // JWildfire blends the colours of the centre and the four corners.
  const spots = ['cc', 'ul', 'ur', 'll', 'lr'].map((spot) => flame.numbers(`background_${spot}`, 3));
  const type = flame.text('background_type') ?? '';
  const blended = (type === 'GRADIENT_2X2' ? spots.slice(1) : spots).filter((spot) => spot !== undefined);
  const colors = type.startsWith('GRADIENT') && blended.length > 0 ? blended : [plain];
  if (flame.number('bg_transparency')) return 'transparent';
  if (new Set(colors.map(String)).size > 1) report.add('replaced', 'The graded background became one colour');
  return formatColor(colors[0].map((channel) => 255 * report.clamped('background', channel, LIMITS.unit)));
}

/** What is left out has flam3's default. */
function readRender(flame: Attributes, size: number[], { dialect, report }: Reading): RenderSettings {
  const setting = (absent: number, range: Range, ...keys: string[]): number =>
    report.clamped(keys[0].replace('_', ' '), flame.number(...keys) ?? absent, range);
  const radius = setting(9, LIMITS.densityRadius, 'estimator_radius', 'estimator');
  // Apophysis and JWildfire write the estimator's settings for flam3's sake, and draw without it.
  const estimates = Boolean(flame.number('enable_de')) || !['Apophysis', 'JWildfire'].includes(dialect.program);
  return {
    ...DEFAULT_RENDER,
    ...fittedSize(size, report),
    quality: Math.round(setting(LIMITS.quality.min, LIMITS.quality, 'quality')),
    gamma: setting(4, LIMITS.gamma, 'gamma'),
    gammaThreshold: setting(0.01, LIMITS.gammaThreshold, 'gamma_threshold'),
    brightness: setting(4, LIMITS.brightness, 'brightness'),
    vibrancy: setting(1, LIMITS.unit, 'vibrancy'),
    highlightPower: setting(-1, LIMITS.highlightPower, 'highlight_power'),
    background: readBackground(flame, report),
    supersample: Math.round(setting(1, LIMITS.supersample, 'supersample', 'oversample')),
    filterRadius: setting(0.5, LIMITS.filterRadius, 'filter'),
    densityRadius: estimates ? radius : 0,
    densityMinimum: setting(0, LIMITS.densityRadius, 'estimator_minimum'),
    densityCurve: setting(0.4, LIMITS.densityCurve, 'estimator_curve'),
  };
}

function readRotation(flame: Attributes, { dialect }: Reading): number {
  const [rotate, angle] = [flame.number('rotate'), flame.number('angle')];
  if (rotate !== undefined) return dialect.rotatesInRadians ? degrees(-rotate) : rotate;
  return dialect.program === 'Apophysis' ? degrees(-(angle ?? 0)) : 0;
}

export function readView(flame: Attributes, reading: Reading): View {
  const { report } = reading;
  const size = flame.numbers('size', 2) ?? [100, 100];
  const pixelsPerUnit =
    (flame.number('scale') ?? 50) * 2 ** (flame.number('zoom') ?? 0) * (flame.number('cam_zoom') ?? 1);
  if (!(Math.min(...size, pixelsPerUnit) > 0)) throw new Refusal('its size and scale must be above 0.');
  const [centerX, centerY] = flame.numbers('center', 2) ?? [0, 0];
  const eyeDistance = flame.number('cam_dist');
  const nearness = flame.number('cam_persp', 'cam_perspective') ?? (eyeDistance ? 1 / eyeDistance : 0);
  const side = nearness < 0 ? -1 : 1;
  const strength = report.clamped('perspective', Math.abs(nearness), { min: 0, max: 1 / LIMITS.distance.min });
  const distance = Math.min(DEFAULT_CAMERA.distance, 1 / strength);
  const number = (label: string, value: number): number => report.clamped(label, value + 0, LIMITS.number);
  const camera = {
    centerX: number('centre', centerX),
    centerY: number('centre', centerY),
    centerZ: number('height', side * (flame.number('cam_zpos') ?? 0)),
    scale: report.clamped('scale', tidy(pixelsPerUnit / Math.min(...size)), LIMITS.scale),
    rotate: number('rotation', readRotation(flame, reading)),
    yaw: number('yaw', degrees(-(flame.number('cam_yaw') ?? 0))),
    pitch: number('pitch', degrees(side * (flame.number('cam_pitch') ?? 0))),
    distance: tidy(distance),
    perspective: tidy(strength * distance),
  };
  return { camera, render: readRender(flame, size, reading), mirrorsDepth: side < 0 };
}
