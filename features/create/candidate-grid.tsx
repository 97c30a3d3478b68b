import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Banner, Grid, PictureTile } from '@/components';
import type { PictureTileProps } from '@/components/picture-grid';
import type { EngineResult } from './use-engine-result';

interface CandidateGridProps<Candidate> extends EngineResult<Candidate[]> {
  /** What one of them is called, such as "Variant". */
  noun: string;
  /** How many are on their way. */
  count: number;
  tileOf(candidate: Candidate, index: number): Omit<PictureTileProps, 'label'>;
}

/** Three columns of pictures to choose from. Old ones stay, dimmed and out of reach, until the new ones are ready. */
export function CandidateGrid<Candidate>({ noun, count, result, error, busy, tileOf }: CandidateGridProps<Candidate>) {
  if (error) return <Banner icon={TriangleAlert} message={error} />;
  const candidates: (Candidate | undefined)[] = result ?? Array.from({ length: count });
  return (
    <View role="radiogroup" aria-label={`${noun} pictures`} aria-busy={busy}>
      <Grid
        items={candidates}
        columns={3}
        renderItem={(candidate, index) => (
          <PictureTile
            label={`${noun} ${index + 1}`}
            selected={false}
            busy={!candidate}
            disabled={busy}
            {...(candidate && tileOf(candidate, index))}
          />
        )}
      />
    </View>
  );
}
