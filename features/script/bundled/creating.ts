export const CREATING_SCRIPTS = {
  'Polygon gasket': `// Each transform shrinks the whole
// picture towards one corner of a
// polygon.
const corners = random.whole(3, 8);
const size =
  1 /
    (1 +
      1 /
        Math.sin(Math.PI / corners)) +
  0.04;

for (let i = 0; i < corners; i++) {
  const angle =
    (2 * Math.PI * i) / corners;
  layer
    .addTransform({
      color: i / (corners - 1),
    })
    .scale(size)
    .move(
      Math.sin(angle),
      -Math.cos(angle),
    );
}

// One more copy fills the middle.
layer
  .addTransform({ color: 0.5 })
  .scale(1.2 - 2 * size)
  .rotate(180);

fractal.name = \`Gasket of \${corners}\`;
fractal.palette = random.pick(
  palettes.names,
);
fractal.autoFrame();
`,

  'Double spiral': `// A heavy transform turns and shrinks
// a little at a time. Its low colour
// speed spreads the palette along the
// arms.
layer
  .addTransform({
    weight: 12,
    color: 1,
    colorSpeed: 0.06,
  })
  .rotate(
    180 + random.between(12, 24),
  )
  .scale(0.945);

// A light one puts a small copy on
// the rim.
layer
  .addTransform({
    weight: 1,
    color: 0,
  })
  .rotate(random.between(0, 360))
  .scale(random.between(0.22, 0.3))
  .move(1, 0);

fractal.name = 'Double Spiral';
fractal.palette = palettes.random();
fractal.autoFrame();
`,

  'Grand julian': `// A soft core, rings around it, and
// one julian that turns it all inside
// out.
const arms = random.whole(3, 6);

layer.addTransform({
  color: 0,
  colorSpeed: 1,
  variations: { blur: 0.3 },
});

for (const radius of [0.42, 0.56]) {
  const power =
    arms * random.whole(2, 4);
  layer
    .addTransform({
      color: random.next(),
      variations: {},
    })
    .setVariation('julian', radius, {
      power,
      dist: -1,
    })
    .move(
      random.between(0.2, 0.5),
      0,
    );
}

layer
  .addTransform({
    weight: 4,
    color: 1,
    colorSpeed: 0.3,
    variations: {},
  })
  .setVariation('julian', 1, {
    power: arms,
    dist: -1,
  })
  .rotate(random.between(0, 360))
  .move(0.5, 0);

// The final transform bends only what
// is drawn. This one keeps it within
// a disc.
layer
  .setFinal({
    variations: { hemisphere: 1 },
  })
  .scale(0.6);

fractal.name = 'Grand Julian';
fractal.palette = random.pick(
  palettes.names,
);
fractal.autoFrame();
`,

  'Barnsley fern': `// Matrices typed in full. [a, b, c,
// d, e, f] gives x' = ax + by + c, y'
// = dx + ey + f.
const sway = random.between(
  0.02,
  0.07,
);
const parts = [
  {
    weight: 1,
    affine: [0, 0, 0, 0, 0.16, 0],
  },
  {
    weight: 85,
    affine: [
      0.85,
      sway,
      0,
      -sway,
      0.85,
      1.6,
    ],
  },
  {
    weight: 7,
    affine: [
      0.2, -0.26, 0, 0.23, 0.22, 1.6,
    ],
  },
  {
    weight: 7,
    affine: [
      -0.15, 0.28, 0, 0.26, 0.24,
      0.44,
    ],
  },
];

parts.forEach((part, i) => {
  const isStem = i === 1;
  layer.addTransform({
    ...part,
    color: isStem ? 1 : 0,
    colorSpeed: isStem ? 0.12 : 0.6,
  });
});

fractal.name = 'Barnsley Fern';
fractal.palette = [
  '#0c8f45',
  '#6fd63a',
  '#fff3a0',
];
fractal.camera.rotate = 180; // y points down
fractal.autoFrame();
`,
};
