import { View } from 'react-native';
import { formatNumber, prompt, Row, ScrollArea, Sheet } from '@/components';
import { currentSelection, selectTransform } from '@/features/editor/store';
import { allTransforms } from '@/flame/edits';
import type { Transform } from '@/flame/schema';
import { transformColor, transformName } from '../transform-look';

const numbers = (values: number[]): string => values.map(formatNumber).join('  ');

function describe({ weight, color, affine, post, variations }: Transform, isFinal: boolean): string {
  return [
    variations.map(({ name, amount }) => `${name} ${formatNumber(amount)}`).join(', ') || 'No variations',
    `${isFinal ? 'Colour' : `Weight ${formatNumber(weight)}, colour`} ${formatNumber(color)}`,
    `Affine ${numbers(affine)}`,
    ...(post ? [`Post ${numbers(post)}`] : []),
  ].join('\n');
}

/** Every transform of the selected layer with its numbers, to compare with a tutorial. Tapping one selects it. */
export function showTransformList(): Promise<void> {
  const { layer, transform: selected } = currentSelection();
  return prompt((close, open) => (
    <Sheet open={open} title={`Transforms of ${layer.name}`} size="form" onClose={close}>
      <ScrollArea className="gap-2">
        {allTransforms(layer).map((transform) => (
          <Row
            key={transform.id}
            label={transformName(layer, transform)}
            caption={describe(transform, transform === layer.finalTransform)}
            leading={
              <View className="h-3 w-3 rounded-full" style={{ backgroundColor: transformColor(layer, transform) }} />
            }
            className={`rounded-xl border bg-tile px-3.5 py-1.5 ${transform === selected ? 'border-primary' : 'border-transparent'}`}
            onPress={() => {
              selectTransform(transform.id);
              close();
            }}
          />
        ))}
      </ScrollArea>
    </Sheet>
  ));
}
