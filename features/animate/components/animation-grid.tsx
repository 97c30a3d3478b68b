import { memo } from 'react';
import { View } from 'react-native';
import { Badge, ScrollingGrid } from '@/components';
import { formatDuration } from '@/features/jobs/format';
import { LibraryCard } from '@/features/library/components/library-card';
import { durationOf } from '@/flame/animation';
import type { Animation } from '@/flame/schema';
import { useLayout } from '@/hooks/use-layout';
import { animationActions, openAnimation } from '../actions';
import { animations } from '../store';
import { SnapshotPicture } from './snapshot-picture';

function badgeOf(animation: Animation): string {
  const basicKind = animation.motion === 'loop' ? 'Loop' : 'Morph';
  return `${animation.mode === 'sequence' ? 'Sequence' : basicKind} · ${formatDuration(durationOf(animation))}`;
}

const Tile = memo(function Tile({ animation }: { animation: Animation }) {
  const { status, progress, clips } = animation;
  const news = { draft: '', done: '', failed: 'Export failed', rendering: `Exporting ${Math.round(100 * progress)}%` };
  return (
    <LibraryCard
      record={animation}
      badge={badgeOf(animation)}
      actions={animationActions(animation)}
      onOpen={() => openAnimation(animation)}
    >
      <View>
        <SnapshotPicture snapshot={clips[0].keyframes[0].fractalSnapshot} size="tile" className="w-full rounded-none" />
        {news[status] ? (
          <View className="absolute bottom-2 left-2">
            <Badge label={news[status]} />
          </View>
        ) : null}
      </View>
    </LibraryCard>
  );
});

/** The Library's animations and sequences. */
export function AnimationGrid() {
  return (
    <ScrollingGrid
      items={animations.useAll()}
      columns={useLayout().columns}
      keyOf={({ id }) => id}
      renderItem={(animation) => <Tile animation={animation} />}
    />
  );
}
