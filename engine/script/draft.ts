import { newFractal, newLayer } from '@/flame/defaults';
import { allTransforms, updateLayer, updateTransform } from '@/flame/edits';
import { indexOfId } from '@/flame/edits/lists';
import type { Fractal, Layer, Transform } from '@/flame/schema';
import { seededRandom, type Random } from '@/flame/seeded-random';
import type { ScriptRequest } from '../protocol/script';

/** The fractal that a script is working on. It stays outside the sandbox, which can change it only through edits. */
export class Draft {
  fractal: Fractal;
  random: Random;
  wantsFraming = false;
  readonly selectedLayerId: string;
  readonly library: Fractal[];
  readonly isNew: boolean;

  constructor({ subject, library, seed }: ScriptRequest) {
    this.random = seededRandom(seed);
    this.fractal = subject?.fractal ?? newFractal({ layers: [newLayer('2D', { transforms: [] })] });
    this.selectedLayerId = subject?.layerId ?? this.fractal.layers[0].id;
    this.library = library;
    this.isNew = !subject;
  }

  layer(id: string): Layer {
    return this.fractal.layers[indexOfId(this.fractal.layers, id, 'layer')];
  }

  transform(layerId: string, id: string): Transform {
    const transforms = allTransforms(this.layer(layerId));
    return transforms[indexOfId(transforms, id, 'transform')];
  }

  edit(edit: (fractal: Fractal) => Fractal): void {
    this.fractal = edit(this.fractal);
  }

  editLayer(id: string, edit: (layer: Layer) => Layer): void {
    this.fractal = updateLayer(this.fractal, id, edit);
  }

  editTransform(layerId: string, id: string, edit: (transform: Transform) => Transform): void {
    this.editLayer(layerId, (layer) => updateTransform(layer, id, edit));
  }
}
