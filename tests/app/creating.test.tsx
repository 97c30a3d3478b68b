import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ControlProviders } from '@/components';
import { BreederPanel } from '@/features/breeder/breeder-panel';
import { createInChosenStyle } from '@/features/create/style-picker';
import { libraryDocument } from '@/features/editor/library-document';
import { applyEdit, currentSelection, openDocument, undo } from '@/features/editor/store';
import { addFractal, fractals } from '@/features/library/store';
import { BUNDLED_SCRIPTS } from '@/features/script/bundled';
import { runScript } from '@/features/script/runs';
import { ScriptPanel } from '@/features/script/script-panel';
import { scripts } from '@/features/script/scripts';
import { VariantsPanel } from '@/features/variants/variants-panel';
import { proposeChild } from '@/flame/breeding';
import { blankFractal } from '@/flame/defaults';
import { setRender } from '@/flame/edits';
import { mutateLayer } from '@/flame/mutation';
import { Refusal } from '@/flame/refusal';
import { seededRandom } from '@/flame/seeded-random';
import { engine } from '@/services/engine';
import { haptics } from '@/services/haptics';
import { runLocally } from '../support/local-script-runner';

jest.mock('@/features/script/runner', () => ({
  ...jest.requireActual('@/features/script/runner'),
  sandboxRunner: () => jest.requireActual('../support/local-script-runner').runLocally,
}));

const numbered = (count, make) =>
  Array.from({ length: count }, (_, index) => ({ ...make(index), uri: `data:,${index}` }));

/** The real proposals, unjudged and with no pictures. */
const ANSWERS = {
  random: () => ({ fractal: { ...blankFractal(), name: 'Random Partner' } }),
  variants: ({ fractal, mutation, seed }) =>
    numbered(9, (index) => ({ layer: mutateLayer(fractal.layers[0], mutation, seededRandom(seed, index)) })),
  breed: ({ parents, mode, seed }) =>
    numbered(6, (index) => proposeChild(parents, mode, index, seededRandom(seed, index))),
};
const call = jest.spyOn(engine, 'call');
const lastAnswer = (method) => call.mock.results[call.mock.calls.findLastIndex(([name]) => name === method)].value;
const press = async (role, name) => {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
};
const show = (panel) =>
  render(
    <NavigationContainer>
      <ControlProviders>{panel}</ControlProviders>
    </NavigationContainer>,
  );

let opened;
beforeEach(async () => {
  call.mockClear().mockImplementation(async (method, request) => ANSWERS[method]?.(request) ?? new Promise(() => {}));
  await Promise.all([fractals, scripts].flatMap(({ all, remove }) => all().map(({ id }) => remove(id))));
  opened = await addFractal({ ...blankFractal(), name: 'Open Gasket' });
  openDocument(libraryDocument(opened.id));
});
afterEach(() => act(() => Promise.all([fractals.flush(), scripts.flush()])));

test('the style picker lists the styles, and draws the first before it starts on the others', async () => {
  show(null);
  await act(async () => void createInChosenStyle());
  expect(await screen.findByRole('button', { name: 'Grand Julian' })).toBeOnTheScreen();
  expect(call.mock.calls.filter(([method]) => method === 'random').map(([, { seed }]) => seed)).toEqual([0]);
  await press('button', 'Close');
});

test('a tapped variant is adopted with a haptic; another edit brings nine new ones', async () => {
  const buzz = jest.spyOn(haptics, 'selection');
  show(<VariantsPanel />);
  await press('radio', 'Variant 4');
  expect(currentSelection().layer).toEqual((await lastAnswer('variants'))[3].layer);
  expect(buzz).toHaveBeenCalledTimes(1);
  expect(call).toHaveBeenCalledTimes(1);

  await act(async () => void applyEdit((fractal) => setRender(fractal, { gamma: 2 })));
  expect(call.mock.lastCall[1].fractal.render.gamma).toBe(2);
  expect(screen.getByRole('radio', { name: 'Variant 4' })).not.toBeChecked();
});

test('a refusal takes the place of the variants, and asking again recovers', async () => {
  call.mockRejectedValueOnce(new Refusal('Nothing is in view.'));
  show(<VariantsPanel />);
  expect(await screen.findByText('Nothing is in view.')).toBeOnTheScreen();
  await press('button', 'Nine more');
  expect(screen.getByRole('radio', { name: 'Variant 9' })).toBeEnabled();
});

test('the breeder offers a partner, and saves the chosen child without changing its parents', async () => {
  show(<BreederPanel />);
  await press('button', 'Add a random partner');
  await press('radio', 'Splice');
  await press('radio', 'Child 2');
  const [partner] = fractals.all();
  await press('button', 'Save child');
  expect(await screen.findByRole('button', { name: 'Open child' })).toBeOnTheScreen();
  const { layers } = (await lastAnswer('breed'))[1].fractal;
  expect(fractals.all().find(({ name }) => name === 'Open Partner')).toMatchObject({
    layers,
    parentIds: [opened.id, partner.id],
  });
  expect(screen.getByRole('button', { name: 'Parent B: Random Partner' })).toBeOnTheScreen();
});

test('typing in a bundled script makes one copy, whose errors show their line', async () => {
  show(<ScriptPanel />);
  await press('button', 'Echoes');
  const code = screen.getByLabelText('Code');
  expect(code.props).toMatchObject({ autoCorrect: false, autoCapitalize: 'none', keyboardType: 'ascii-capable' });
  await act(async () =>
    ['layer', 'layer.duplicate();\nlayer.opacity = 2;'].forEach((text) => code.props.onChangeText(text)),
  );
  expect(scripts.all()).toMatchObject([
    { name: 'Echoes copy', kind: 'modify', bundled: false, source: expect.stringContaining('opacity') },
  ]);

  await press('button', 'Run');
  expect((await screen.findAllByText(/^Line 2: opacity/, { includeHiddenElements: true }))[0]).toBeOnTheScreen();
  expect(currentSelection().fractal.layers).toEqual(opened.layers);
  await press('button', 'Close');
});

test("a user's script can be renamed, duplicated and deleted", async () => {
  show(<ScriptPanel />);
  await press('button', 'New script');
  await press('menuitem', 'Creates a fractal');
  const choose = async (action) => {
    await press('button', 'More for this script');
    await press('menuitem', action);
  };
  await choose('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Mine');
  await press('button', 'Rename');
  await choose('Duplicate');
  expect(
    scripts
      .all()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Mine', 'Mine copy']);
  await choose('Delete');
  await press('button', 'Delete');
  expect(scripts.all()).toMatchObject([{ name: 'Mine', kind: 'create' }]);
});

const echoes = BUNDLED_SCRIPTS.find(({ name }) => name === 'Echoes');

test('a modifying script is one undo step', async () => {
  await runScript(echoes);
  expect(fractals.get(opened.id).layers).toHaveLength(4);
  undo();
  expect(fractals.get(opened.id).layers).toEqual(opened.layers);
});

test.each([
  ['is edited', async () => applyEdit((fractal) => setRender(fractal, { gamma: 2 }))],
  ['gives way to its twin', async () => openDocument(libraryDocument((await addFractal(opened)).id))],
])('a result is dropped if the fractal %s during the run', async (_, meanwhile) => {
  const outcome = await runScript(echoes, (source, context) => meanwhile().then(() => runLocally(source, context)));
  expect(outcome).toEqual({ message: expect.stringContaining('changed while the script ran') });
  expect(fractals.all().filter(({ layers }) => layers.length > 1)).toEqual([]);
});
