import './support/quiet-console';
import './support/styles';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Root } from '@/app/root';
import { ControlProviders, Slider, Text } from '@/components';
import { formatNumber, parseNumber } from '@/components/fields/number-text';
import { COLORS } from '@/constants/theme';
import { animations } from '@/features/animate/store';
import { EDITOR_TABS } from '@/features/editor/tabs';
import { jobs, outputPath } from '@/features/jobs/store';
import { addFractal, fractals } from '@/features/library/store';
import { scripts } from '@/features/script/scripts';
import { blankFractal } from '@/flame/defaults';
import { inThreeDimensions } from '@/flame/edits';
import { useDisposeReplaced } from '@/hooks/use-dispose-replaced';
import { useThemeSetting } from '@/hooks/use-theme';
import { files } from '@/services/files';
import { useRecordReports } from '@/services/records';
import { press, settle } from './support/screen';

beforeEach(() => jest.useFakeTimers());

async function launch() {
  render(<Root />);
  await settle();
}

describe('screens', () => {
  test('a fresh install shows the empty library, and Blank opens a saved fractal in the Editor', async () => {
    await launch();
    expect(screen.getByText('Create your first fractal')).toBeOnTheScreen();
    await press('Blank');
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByLabelText('Open Untitled')).toBeOnTheScreen();
  });

  test('a tile is renamed through its menu', async () => {
    const { id } = await addFractal({ ...blankFractal(), name: 'Before' });
    await launch();
    await press('Actions for Before');
    expect(screen.queryByLabelText('Open Before')).toBeNull();
    fireEvent.press(screen.getByText('Rename'));
    await settle();
    fireEvent.changeText(screen.getByLabelText('Name'), 'After');
    await press('Rename');
    expect(fractals.get(id).name).toBe('After');
    expect(screen.getByLabelText('Open After')).toBeOnTheScreen();
  });

  test('beside the sidebar, a screen clears the home bar, and leaves the notch to the sidebar', async () => {
    const [window, insets] = [Dimensions.get('window'), { ...initialWindowMetrics.insets }];
    Dimensions.set({ window: { ...window, width: 932, height: 430 } });
    Object.assign(initialWindowMetrics.insets, { left: 59, bottom: 21 });
    await launch();
    const padding = { left: 0, bottom: 0 };
    for (let view = screen.getByLabelText('Exports').parent; view; view = view.parent) {
      const style = typeof view.type === 'string' && StyleSheet.flatten(view.props.style);
      padding.left = Math.max(padding.left, style?.paddingLeft ?? 0);
      padding.bottom += style?.paddingBottom ?? 0;
    }
    screen.unmount();
    Dimensions.set({ window });
    Object.assign(initialWindowMetrics.insets, insets);
    // The header has a gutter of its own.
    expect(padding).toEqual({ left: 20, bottom: 21 });
  });

  test('every tab of the Editor mounts', async () => {
    await addFractal({ ...inThreeDimensions(blankFractal()), name: 'Spatial' });
    await launch();
    await press('Open Spatial');
    for (const { name } of EDITOR_TABS) {
      fireEvent.press(screen.getByRole('tab', { name }));
      await settle();
      expect(screen.getByRole('tab', { name })).toBeSelected();
    }
    expect(screen.getByLabelText('Render PNG')).toBeOnTheScreen();
  });

  test.each(['png', 'mp4'])('an exported %s is listed and opens in the viewer', async (extension) => {
    const job = {
      ...{ version: 1, id: extension, name: extension, type: 'still', state: 'done', error: null, notice: null },
      ...{ sourceId: '', fileName: `a.${extension}`, width: 640, height: 480, bytes: 2000 },
    };
    await jobs.save(job);
    await files.write(outputPath(job), 'content');
    await launch();
    await press('Exports');
    await press(`Open ${extension}`);
    expect(screen.getByText('640 × 480 · 2 kB')).toBeOnTheScreen();
    expect(screen.queryByText('This export is gone')).toBeNull();
  });

  test('a library saved by release 0.1.0 opens with nothing lost', async () => {
    const saved = Object.entries(require('../fixtures/library-0.1.0.json')).sort();
    for (const [path, text] of saved) await files.write(path, text);
    await launch();

    const collections = { fractals, scripts, animations, jobs };
    const newest = new Map(saved.map(([path, text]) => [path.split('.')[0], JSON.parse(text)]));
    expect(newest.size).toBe(7);
    for (const [path, record] of newest) expect(collections[path.split('/')[0]].get(record.id)).toMatchObject(record);
    expect(useRecordReports.getState().findings).toEqual([]);
    await press('Open Layered 火');
    expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
  });
});

