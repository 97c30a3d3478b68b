import Dices from 'lucide-react-native/icons/dices';
import Dna from 'lucide-react-native/icons/dna';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Open from 'lucide-react-native/icons/square-arrow-out-up-right';
import { useTransition } from 'react';
import { View } from 'react-native';
import { attempt, Badge, Button, EmptyState, ScrollArea, SegmentedControl, Slider } from '@/components';
import { CHILD_COUNT } from '@/engine/protocol';
import { CandidateGrid } from '@/features/create/candidate-grid';
import { push } from '@/features/navigation/routes';
import { LIMITS, type Fractal } from '@/flame/schema';
import { LayerPicks } from './components/layer-picks';
import { ParentButton } from './components/parent-button';
import { useBreedingMode } from './use-breeding-mode';
import { useChildren } from './use-children';
import { addRandomPartner, PARENT_NAMES, useParents } from './use-parents';

const MODES = [
  { value: 'alternate', label: 'Alternate' },
  { value: 'interpolate', label: 'Interpolate' },
  { value: 'splice', label: 'Splice' },
  { value: 'mix', label: 'Random mix' },
] as const;

function Breeder({ a, b, choose }: { a: Fractal; b: Fractal; choose(side: number): void }) {
  const { mode, setKind, setT, toggleLayer } = useBreedingMode(a, b);
  const { children, selected, select, saved, save, more } = useChildren(a, b, mode);
  const savedId = selected && saved.get(selected);

  const footer = (
    <View className="flex-row gap-2">
      <Button label="Six more" icon={RefreshCw} onPress={more} />
      {savedId ? (
        <Button
          label="Open child"
          icon={Open}
          variant="primary"
          className="flex-1"
          onPress={() => push('Editor', { fractalId: savedId })}
        />
      ) : (
        <Button
          label="Save child"
          icon={Plus}
          variant="primary"
          className="flex-1"
          disabled={!selected}
          busy={savedId === null}
          onPress={() => selected && attempt(() => save(selected))}
        />
      )}
    </View>
  );

  return (
    <ScrollArea footer={footer} className="gap-2 pb-1">
      <View className="flex-row gap-2">
        {[a, b].map((parent, side) => (
          <ParentButton key={side} role={PARENT_NAMES[side]} fractal={parent} onPress={() => choose(side)} />
        ))}
      </View>
      <SegmentedControl label="Mode" options={MODES} value={mode.kind} onChange={setKind} />
      {mode.kind === 'interpolate' && (
        <Slider label="From A to B" range={LIMITS.unit} limits={LIMITS.unit} value={mode.t} onCommit={setT} />
      )}
      {mode.kind === 'splice' && (
        <View>
          {[a, b].map((parent, side) => (
            <LayerPicks
              key={side}
              role={PARENT_NAMES[side]}
              parent={parent}
              isPicked={(id) => mode.layerIds[side].includes(id)}
              onToggle={(id) => toggleLayer(parent, id)}
            />
          ))}
        </View>
      )}
      <CandidateGrid
        noun="Child"
        count={CHILD_COUNT}
        {...children}
        tileOf={(child) => ({
          uri: child.uri,
          selected: child === selected,
          onPress: () => select(child),
          children: (
            <View className="absolute bottom-1.5 left-1.5 flex-row gap-1">
              {child.t !== undefined && <Badge label={child.t.toFixed(2)} />}
              {saved.get(child) ? <Badge label="Saved" /> : null}
            </View>
          ),
        })}
      />
    </ScrollArea>
  );
}

export function BreederPanel() {
  const { a, b, choose } = useParents();
  const [adding, startAdding] = useTransition();
  if (a && b) return <Breeder a={a} b={b} choose={choose} />;
  return (
    <EmptyState icon={Dna} title="Breeding takes two" message="Add a second fractal to the library.">
      <Button
        label="Add a random partner"
        icon={Dices}
        variant="primary"
        busy={adding}
        onPress={() => startAdding(() => attempt(addRandomPartner))}
      />
    </EmptyState>
  );
}
