import Images from 'lucide-react-native/icons/images';
import { EmptyState, PictureTile, prompt, Sheet } from '@/components';
import type { Fractal } from '@/flame/schema';
import { FractalGrid } from './components/fractal-grid';
import { fractals } from './store';
import { useThumbnail } from './use-thumbnail';

interface Choice {
  title: string;
  /** Gets the ring and the tick. */
  selectedId?: string;
  /** Is left out. */
  excludedId?: string;
}

function Tile({ fractal, ...tile }: { fractal: Fractal; selected: boolean; onPress(): void }) {
  return <PictureTile label={fractal.name} caption={fractal.name} uri={useThumbnail(fractal).uri} {...tile} />;
}

function Choices({ selectedId, excludedId, onPick }: Choice & { onPick(fractal: Fractal): void }) {
  const items = fractals.useAll().filter(({ id }) => id !== excludedId);
  if (items.length === 0) {
    return (
      <EmptyState icon={Images} title="Nothing to choose yet" message="Make another fractal in the Library first." />
    );
  }
  return (
    <FractalGrid
      items={items}
      columns={3}
      renderItem={(fractal) => (
        <Tile fractal={fractal} selected={fractal.id === selectedId} onPress={() => onPick(fractal)} />
      )}
    />
  );
}

/** Lets the user choose a library fractal. Resolves with undefined if they close the sheet. */
export function pickFractal(choice: Choice): Promise<Fractal | undefined> {
  return prompt<Fractal | undefined>((answer, open) => (
    <Sheet open={open} title={choice.title} onClose={() => answer(undefined)}>
      <Choices {...choice} onPick={answer} />
    </Sheet>
  ));
}
