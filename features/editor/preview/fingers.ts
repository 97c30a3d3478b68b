import type { ViewMove } from '@/flame/edits';
import { NO_MOVE, pivoted } from './view-matrix';

interface Touch {
  id: number;
  x: number;
  y: number;
}

/** One gesture on the preview so far. */
export interface Fingers {
  touches: Touch[];
  move: ViewMove;
  isTap: boolean;
  /** Degrees turned that have not been applied. Once it is null, every turn is. */
  slack: number | null;
}

export const NO_FINGERS: Fingers = { touches: [], move: NO_MOVE, isTap: true, slack: 0 };

const TAP_SLOP = 5;
/** Two fingers always turn a little while they pinch. Less than this is not meant. */
const TWIST_SLOP = 12;

/** Keeps what is under each of the first two fingers under it. Fingers may land and lift along the way. */
export function followFingers(last: Fingers, touches: Touch[]): Fingers {
  'worklet';
  const paths = touches.flatMap((to) => last.touches.filter(({ id }) => id === to.id).map((from) => ({ from, to })));
  if (paths.length === 0) return { ...last, touches };
  const [a, b = a] = paths;
  const [x, y] = [(a.to.x + b.to.x) / 2, (a.to.y + b.to.y) / 2];
  const shifted = {
    ...last.move,
    x: last.move.x + x - (a.from.x + b.from.x) / 2,
    y: last.move.y + y - (a.from.y + b.from.y) / 2,
  };
  const [fromX, fromY, toX, toY] = [b.from.x - a.from.x, b.from.y - a.from.y, b.to.x - a.to.x, b.to.y - a.to.y];
  const zoom = Math.max(1, Math.hypot(toX, toY)) / Math.max(1, Math.hypot(fromX, fromY));
  const degrees = (Math.atan2(fromX * toY - fromY * toX, fromX * toX + fromY * toY) * 180) / Math.PI;
  const slack = last.slack !== null && Math.abs(last.slack + degrees) < TWIST_SLOP ? last.slack + degrees : null;
  const move = pivoted(shifted, [x, y], zoom, last.slack === null ? degrees : 0);
  return { touches, move, slack, isTap: last.isTap && Math.hypot(move.x, move.y) < TAP_SLOP };
}
