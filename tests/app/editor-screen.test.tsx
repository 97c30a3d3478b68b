import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { PNG } from 'pngjs';
import { Root } from '@/app/root';
import { currentSelection } from '@/features/editor/store';
import { openEditor } from '@/features/library/open-editor';
import { addFractal, fractals } from '@/features/library/store';
import { blankFractal } from '@/flame/defaults';
import { convertTo3D } from '@/flame/edits';
import { engine } from '@/services/engine';
import { haptics } from '@/services/haptics';

const pngBase64 = PNG.sync.write(new PNG({ width: 2, height: 2 })).toString('base64');

/** Answers previews as the phone's host does, with a PNG for each layer, and leaves other calls waiting. */
async function answer(method, request, options) {
  if (method !== 'preview') return new Promise(() => {});
  const pictures = Object.fromEntries(request.fractal.layers.map(({ id }) => [id, { width: 2, height: 2, pngBase64 }]));
  await options.onEvent({ pictures, quality: request.quality, emptiness: null });
}

async function layOut() {
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    await act(async () =>
      view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 584 } }, persist() {} }),
    );
  }
}

test('every tab and section of the Editor mounts, and edits reach the library', async () => {
  jest.spyOn(engine, 'call').mockImplementation(answer);
  const refusal = jest.spyOn(haptics, 'refusal');
  const { id } = await addFractal(convertTo3D(blankFractal()));
  render(<Root />);
  await act(() => openEditor(id));
  await layOut();
  await layOut();
  expect(await screen.findByRole('img', { name: 'Preview', busy: false })).toBeOnTheScreen();

  const press = (role, name) => userEvent.press(screen.getByRole(role, { name }));
  const visit = async (role, places) => {
    for (const [name, label] of Object.entries(places)) {
      await press(role, name);
      expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen();
    }
  };
  await visit('radio', { Colour: 'Gradient with 4 stops', Light: 'Gamma', View: 'Preview quality' });
  await visit('tab', { '3D Modeller': 'Perspective', Transforms: 'Add variation' });
  await visit('radio', { Colour: 'Colour speed', Weight: 'To 2 · linear', Shape: 'Affine Z z' });

  await press('button', 'Rotate 90° right');
  expect(fractals.get(id).layers[0].transforms[0].affine.slice(0, 2)).toEqual([0, -0.5]);
  const field = screen.getByLabelText('Affine O x');
  fireEvent.changeText(field, 'half');
  fireEvent(field, 'blur');
  expect(refusal).toHaveBeenCalledTimes(1);
  await press('button', 'Undo');
  expect(currentSelection().transform.affine.slice(0, 2)).toEqual([0.5, 0]);
  await act(() => fractals.flush());
});
