import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Root } from '@/app/root';
import { onDevice } from '@/features/gpu';
import { checkTrial, isUnlocked } from '@/features/store';
import { changeEntitlements, useEntitlements } from '@/features/store/entitlements';
import { buy, refreshShop, restore, startShop, useShop } from '@/features/store/shop';
import { startTrial } from '@/features/store/trial';
import { billing } from '@/services/billing';
import { releaseBilling as webBilling } from '@/services/billing/app-store.web';
import { clock } from '@/services/clock';
import { engine } from '@/services/engine';
import { files } from '@/services/files';
import { appStore } from './support/fake-app-store';

jest.mock('expo-iap/build/ExpoIapModule', () => {
  const { nativeModule } = jest.requireActual('./support/fake-app-store');
  return { __esModule: true, default: nativeModule, getNativeModule: () => nativeModule, NATIVE_ERROR_CODES: {} };
});
// As a release build chooses.
jest.mock('@/services/billing', () => {
  global.__DEV__ = false;
  const release = jest.requireActual('@/services/billing');
  global.__DEV__ = true;
  return release;
});
jest.mock('expo-gl', () => ({
  GLView: {
    createContextAsync: async () => ({ getExtension: () => null }),
    destroyContextAsync: async () => true,
  },
}));
jest.mock('@/services/engine', () => {
  const answers = {
    configure: ({ threads = 6 }) => ({ threads, cores: 6, simd: false }),
    probeGpus: ({ lent }) => [{ name: lent ? 'Mali-G78' : 'ANGLE (Mali-G78)', isUsable: true }],
    echo: (bytes) => bytes,
    planVideo: () => ({ container: 'mp4', width: 1280, height: 720, notice: null }),
  };
  const call = jest.fn(async (method, request) => answers[method]?.(request));
  return { engine: { call }, EngineHostView: () => null };
});

const DAY = 86_400_000;
const START = Date.UTC(2030, 2, 28);
const cached = async () => JSON.parse(await AsyncStorage.getItem('entitlements.app-store'));
const settled = () => waitFor(() => expect(useShop.getState().waitingFor).toBeNull());
const press = (role, name) => act(async () => void fireEvent.press(screen.getByRole(role, { name })));

beforeAll(async () => {
  startShop();
  await checkTrial();
  await settled();
});

beforeEach(async () => {
  appStore.reset();
  clock.inject(() => START);
  await changeEntitlements({ gpu: 'none', sequencer: 'none', trialEndsAt: null, trialEnded: false });
});

describe('the app store', () => {
  test('a purchase is stored, then finished without being consumed', async () => {
    await buy('gpu');
    expect(await cached()).toMatchObject({ gpu: 'owned', sequencer: 'none' });
    await waitFor(() => expect(new Set(appStore.finished)).toEqual(new Set(['gpu'])));
  });

  test('a purchase that cannot be stored is left unfinished, so that it comes again', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    appStore.emit('purchase-updated', appStore.purchase('gpu'));
    await waitFor(() => expect(isUnlocked('gpu')).toBe(true));
    expect(appStore.finished).toEqual([]);
  });

  test.each([
    ['user-cancelled', false],
    ['billing-unavailable', true],
    ['item-unavailable', true],
  ])('%s changes nothing', async (code, isUnavailable) => {
    appStore.next = code;
    await buy('gpu');
    expect((await cached()).gpu).toBe('none');
    expect(useShop.getState()).toMatchObject({ waitingFor: null, isUnavailable });
  });

  test('a pending purchase unlocks only once it is approved', async () => {
    appStore.next = 'pending';
    await buy('sequencer');
    expect([useEntitlements.getState().sequencer, isUnlocked('sequencer')]).toEqual(['pending', false]);
    expect(appStore.finished).toEqual([]);

    appStore.emit('purchase-updated', appStore.purchase('sequencer'));
    await waitFor(() => expect(appStore.finished).toEqual(['sequencer']));
    expect(isUnlocked('sequencer')).toBe(true);
  });

  test('Restore, or buying what the account has, brings a purchase back', async () => {
    appStore.held = [appStore.purchase('sequencer')];
    await restore();
    expect(await cached()).toMatchObject({ gpu: 'none', sequencer: 'owned' });

    Object.assign(appStore, { next: 'already-owned', held: [appStore.purchase('gpu')] });
    await buy('gpu');
    expect(isUnlocked('gpu')).toBe(true);
  });

  test('offline, what is owned stays; a refund takes it away, by a query or by an event', async () => {
    await changeEntitlements({ gpu: 'owned', sequencer: 'owned' });
    appStore.isOnline = false;
    await refreshShop();
    await restore();
    expect(await cached()).toMatchObject({ gpu: 'owned', sequencer: 'owned' });

    Object.assign(appStore, { isOnline: true, held: [appStore.purchase('sequencer')] });
    await refreshShop();
    expect(await cached()).toMatchObject({ gpu: 'none', sequencer: 'owned' });

    appStore.emit('purchase-updated', appStore.purchase('sequencer', { revocationDateIOS: START }));
    await waitFor(() => expect(isUnlocked('sequencer')).toBe(false));
  });
});

