import { useState } from 'react';
import { Button, Card, counted, prompt, Sheet, Slider, Switch } from '@/components';
import type { Symmetry } from '@/flame/edits';
import { LIMITS } from '@/flame/schema';

function SymmetrySheet({ open, answer }: { open: boolean; answer(symmetry?: Symmetry): void }) {
  const [folds, setFolds] = useState(3);
  const [mirror, setMirror] = useState(false);
  const count = folds - 1 + Number(mirror);
  return (
    <Sheet open={open} title="Symmetry" size="fit" onClose={() => answer()}>
      <Card>
        <Slider
          whole
          label="Folds"
          value={folds}
          range={{ min: 1, max: 12 }}
          limits={LIMITS.transforms}
          onChange={setFolds}
          onCommit={setFolds}
        />
        <Switch label="Mirror" value={mirror} onChange={setMirror} />
      </Card>
      <Button
        size="bar"
        variant="primary"
        label={`Add ${counted(count, 'transform')}`}
        disabled={count === 0}
        onPress={() => answer({ folds, mirror })}
      />
    </Sheet>
  );
}

export const askForSymmetry = (): Promise<Symmetry | undefined> =>
  prompt((answer, open) => <SymmetrySheet open={open} answer={answer} />);
