import { FORMAT_VERSION, type Script } from '@/flame/schema';
import { CREATING_SCRIPTS } from './creating';
import { FURTHER_CREATING_SCRIPTS } from './creating-further';
import { TWEAKING_SCRIPTS } from './tweaking';

const bundle = (kind: Script['kind'], sources: Record<string, string>): Script[] =>
  Object.entries(sources).map(([name, source], index) => ({
    version: FORMAT_VERSION,
    id: `bundled-${kind}-${index}`,
    name,
    source,
    kind,
    bundled: true,
    updatedAt: new Date(0).toISOString(),
  }));

export const BUNDLED_SCRIPTS = [
  ...bundle('modify', TWEAKING_SCRIPTS),
  ...bundle('create', { ...CREATING_SCRIPTS, ...FURTHER_CREATING_SCRIPTS }),
];

/** What a new script starts as. */
export const STARTING_SOURCES: Record<Script['kind'], string> = {
  create: `// Build the fractal, starting from
// one empty layer.
for (let i = 0; i < 3; i++) {
  layer
    .addTransform({
      color: i / 2,
      variations: {
        linear: 0.8,
        swirl: 0.2,
      },
    })
    .scale(0.6)
    .rotate(random.between(0, 360))
    .move(
      random.between(-1, 1),
      random.between(-1, 1),
    );
}
fractal.autoFrame();
`,
  modify: `// "fractal" is the open fractal, and
// "layer" its selected layer.
for (const t of layer.transforms) {
  t.rotate(5);
}
`,
};
