import type { Mark } from '../preview/scene';
import { handlesOf, planeCorners, type Figure } from './figure';

function outlines(figure: Figure, color: string, width: number, alpha: number, fillAlpha?: number): Mark[] {
  const [o, x, y, z] = planeCorners(figure);
  const faces = z
    ? [
        [o, x, z],
        [o, y, z],
        [o, x, y],
      ]
    : [[o, x, y]];
  return faces.map((points) => ({ kind: 'outline', points, color, width, alpha, fillAlpha }));
}

export const quietMarks = (figure: Figure, color: string): Mark[] => outlines(figure, color, 1.5, 0.9);

export function activeMarks(figure: Figure, color: string): Mark[] {
  const handles = handlesOf(figure);
  const [[, origin]] = handles;
  const knob = handles.find(([handle]) => handle === 'turn')?.[1];
  const stem: Mark[] = knob ? [{ kind: 'outline', points: [origin, knob], color, width: 1, alpha: 0.45 }] : [];
  return [
    ...stem,
    ...outlines(figure, color, 2, 1, 0.1),
    // O lies on top of a pile of handles, since it is the one that a finger takes.
    ...handles
      .reverse()
      .map(([glyph, at]): Mark => ({ kind: 'handle', at, glyph, color: glyph === 'turn' ? '#ffffff' : color })),
  ];
}
