import fc from 'fast-check';
import { showError } from '@/components';
import {
  applyEdit,
  cancelEdit,
  commitEdit,
  currentSelection,
  onLayer,
  openDocument,
  previewEdit,
  redo,
  selectTransform,
  undo,
} from '@/features/editor/store';
import { libraryDocument } from '@/features/editor/library-document';
import { artOf } from '@/features/editor/store/document';
import { addFractal, fractals, renameFractal } from '@/features/library/store';
import { blankFractal } from '@/flame/defaults';
import { addSubFlame, addTransform, deleteTransform, setCamera } from '@/flame/edits';
import { fractalSchema, parseRecord } from '@/flame/schema';
import { editRuns, toEdit } from '../support/random-edits';

jest.mock('@/components', () => ({ showError: jest.fn() }));

const panTo = (centerX) => (fractal) => setCamera(fractal, { centerX });
const centerX = () => currentSelection().fractal.camera.centerX;
const lastRefusal = () => showError.mock.lastCall[0].message;
const repeat = (times, action) => Array.from({ length: times }, (_, index) => action(index));

async function openNew(name = 'A') {
  const { id } = await addFractal({ ...blankFractal(), name });
  openDocument(libraryDocument(id));
  return id;
}

afterEach(() => fractals.flush());

test('any run of edits stays valid, undoes to the start and redoes to the end', async () => {
  const check = async (steps) => {
    const id = await openNew();
    const start = artOf(fractals.get(id));
    steps.forEach((step) => applyEdit(toEdit(step)));
    const end = artOf(parseRecord(fractalSchema, fractals.get(id)));
    repeat(steps.length, undo);
    expect(artOf(fractals.get(id))).toEqual(start);
    repeat(steps.length, redo);
    expect(artOf(fractals.get(id))).toEqual(end);
  };
  await fc.assert(fc.asyncProperty(editRuns, check), { seed: 11, numRuns: 8 });
});

test('undo holds the last 100 steps', async () => {
  await openNew();
  repeat(130, (index) => applyEdit(panTo(index + 1)));
  repeat(200, undo);
  expect(centerX()).toBe(30);
});

test('a gesture is one step, and nothing is written until it ends', async () => {
  const id = await openNew();
  repeat(20, (index) => previewEdit(panTo(index + 1)));
  expect([centerX(), fractals.get(id).camera.centerX]).toEqual([20, 0]);
  commitEdit();
  expect(fractals.get(id).camera.centerX).toBe(20);
  previewEdit(panTo(99));
  cancelEdit();
  expect(centerX()).toBe(20);
  undo();
  expect(centerX()).toBe(0);
});

test('an edit that changes nothing, or breaks the schema, makes no step', async () => {
  await openNew();
  expect(applyEdit(panTo(0))).toBe(true);
  expect(applyEdit(onLayer((layer) => ({ ...layer, opacity: 2 })))).toBe(false);
  expect(lastRefusal()).toContain('opacity');
  expect(currentSelection().history.past).toEqual([]);
});

test('the selection goes to what was added, and to the neighbour of what was deleted', async () => {
  await openNew();
  const place = () => currentSelection().layer.transforms.indexOf(currentSelection().transform);
  applyEdit(onLayer((layer) => addTransform(layer)));
  expect(place()).toBe(3);
  const { id } = currentSelection().layer.transforms[1];
  selectTransform(id);
  applyEdit(onLayer((layer) => deleteTransform(layer, id)));
  expect(place()).toBe(1);
  undo();
  expect(currentSelection().transform.id).toBe(id);
});

test('undo keeps a name given since', async () => {
  const id = await openNew();
  applyEdit(panTo(1));
  await renameFractal(id, 'Renamed');
  undo();
  expect(fractals.get(id)).toMatchObject({ name: 'Renamed', camera: { centerX: 0 } });
});

test('redo is refused when it would close a cycle made since', async () => {
  const [b, a] = [await openNew('B'), await openNew('A')];
  applyEdit((fractal) => addSubFlame(fractal, fractals.get(b)));
  undo();
  openDocument(libraryDocument(b));
  applyEdit((fractal) => addSubFlame(fractal, fractals.get(a)));
  openDocument(libraryDocument(a));
  redo();
  expect(lastRefusal()).toBe('That would make a cycle: "A" → "B" → "A".');
  expect(fractals.get(a).layers).toHaveLength(1);
});
