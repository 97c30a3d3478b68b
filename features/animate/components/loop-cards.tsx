import CirclePause from 'lucide-react-native/icons/circle-pause';
import Layers from 'lucide-react-native/icons/layers';
import Palette from 'lucide-react-native/icons/palette';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { Banner, Card, Icon } from '@/components';
import { leadingVariation, transformColor, transformName } from '@/features/transforms/transform-look';
import { loopMoves, turnKey, turnsOf } from '@/flame/animation';
import { allTransforms } from '@/flame/edits';
import type { Animation, Layer, Loop, Transform } from '@/flame/schema';
import { setFields } from '../store';
import { TurnsRow } from './turns-row';

export function LoopCards({ animation: { id, loop, clips } }: { animation: Animation }) {
  const fractal = clips[0].keyframes[0].fractalSnapshot;
  const layers = fractal.layers.filter(({ visible }) => visible);
  const setLoop = (fields: Partial<Loop>): boolean => setFields(id, { loop: { ...loop, ...fields } });
  const turning = (layer: Layer, transform?: Transform) => ({
    turns: turnsOf(loop, layer, transform),
    onChange: (turns: number) => setLoop({ turns: { ...loop.turns, [turnKey(layer, transform)]: turns } }),
  });

  return (
    <>
      {!loopMoves(fractal, loop) && <Banner icon={CirclePause} message="Nothing moves yet. Give something a turn." />}
      {layers.map((layer, index) => (
        <Card
          key={layer.id}
          title={layers.length > 1 ? layer.name : 'Transforms'}
          caption="Turns in each loop"
          fold={index === 0 ? 'open' : 'closed'}
        >
          {layer.subFlameRef && (
            <TurnsRow label="Sub-flame" leading={<Icon as={Layers} size={18} />} {...turning(layer)} />
          )}
          {allTransforms(layer).map((transform) => (
            <TurnsRow
              key={transform.id}
              label={transformName(layer, transform)}
              caption={leadingVariation(transform)}
              leading={
                <View
                  className="mx-1 h-2.5 w-2.5 rounded-full"
                  style={{ backgroundColor: transformColor(layer, transform) }}
                />
              }
              {...turning(layer, transform)}
            />
          ))}
        </Card>
      ))}
      <Card>
        <TurnsRow
          label="Palette"
          leading={<Icon as={Palette} size={18} />}
          turns={loop.paletteTurns}
          onChange={(paletteTurns) => setLoop({ paletteTurns })}
        />
        <TurnsRow
          label="Camera"
          leading={<Icon as={Video} size={18} />}
          turns={loop.cameraTurns}
          onChange={(cameraTurns) => setLoop({ cameraTurns })}
        />
      </Card>
    </>
  );
}
