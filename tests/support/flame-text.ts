import { readFractals } from '@/flame/formats';

/** Entry i is rgb(i, 255 − i, 64). */
export const RAMP = Array.from({ length: 256 }, (_, i) => Buffer.from([i, 255 - i, 64]).toString('hex')).join('');
export const RAMP_PALETTE = `<palette count="256" format="RGB">\n${RAMP.replace(/.{48}/g, '$&\n')}</palette>`;

export const xform = (attributes = 'linear="1"', coefs = '0.5 0 0 0.5 0 0') =>
  `<xform weight="1" ${attributes} coefs="${coefs}"/>`;

const SIERPINSKI = [
  xform('color="0" linear="1"', '0.5 0 0 0.5 -0.5 0.5'),
  xform('color="0.5" linear="1"', '0.5 0 0 0.5 0.5 0.5'),
  xform('color="1" linear="1"', '0.5 0 0 0.5 0 -0.5'),
].join('\n');

export function flameText({ name = 'Gasket', head = '', body = SIERPINSKI, palette = RAMP_PALETTE } = {}) {
  return `<flame name="${name}" size="200 100" scale="40" quality="50" ${head}>\n${body}\n${palette}\n</flame>\n`;
}

/** The first fractal of a file, its first layer's parts, and its report as lines. */
export function imported(input) {
  const { fractal, report } = readFractals(input, 'File')[0].read();
  return { fractal, ...fractal.layers[0], palette: fractal.palette, report: report.map(({ text }) => text) };
}

/** A fractal without what differs from one import to the next. */
export function artOf(fractal) {
  const stored = ['id', 'createdAt', 'updatedAt', 'thumbnailUri'];
  return JSON.parse(JSON.stringify(fractal, (key, value) => (stored.includes(key) ? undefined : value)));
}
