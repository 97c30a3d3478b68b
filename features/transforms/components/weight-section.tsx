import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import { memo, useState } from 'react';
import { Banner, Card, IconButton, SegmentedControl, Slider, Text } from '@/components';
import { applyEdit, editing, onLayer, onTransform, useSession } from '@/features/editor/store';
import { clearXaos, setXaos, xaosTable } from '@/flame/edits';
import { LIMITS } from '@/flame/schema';
import { summarize } from '../transform-look';

const DIRECTIONS = [
  { value: 'To', label: 'To others' },
  { value: 'From', label: 'From others' },
] as const;

const XaosSlider = memo(function XaosSlider(props: { label: string; value: number; from: string; to: string }) {
  const { from, to, ...slider } = props;
  return (
    <Slider
      range={{ min: 0, max: 2 }}
      limits={LIMITS.xaos}
      {...slider}
      {...editing((value) => onLayer((layer) => setXaos(layer, from, to, value)))}
    />
  );
});

export function WeightSection() {
  const { layer, transform } = useSession(({ layer, transform }) => ({ layer, transform }));
  const [direction, setDirection] = useState<'To' | 'From'>('To');
  const { transforms } = layer;
  const own = transforms.findIndex((other) => other === transform);
  if (own < 0)
    return <Banner icon={Flag} tone="muted" message="The final transform has no weight: it follows every step." />;

  const { weight } = transforms[own];
  const share = weight / transforms.reduce((sum, other) => sum + other.weight, 0);
  const table = xaosTable(layer);
  const summaries = summarize(layer);
  const hasXaos = transforms.some(({ xaos }) => xaos);
  return (
    <>
      <Card>
        <Slider
          log
          label="Weight"
          value={weight}
          range={{ min: 0.01, max: 20 }}
          limits={LIMITS.weight}
          step={0.01}
          {...editing((value) => onTransform((old) => ({ ...old, weight: value })))}
        />
        <Text variant="caption" tone="muted">
          {Number((100 * share).toPrecision(2))}% of the layer’s weight
        </Text>
      </Card>
      <Card
        title="Xaos"
        caption="What may follow what"
        actions={
          hasXaos && <IconButton icon={Eraser} label="Clear all xaos" onPress={() => applyEdit(onLayer(clearXaos))} />
        }
      >
        <SegmentedControl label="Direction" options={DIRECTIONS} value={direction} onChange={setDirection} />
        {transforms.map(({ id }, other) => {
          const [from, to] = direction === 'To' ? [own, other] : [other, own];
          return (
            <XaosSlider
              key={id}
              label={`${direction} ${other + 1} · ${summaries[other].variation}`}
              value={table[from][to]}
              from={transforms[from].id}
              to={transforms[to].id}
            />
          );
        })}
      </Card>
    </>
  );
}
