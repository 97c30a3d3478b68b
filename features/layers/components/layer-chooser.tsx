import { useState } from 'react';
import { Button, Card, counted, prompt, Sheet, Switch } from '@/components';
import { View } from 'react-native';
import type { Fractal } from '@/flame/schema';
import { describeLayer } from '../describe-layer';
import { LayerPicture } from './layer-picture';

interface LayerChooserProps {
  source: Fractal;
  open: boolean;
  answer(ids: string[]): void;
}

function LayerChooser({ source, open, answer }: LayerChooserProps) {
  const [ids, setIds] = useState(source.layers.map(({ id }) => id));
  return (
    <Sheet open={open} title={`Layers of ${source.name}`} size="fit" onClose={() => answer([])}>
      <Card>
        {[...source.layers].reverse().map((layer) => (
          <View key={layer.id} className="flex-row items-center gap-3">
            <LayerPicture fractal={source} layer={layer} />
            <View className="flex-1">
              <Switch
                label={layer.name}
                caption={describeLayer(layer)}
                value={ids.includes(layer.id)}
                onChange={(on) => setIds(on ? [...ids, layer.id] : ids.filter((id) => id !== layer.id))}
              />
            </View>
          </View>
        ))}
      </Card>
      <Button
        size="bar"
        variant="primary"
        label={`Copy ${counted(ids.length, 'layer')}`}
        disabled={ids.length === 0}
        onPress={() => answer(ids)}
      />
    </Sheet>
  );
}

/** Resolves with no ids if the user backs out. It does not ask about a fractal with one layer. */
export async function chooseLayers(source: Fractal): Promise<string[]> {
  if (source.layers.length === 1) return [source.layers[0].id];
  return prompt((answer, open) => <LayerChooser source={source} open={open} answer={answer} />);
}
