import { View } from 'react-native';
import { Badge, PictureTile, prompt, ScrollingGrid, Sheet } from '@/components';
import { STYLE_IDS, STYLES, type StyleId } from '@/flame/random';
import { engine } from '@/services/engine';
import { createRandom } from './create-random';
import { TILE_SIZE } from './tile-size';
import { useEngineResult } from './use-engine-result';

const examples = new Map<StyleId, string>();

async function drawExample(style: StyleId, signal: AbortSignal): Promise<string> {
  const { fractal } = await engine.call('random', { seed: STYLE_IDS.indexOf(style), style }, { signal });
  const { uri } = await engine.call('thumbnail', { fractal, ...TILE_SIZE, quality: 30 }, { signal });
  examples.set(style, uri);
  return uri;
}

let previous: Promise<unknown> = Promise.resolve();

/** One at a time, so that the first tiles fill at once. Drawn together, all would appear near the end. */
async function exampleOf(style: StyleId, signal: AbortSignal): Promise<string> {
  const kept = examples.get(style);
  if (kept) return kept;
  const draw = () => drawExample(style, signal);
  const example = previous.then(draw, draw);
  previous = example;
  return example;
}

function StyleTile({ style, onPress }: { style: StyleId; onPress(): void }) {
  const { name, dimension } = STYLES[style];
  const { result, busy } = useEngineResult(style, exampleOf);
  return (
    <PictureTile label={name} caption={name} uri={result} busy={busy} onPress={onPress}>
      {dimension === '3D' && (
        <View className="absolute left-1.5 top-1.5">
          <Badge label="3D" />
        </View>
      )}
    </PictureTile>
  );
}

export async function createInChosenStyle(): Promise<void> {
  const chosen = await prompt<StyleId | undefined>((answer, open) => (
    <Sheet open={open} title="Choose a style" onClose={() => answer(undefined)}>
      <ScrollingGrid
        items={STYLE_IDS}
        columns={3}
        keyOf={(style) => style}
        renderItem={(style) => <StyleTile style={style} onPress={() => answer(style)} />}
      />
    </Sheet>
  ));
  if (chosen) await createRandom(chosen);
}
