export const CREATING_SCRIPTS = {
  'Polygon gasket': `// Each transform shrinks the whole picture
// towards one corner of a polygon.
const corners = random.whole(3, 8);
const size = 1 / (1 + 1 / Math.sin(Math.PI / corners)) + 0.04;

for (let i = 0; i < corners; i++) {
  const angle = (2 * Math.PI * i) / corners;
  layer
    .addTransform({ color: i / (corners - 1) })
    .scale(size)
    .move(Math.sin(angle), -Math.cos(angle));
}

// One more copy fills the middle.
layer.addTransform({ color: 0.5 }).scale(0.95 - 1.5 * size).rotate(180);

fractal.name = \`Gasket of \${corners}\`;
fractal.palette = random.pick(palettes.names);
fractal.autoFrame();
`,

  'Double spiral': `// A heavy transform turns and shrinks a
// little at a time. Its low colour speed
// spreads the palette along the arms.
layer
  .addTransform({ weight: 12, color: 1, colorSpeed: 0.06 })
  .rotate(180 + random.between(12, 24))
  .scale(0.945);

// A light one puts a small copy on the rim.
layer
  .addTransform({ weight: 1, color: 0 })
  .rotate(random.between(0, 360))
  .scale(random.between(0.22, 0.3))
  .move(1, 0);

fractal.name = 'Double Spiral';
fractal.palette = palettes.random();
fractal.autoFrame();
`,

  'Grand julian': `// A soft core, rings around it, and one
// julian that turns it all inside out.
const arms = random.whole(3, 6);

layer.addTransform({ color: 0, colorSpeed: 1, variations: { blur: 0.3 } });

for (const radius of [0.42, 0.56]) {
  const power = arms * random.whole(2, 4);
  layer
    .addTransform({ color: random.next(), variations: {} })
    .setVariation('julian', radius, { power, dist: -1 })
    .move(random.between(0.2, 0.5), 0);
}

layer
  .addTransform({ weight: 4, color: 1, colorSpeed: 0.3, variations: {} })
  .setVariation('julian', 1, { power: arms, dist: -1 })
  .rotate(random.between(0, 360))
  .move(0.5, 0);

// The final transform bends only what is
// drawn. This one keeps it within a disc.
layer.setFinal({ variations: { hemisphere: 1 } }).scale(0.6);

fractal.name = 'Grand Julian';
fractal.palette = random.pick(palettes.names);
fractal.autoFrame();
`,

  'Barnsley fern': `// Matrices typed in full. [a, b, c, d, e, f]
// gives x' = ax + by + c, y' = dx + ey + f.
const sway = random.between(0.02, 0.07);
const parts = [
  { weight: 1, affine: [0, 0, 0, 0, 0.16, 0] },
  { weight: 85, affine: [0.85, sway, 0, -sway, 0.85, 1.6] },
  { weight: 7, affine: [0.2, -0.26, 0, 0.23, 0.22, 1.6] },
  { weight: 7, affine: [-0.15, 0.28, 0, 0.26, 0.24, 0.44] },
];

parts.forEach((part, i) => {
  const isStem = i === 1;
  layer.addTransform({ ...part, color: isStem ? 1 : 0, colorSpeed: isStem ? 0.12 : 0.6 });
});

fractal.name = 'Barnsley Fern';
fractal.palette = ['#0c8f45', '#6fd63a', '#fff3a0'];
fractal.camera.rotate = 180; // y points down
fractal.autoFrame();
`,

  'Layered flower': `// Three layers, each with its own palette.
function drawPetals(target, angle) {
  target
    .addTransform({ weight: 20, color: 1, colorSpeed: 0.05 })
    .rotate(angle)
    .scale(0.97);
  // pre_blur and bubble make a rimmed disc,
  // and the post matrix stretches it.
  target.addTransform({
    weight: 1,
    colorSpeed: 1,
    variations: { pre_blur: 3, bubble: 1 },
    post: [0.35, 0, 1, 0, random.between(0.12, 0.22), 0],
  });
}

const colors = palettes.random();
const layers = [layer, fractal.addLayer(), fractal.addLayer()];

layers.forEach((each, i) => {
  drawPetals(each, random.pick([137.5, 99.5, 78]));
  each.scale(0.6 ** i);
  each.palette = palettes.shiftHue(colors, 40 * i);
});

fractal.name = 'Layered Flower';
fractal.autoFrame();
`,

  'Leaves of glass': `// elliptic folds the plane into a band, and
// splits cuts it open along the middle.
layer
  .addTransform({ color: 0, variations: {} })
  .setVariation('splits', 1, { x: random.between(0.8, 1.1), y: 0 })
  .rotate(90);

layer
  .addTransform({ weight: 0.8, color: 1, colorSpeed: 0.3, variations: { elliptic: 1 } })
  .scale(random.between(1.2, 1.8))
  .rotate(random.pick([0, 15, 30, 90]));

layer.setFinal({ variations: { hemisphere: 1 } }).scale(0.6);

fractal.name = 'Leaves of Glass';
fractal.palette = random.pick(palettes.names);
fractal.autoFrame();
`,

  'Pyramid in 3D': `// In 3D a matrix has three rows of four.
fractal.make3D();

const sides = random.whole(3, 5);
const towards = (x, y, z, s) => [s, 0, 0, x, 0, s, 0, y, 0, 0, s, z];

for (let i = 0; i < sides; i++) {
  const angle = (2 * Math.PI * i) / sides;
  const affine = towards(Math.cos(angle), Math.sin(angle), 0, 0.6 - sides / 25);
  layer.addTransform({ affine, color: (0.6 * i) / sides });
}
layer.addTransform({ affine: towards(0, 0, 1.3, 0.5), color: 1 });

fractal.camera.pitch = 65;
fractal.camera.yaw = random.between(0, 360);
fractal.camera.perspective = 0.3;

fractal.name = 'Pyramid';
fractal.palette = random.pick(palettes.names);
fractal.autoFrame();
`,
};
