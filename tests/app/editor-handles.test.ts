import fc from 'fast-check';
import { dragged, handleAt, handlesOf, onScreen } from '@/features/editor/handles/figure';
import { cameraAfter, stageFor } from '@/features/editor/preview/stage';
import { chain, moveMatrix, NO_MOVE, pivoted } from '@/features/editor/preview/view-matrix';
import { planeToPixels, spaceToPlane } from '@/flame/camera';
import { DEFAULT_CAMERA } from '@/flame/defaults';
import { angleOf, sizeOf } from '@/flame/edits';
import { applyFlat, identity, toSpatial } from '@/flame/matrix';

const SEEDED = { seed: 3, numRuns: 80 };
const VIEWPORT = { width: 360, height: 250 };
const OUTPUT = { width: 900, height: 1600 };
const decimal = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const near = (values) => values.map((value) => expect.closeTo(value, 6));
const cameras = fc
  .record({ centerX: decimal(-3, 3), centerY: decimal(-3, 3), scale: decimal(0.05, 30), rotate: decimal(-180, 180) })
  .map((fields) => ({ ...DEFAULT_CAMERA, ...fields }));
const offsets = fc.tuple(decimal(-80, 80), decimal(-80, 80));
const screenOf = (figure, handle) => onScreen(figure, handlesOf(figure).find(([name]) => name === handle)[1]);
const flat = (matrix, camera = DEFAULT_CAMERA) => ({
  matrix,
  toPlane: identity('2D'),
  planeToScreen: stageFor(camera, { width: 1, height: 1 }, { width: 416, height: 416 }).planeToScreen,
});

test('the frame shows exactly what the export shows', () => {
  const check = (camera, shrink) => {
    const { frame, planeToScreen } = stageFor(camera, OUTPUT, VIEWPORT, shrink);
    const [x, y] = applyFlat(planeToScreen, 0.3, -0.7);
    const [exportX, exportY] = applyFlat(planeToPixels(camera, OUTPUT), 0.3, -0.7);
    const inFrame = [(x - frame.x) / frame.width, (y - frame.y) / frame.height];
    expect(inFrame).toEqual(near([exportX / OUTPUT.width, exportY / OUTPUT.height]));
  };
  fc.assert(fc.property(cameras, decimal(0.1, 1), check), SEEDED);
});

test('the picture does not jump when a pinch becomes the camera', () => {
  const check = (camera, pivot, zoom, degrees) => {
    const stage = stageFor(camera, OUTPUT, VIEWPORT);
    const move = pivoted({ ...NO_MOVE, x: 12, y: -5 }, pivot, zoom, degrees);
    const committed = stageFor(cameraAfter(stage, move), OUTPUT, VIEWPORT).planeToScreen;
    expect(committed).toEqual(near(chain(moveMatrix(move), stage.planeToScreen)));
  };
  fc.assert(fc.property(cameras, offsets, decimal(0.3, 3), decimal(-90, 90), check), SEEDED);
});

test.each([
  ['a triangle on a mirrored, sheared layer', [0.5, 0.1, 0.2, -0.2, 0.7, 0.4], [-1.5, 0.3, 0.2, 0.1, 0.8, -1]],
  [
    'a tetrahedron',
    toSpatial([0.5, 0.1, 0.2, -0.2, 0.7, 0.4]),
    spaceToPlane({ ...DEFAULT_CAMERA, yaw: 30, pitch: 60 }),
  ],
])('each corner of %s stays under the finger at any pan, zoom and rotation', (_, matrix, toPlane) => {
  const check = (camera, [x, y], corner) => {
    const figure = { matrix, toPlane, planeToScreen: stageFor(camera, OUTPUT, VIEWPORT).planeToScreen };
    const from = screenOf(figure, corner);
    const to = [from[0] + x, from[1] + y];
    expect(screenOf({ ...figure, matrix: dragged(figure, corner, from, to, false) }, corner)).toEqual(near(to));
  };
  const corners = fc.constantFrom('O', 'X', 'Y', ...(matrix.length === 12 ? ['Z'] : []));
  fc.assert(fc.property(cameras, offsets, corners, check), SEEDED);
});

// In these, one unit is 100 points and the origin is at 208, 208.
test('the knob rotates and scales about the origin corner', () => {
  expect(dragged(flat([1, 0, 0.5, 0, 1, 0]), 'turn', [338, 288], [218, 248], false)).toEqual(
    near([0, -0.5, 0.5, 0.5, 0, 0]),
  );
});

test('snapping lands on round numbers and on steps of 15°', () => {
  const figure = flat([1, 0, 0.03, 0, 1, 0]);
  expect(dragged(figure, 'O', [211, 208], [240, 139], true)).toEqual([1, 0, 0.3, 0, 1, -0.7]);
  const turned = dragged(figure, 'turn', [291, 288], [225, 288], true);
  expect([angleOf(turned), sizeOf(turned)]).toEqual(near([30, 0.7]));
});

test('a finger takes the nearest handle, the body, or nothing; and a tiny triangle can still be enlarged', () => {
  const large = flat(identity('2D'));
  const taken = [
    [300, 200],
    [210, 320],
    [245, 245],
    [290, 290],
    [100, 100],
  ].map((point) => handleAt(large, point));
  expect(taken).toEqual(['X', 'Y', 'O', 'turn', undefined]);
  const tiny = flat([0.01, 0, 0, 0, 0.01, 0]);
  expect([handleAt(tiny, [214, 208]), handleAt(tiny, screenOf(tiny, 'turn'))]).toEqual(['O', 'turn']);
});