test('a canvas frees what it has replaced, but never the last four', async () => {
  const shown = makeMutable(null);
  renderHook(() => useDisposeReplaced(shown));
  const freed = [];
  for (let number = 0; number < 7; number++) {
    shown.set({ dispose: () => freed.push(number) });
    await act(() => jest.advanceTimersByTimeAsync(20));
  }
  expect(freed).toEqual([0, 1, 2]);
});

describe('controls', () => {
  test('the view that a sheet covers is never flattened, so opening one moves nothing', () => {
    render(<ControlProviders />);
    const coverable = screen.UNSAFE_root.find(({ type, props }) => type === 'View' && props.importantForAccessibility);
    expect(coverable.props).toMatchObject({ importantForAccessibility: 'auto', collapsable: false });
  });

  test('class names give phones the bundled fonts, a 16-point rem and the chosen theme', async () => {
    render(
      <ControlProviders>
        <Text variant="row">row</Text>
        <Text variant="code">code</Text>
      </ControlProviders>,
    );
    expect(screen.getByText('row')).toHaveStyle({
      fontFamily: 'Inter_500Medium',
      fontSize: 16,
      color: 'rgba(38, 38, 39, 1)',
    });
    await act(async () => useThemeSetting.getState().choose('dark'));
    expect(screen.getByText('code')).toHaveStyle({
      fontFamily: 'JetBrainsMono_400Regular',
      color: 'rgba(245, 245, 245, 1)',
    });
  });

  test('a screen reader steps a slider, and a typed number is checked only on commit', () => {
    const onCommit = jest.fn();
    render(<Slider whole label="Width" value={100} range={{ min: 16, max: 2016 }} onCommit={onCommit} />);
    const [track, field] = screen.getAllByLabelText('Width');
    fireEvent(track, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    for (const text of ['1', '10', '102', '1024']) fireEvent.changeText(field, text);
    fireEvent(field, 'submitEditing');
    fireEvent(field, 'blur');
    expect(onCommit.mock.calls).toEqual([[140], [1024]]);
  });

  test('numbers are read as people type them', () => {
    const typed = ['0,5', '-0.5', '−1,25', '– 2', '.5', '5.', '+3', '1e-3', '1,024'];
    expect(typed.map((text) => parseNumber(text))).toEqual([0.5, -0.5, -1.25, -2, 0.5, 5, 3, 0.001, 1.024]);
    expect(['8,192', '8.192', '8 192', '1,5'].map((text) => parseNumber(text, true))).toEqual([8192, 8192, 8192, 1.5]);
    expect(
      ['', '-', '1,2,3', '0x10', '1e999', 'Infinity', '4px'].filter((text) => parseNumber(text) !== undefined),
    ).toEqual([]);
    expect([0.1 + 0.2, -6e-17, 1 / 3, 8192, 1e-9, -123.456789].map(formatNumber)).toEqual([
      '0.3',
      '0',
      '0.3333',
      '8192',
      '1e-9',
      '-123.46',
    ]);
  });

  test.each(['light', 'dark'])('text has a contrast of 4.5 in the %s theme', (scheme) => {
    const luminance = (name) =>
      [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
        const channel = parseInt(COLORS[scheme][name].slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
        return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
      }, 0.05);
    const pairs = ['ink', 'muted', 'success', 'warning', 'danger', 'info']
      .flatMap((text) => ['page', 'tile', 'well', 'raised'].map((ground) => [text, ground]))
      .concat([
        ['ink', 'chosen'],
        ['on-primary', 'primary'],
        ['on-primary', 'danger'],
      ]);
    expect(
      pairs.filter(([text, ground]) => Math.abs(Math.log(luminance(text) / luminance(ground))) < Math.log(4.5)),
    ).toEqual([]);
  });
});
