import Dices from 'lucide-react-native/icons/dices';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import {
  attempt,
  Button,
  EmptyState,
  Header,
  IconButton,
  Loading,
  Screen,
  SegmentedControl,
  showMenu,
} from '@/components';
import { useLayout } from '@/hooks/use-layout';
import { AnimationGrid } from '../animate/components/animation-grid';
import { animations } from '../animate/store';
import { ExportsButton } from '../jobs/components/exports-button';
import { Findings } from './components/findings';
import { FractalGrid } from './components/fractal-grid';
import { LibraryTile } from './components/library-tile';
import { fractals } from './store';
import { useShownFractals, useStarters } from './use-library-screen';

const KINDS = ['Fractals', 'Animations'].map((label) => ({ value: label, label }));

function NoFractals({ starters, running }: ReturnType<typeof useStarters>) {
  const phase = fractals.useStore((state) => state.phase);
  if (phase === 'failed') {
    return (
      <EmptyState
        icon={TriangleAlert}
        title="The library could not be read"
        message="Nothing has been changed or deleted."
      >
        <Button label="Try again" variant="primary" onPress={() => attempt(fractals.load)} />
      </EmptyState>
    );
  }
  if (phase !== 'loaded') return <Loading label="Opening the library" />;
  return (
    <EmptyState
      icon={Flame}
      title="Create your first fractal"
      message="Start from a surprise, a script or a clean slate."
    >
      <View className="flex-row flex-wrap gap-2">
        {starters.map(({ label, icon, disabled, run }, index) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            {...(index === 0
              ? { variant: 'primary', size: 'bar', className: 'w-full' }
              : { className: 'grow basis-2/5' })}
            busy={running?.label === label}
            disabled={disabled}
            onPress={run}
          />
        ))}
      </View>
    </EmptyState>
  );
}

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
          <IconButton
            icon={Dices}
            label="New random fractal"
            disabled={starters[0].disabled}
            onPress={starters[0].run}
          />
        )}
        {shown.length > 0 && (
          <Button
            label="New"
            icon={Plus}
            variant="primary"
            size="pill"
            className="ml-1 mr-3"
            busy={running !== undefined}
            onPress={() => showMenu('New fractal', starters)}
          />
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
