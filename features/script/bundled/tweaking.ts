export const TWEAKING_SCRIPTS = {
  'Fresh colours': `// A new palette for the fractal, and
// for each layer that has one of its
// own.
const name = random.pick(
  palettes.names,
);
fractal.palette = name;
print('Palette:', name);

for (const each of fractal.layers) {
  if (each.palette)
    each.palette = palettes.shiftHue(
      name,
      random.between(-40, 40),
    );
}
`,

  Kaleidoscope: `// Mirrors every layer into wedges,
// with a juliascope at the end of its
// final transform.
const wedges = 2 * random.whole(2, 5);
const turn = random.between(0, 360);

for (const each of fractal.layers) {
  if (each.isSubFlame) continue;
  const final =
    each.final ??
    each.setFinal().rotate(turn);
  final.setVariation(
    'juliascope',
    1,
    {
      power: wedges,
      dist: wedges * 0.6,
    },
    'post',
  );
}

print(wedges, 'wedges');
fractal.autoFrame();
`,

  'Glass marble': `// Shows every layer through a fisheye
// lens, added at the end of its final
// transform.
const { centerX, centerY, scale } =
  fractal.camera;
const zoom =
  scale * random.between(3, 5);

for (const each of fractal.layers) {
  if (each.isSubFlame) continue;
  const final =
    each.final ??
    each
      .setFinal()
      .scale(zoom)
      .move(
        -centerX * zoom,
        -centerY * zoom,
      );
  final.setVariation(
    'fisheye',
    random.between(0.8, 1.2),
    {},
    'post',
  );
}

fractal.autoFrame();
`,

  Echoes: `// Smaller, turned copies of "layer",
// the one selected in the Editor, each
// further round the colour wheel.
const turn = random.between(15, 60);
let echo = layer;

for (let i = 1; i <= 3; i++) {
  echo = echo
    .duplicate()
    .scale(0.62)
    .rotate(turn);
  echo.name = \`Echo \${i}\`;
  echo.palette = palettes.shiftHue(
    echo.palette ?? fractal.palette,
    30,
  );
}
`,

  'Add a twist': `// Gives each transform a touch of the
// same variation. Heavy transforms
// repeat most often, so they get the
// least.
const name = random.pick([
  'swirl',
  'sinusoidal',
  'bubble',
  'eyefish',
  'horseshoe',
]);
const total = layer.transforms.reduce(
  (sum, t) => sum + t.weight,
  0,
);

for (const t of layer.transforms) {
  const amount =
    random.between(0.05, 0.2) *
    (1.05 - t.weight / total);
  t.setVariation(name, amount);
}

print('Added', name);
fractal.autoFrame();
`,

  'Shake it up': `// A small super variant of every
// layer. Raise the strength, up to 1,
// for more.
const strength = 0.2;

for (const each of fractal.layers) {
  if (!each.isSubFlame)
    each.mutate(strength);
}

fractal.autoFrame();
`,

  'Tangle the paths': `// Xaos sets how likely each transform
// is to follow another. The shape
// stays, but its light and colour
// move.
for (const from of layer.transforms) {
  // A hidden one leads to its linked
  // partner.
  if (from.opacity === 0) continue;
  for (const to of layer.transforms) {
    from.setXaos(
      to,
      random.pick([0.3, 1, 1, 3]),
    );
  }
}
`,
};
