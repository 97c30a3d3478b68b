import { memo } from 'react';
import type { Fractal } from '@/flame/schema';
import { openEditor } from '../open-editor';
import { tileActions } from '../tile-actions';
import { FractalThumbnail } from './fractal-thumbnail';
import { LibraryCard } from './library-card';

export const LibraryTile = memo(function LibraryTile({ fractal }: { fractal: Fractal }) {
  return (
    <LibraryCard
      record={fractal}
      badge={fractal.dimension}
      actions={tileActions(fractal)}
      onOpen={() => openEditor(fractal.id)}
    >
      <FractalThumbnail fractal={fractal} className="w-full rounded-none" />
    </LibraryCard>
  );
});
