import { Picture } from '@/components';
import { useSmallPicture } from '@/features/editor/use-small-picture';
import type { Fractal } from '@/flame/schema';

const PICTURES = {
  small: { width: 144, height: 144, quality: 30 },
  tile: { width: 320, height: 320, quality: 20 },
};

interface SnapshotPictureProps {
  snapshot: Fractal;
  size: keyof typeof PICTURES;
  className: string;
}

export function SnapshotPicture({ snapshot, size, className }: SnapshotPictureProps) {
  return <Picture uri={useSmallPicture(snapshot, PICTURES[size])} className={className} />;
}