describe('the trial', () => {
  const sessionFor = async (options) => (await onDevice({ device: 'gpu', ...options }, async (gpu) => gpu)).result;

  test('starts once, lasts seven days, and is not revived by winding the clock back', async () => {
    expect(await sessionFor()).toBeUndefined();
    await startTrial();
    expect((await cached()).trialEndsAt).toBe('2030-04-04T00:00:00.000Z');
    expect(isUnlocked('sequencer')).toBe(false);

    clock.inject(() => START + 7 * DAY - 1);
    expect(await sessionFor()).toEqual(expect.any(String));
    clock.inject(() => START + 7 * DAY);
    expect(await sessionFor()).toBeUndefined();
    clock.inject(() => START);
    expect(await sessionFor()).toBeUndefined();
    await expect(startTrial()).rejects.toThrow('only once');
  });

  test('is not used up when it cannot be saved', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await expect(startTrial()).rejects.toThrow('could not be saved');
    expect(isUnlocked('gpu')).toBe(false);
    await startTrial();
    expect(isUnlocked('gpu')).toBe(true);
  });

  test("small stills use expo-gl's context, and large ones and videos the engine's", async () => {
    await startTrial();
    const isLent = async (bins) => {
      await sessionFor({ bins });
      return engine.call.mock.calls.findLast(([method]) => method === 'holdGpuSession')[1].lent;
    };
    expect([await isLent(512 * 512), await isLent(1920 * 1080), await isLent(undefined)]).toEqual([true, false, false]);
  });
});

test("the Store screen sells at the store's price, and has no test controls", async () => {
  render(<Root />);
  await screen.findByText('Create your first fractal');
  await press('tab', 'Store');
  await settled();
  const card = within(screen.getByLabelText('Sequencer'));
  await act(async () => fireEvent.press(card.getByRole('button', { name: 'Buy for 5,49 €' })));
  expect(await card.findByText('Owned')).toBeOnTheScreen();
  expect(screen.queryByText('Test store')).toBeNull();
});

test('the released web Store sells nothing, and still offers the trial', async () => {
  const onPhone = { ...billing };
  Object.assign(billing, webBilling);
  render(<Root />);
  await screen.findByText('Create your first fractal');
  await press('tab', 'Store');
  expect(screen.getByText('Purchases need the phone app.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Buy|Restore/ })).toBeNull();
  await press('button', 'Start GPU trial');
  expect(screen.getByText(/On trial until/)).toBeOnTheScreen();
  Object.assign(billing, onPhone);
});

test('Settings lists the GPU, clears only the cache, checks the device and shows licences', async () => {
  await files.write('cache/thumbnails/a/b.png', 'thumbnail');
  await files.write('exports/a/b.png', 'export');
  render(<Root />);
  await screen.findByText('Create your first fractal');
  await press('tab', 'Settings');
  expect(await screen.findByText('Mali-G78')).toBeOnTheScreen();

  await press('button', /Clear render cache/);
  expect([await files.size('cache'), await files.size('exports')]).toEqual([0, 6]);

  await press('button', 'Open-source licences');
  expect(await screen.findByText('@babel/core')).toBeOnTheScreen();
  await press('button', 'Back');
  await press('button', 'Device check');
  expect(await screen.findByText('MP4 at 1280 × 720')).toBeOnTheScreen();
  expect(screen.getByText(/Lockdown Mode/)).toBeOnTheScreen();
});
