export const FURTHER_CREATING_SCRIPTS = {
  'Layered flower': `// Three layers, each with its own
// palette.
function drawPetals(target, angle) {
  target
    .addTransform({
      weight: 20,
      color: 1,
      colorSpeed: 0.05,
    })
    .rotate(angle)
    .scale(0.97);
  // pre_blur and bubble make a rimmed
  // disc, and the post matrix
  // stretches it.
  target.addTransform({
    weight: 1,
    colorSpeed: 1,
    variations: {
      pre_blur: 3,
      bubble: 1,
    },
    post: [
      0.35,
      0,
      1,
      0,
      random.between(0.12, 0.22),
      0,
    ],
  });
}

const colors = palettes.random();
const layers = [
  layer,
  fractal.addLayer(),
  fractal.addLayer(),
];

layers.forEach((each, i) => {
  drawPetals(
    each,
    random.pick([137.5, 99.5, 78]),
  );
  each.scale(0.6 ** i);
  each.palette = palettes.shiftHue(
    colors,
    40 * i,
  );
});

fractal.name = 'Layered Flower';
fractal.autoFrame();
`,

  'Leaves of glass': `// elliptic folds the plane into a
// band, and splits cuts it open along
// the middle.
layer
  .addTransform({
    color: 0,
    variations: {},
  })
  .setVariation('splits', 1, {
    x: random.between(0.8, 1.1),
    y: 0,
  })
  .rotate(90);

layer
  .addTransform({
    weight: 0.8,
    color: 1,
    colorSpeed: 0.3,
    variations: { elliptic: 1 },
  })
  .scale(random.between(1.2, 1.8))
  .rotate(
    random.pick([0, 15, 30, 90]),
  );

layer
  .setFinal({
    variations: { hemisphere: 1 },
  })
  .scale(0.6);

fractal.name = 'Leaves of Glass';
fractal.palette = random.pick(
  palettes.names,
);
fractal.autoFrame();
`,

  'Pyramid in 3D': `// In 3D a matrix has three rows of
// four.
fractal.make3D();

const sides = random.whole(3, 5);
const towards = (x, y, z, s) => [
  s,
  0,
  0,
  x,
  0,
  s,
  0,
  y,
  0,
  0,
  s,
  z,
];

for (let i = 0; i < sides; i++) {
  const angle =
    (2 * Math.PI * i) / sides;
  const affine = towards(
    Math.cos(angle),
    Math.sin(angle),
    0,
    0.6 - sides / 25,
  );
  layer.addTransform({
    affine,
    color: (0.6 * i) / sides,
  });
}
layer.addTransform({
  affine: towards(0, 0, 1.3, 0.5),
  color: 1,
});

fractal.camera.pitch = 65;
fractal.camera.yaw = random.between(
  0,
  360,
);
fractal.camera.perspective = 0.3;

fractal.name = 'Pyramid';
fractal.palette = random.pick(
  palettes.names,
);
fractal.autoFrame();
`,
};
