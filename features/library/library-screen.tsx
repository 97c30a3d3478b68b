import Dices from 'lucide-react-native/icons/dices';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, Header, IconButton, Screen, SegmentedControl, showMenu } from '@/components';
import { useLayout } from '@/hooks/use-layout';
import { AnimationGrid } from '../animate/components/animation-grid';
import { animations } from '../animate/store';
import { ExportsButton } from '../jobs/components/exports-button';
import { Findings } from './components/findings';
import { FractalGrid } from './components/fractal-grid';
import { LibraryTile } from './components/library-tile';
import { NoFractals } from './components/no-fractals';
import { useShownFractals, useStarters } from './use-library-screen';

const KINDS = ['Fractals', 'Animations'].map((label) => ({ value: label, label }));

export function LibraryScreen() {
  const shown = useShownFractals();
  const { starters, running } = useStarters();
  const { columns } = useLayout();
  const hasAnimations = animations.useStore(({ records }) => records.size > 0);
  const [kind, setKind] = useState('Fractals');
  return (
    <Screen>
      <Header title="Library">
        <ExportsButton />
        {shown.length > 0 && (
          <>
            <IconButton
              icon={Dices}
              label="New random fractal"
              disabled={starters[0].disabled}
              onPress={starters[0].run}
            />
            <Button
              label="New"
              icon={Plus}
              variant="primary"
              size="pill"
              className="ml-1 mr-3"
              busy={running !== undefined}
              onPress={() => showMenu('New fractal', starters)}
            />
          </>
        )}
      </Header>
      <Findings />
      {hasAnimations && (
        <SegmentedControl label="Show" className="mx-5 my-1 max-w-sm" options={KINDS} value={kind} onChange={setKind} />
      )}
      {hasAnimations && kind === 'Animations' ? (
        <AnimationGrid />
      ) : shown.length > 0 ? (
        <FractalGrid items={shown} columns={columns} renderItem={(fractal) => <LibraryTile fractal={fractal} />} />
      ) : (
        <NoFractals starters={starters} running={running} />
      )}
    </Screen>
  );
}
