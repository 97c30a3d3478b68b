import { setAppState } from './support/app-state';
import { Directory, File, Paths } from 'expo-file-system';
import fc from 'fast-check';
import { blankFractal, newLayer } from '@/flame/defaults';
import { fractalSchema } from '@/flame/schema';
import { addFractal, deleteFractal, fractals, updateFractal, withSubFlames } from '@/features/library/store';
import { files } from '@/services/files';
import { fileNameFor } from '@/services/files/media-type';
import { useRecordReports } from '@/services/records';
import { openCollection } from '@/services/records/collection';

const DISK_FULL = new Error('write failed: ENOSPC (No space left on device)');

let folder;
let folders = 0;
beforeEach(() => {
  folder = `shelf-${++folders}`;
  jest.useFakeTimers({ advanceTimers: true });
  useRecordReports.setState({ findings: [], failure: undefined });
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
});

/** The collection as the app finds it at launch. */
async function launch(name = folder) {
  const collection = openCollection({ folder: name, noun: 'fractal', schema: fractalSchema });
  await collection.load();
  return collection;
}
const namesAfterLaunch = async (name = folder) => (await launch(name)).all().map((record) => record.name);
const named = (name) => ({ ...blankFractal(), name });
const statusOf = (collection, id) => collection.useStore.getState().pending.get(id) ?? 'saved';
const textOf = (path) => new File(Paths.document, path).textSync();
const newestPath = async () => `${folder}/${(await files.list(folder)).sort().at(-1)}`;

/** Lets `steps` changes to the disk through. The next one is left half done, and none after it happens. */
function cutPowerAfter(steps) {
  const power = { cut: false };
  for (const method of ['create', 'write', 'moveSync', 'delete']) {
    const real = File.prototype[method];
    jest.spyOn(File.prototype, method).mockImplementation(function (first, ...rest) {
      if (steps-- > 0) return real.call(this, first, ...rest);
      if (!power.cut && method === 'write') real.call(this, first.slice(0, first.length / 2));
      power.cut = true;
      throw new Error('No power');
    });
  }
  return power;
}

describe('records', () => {
  test('a write cut off at each of its steps leaves the old or the new version', async () => {
    const outcomes = [];
    for (let steps = 0, power = { cut: true }; power.cut; steps++) {
      folder += 'x';
      const collection = await launch();
      const record = named('oldest');
      await collection.save(record);
      await collection.save({ ...record, name: 'old' });
      power = cutPowerAfter(steps);
      const saved = await collection.save({ ...record, name: 'new' });
      jest.restoreAllMocks();
      jest.clearAllTimers();
      expect(await namesAfterLaunch()).toEqual([saved ? 'new' : 'old']);
      outcomes.push(saved);
    }
    expect(outcomes).toEqual([false, false, false, true, true]);
    expect(useRecordReports.getState().findings).toEqual([]);
  });

  test('a delete that is cut off never brings an older version back', async () => {
    const collection = await launch();
    const record = named('old');
    await collection.save(record);
    await collection.save({ ...record, name: 'new' });
    cutPowerAfter(1);
    await expect(collection.remove(record.id)).rejects.toThrow();
    jest.restoreAllMocks();
    expect(await namesAfterLaunch()).toEqual(['new']);
  });

  test('edits are saved 2 seconds after the last one', async () => {
    jest.useFakeTimers();
    const collection = await launch();
    const record = named('first');
    collection.edit(record);
    await jest.advanceTimersByTimeAsync(1500);
    collection.edit({ ...record, name: 'second' });
    await jest.advanceTimersByTimeAsync(1999);
    expect([statusOf(collection, record.id), await files.list(folder)]).toEqual(['unsaved', []]);
    await jest.advanceTimersByTimeAsync(1);
    expect([statusOf(collection, record.id), await namesAfterLaunch()]).toEqual(['saved', ['second']]);
  });

  test('a full disk is reported, keeps the last version and the edit, and is tried again', async () => {
    const collection = await launch();
    const record = named('saved');
    await collection.save(record);
    const write = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw DISK_FULL;
    });
    expect(await collection.save({ ...record, name: 'edited' })).toBe(false);
    expect(useRecordReports.getState().failure.message).toMatch(/^"edited" could not be saved. Storage is full/);
    expect([statusOf(collection, record.id), collection.get(record.id).name]).toEqual(['failed', 'edited']);
    expect(await namesAfterLaunch()).toEqual(['saved']);
    expect(await files.list(folder)).toHaveLength(1);

    write.mockRestore();
    await jest.advanceTimersByTimeAsync(15_000);
    expect([statusOf(collection, record.id), await namesAfterLaunch()]).toEqual(['saved', ['edited']]);
  });

  test.each([
    ['cut short', (text) => text.slice(0, 100)],
    ['empty', () => ''],
    ['outside the limits', (text) => text.replace('"gamma":4', '"gamma":40')],
  ])('a record that is %s is set aside whole, and the rest load', async (_, damage) => {
    const collection = await launch();
    await collection.save(named('sound'));
    jest.advanceTimersByTime(10);
    await collection.save(named('doomed'));
    const { id } = collection.all()[0];
    const path = `${folder}/${(await files.list(folder)).find((name) => name.startsWith(id))}`;
    const damaged = damage(textOf(path));
    await files.write(path, damaged);

    expect(await namesAfterLaunch()).toEqual(['sound']);
    expect(useRecordReports.getState().findings).toEqual([expect.stringMatching(/damaged fractal .* set aside/)]);
    const [kept] = await files.list(`damaged/${folder}`);
    expect(textOf(`damaged/${folder}/${kept}`)).toBe(damaged);
  });

  test('a torn newest generation gives way to the one before', async () => {
    const collection = await launch();
    const record = named('before');
    await collection.save(record);
    await collection.save({ ...record, name: 'torn' });
    await files.write(await newestPath(), '{"version":1,');
    expect(await namesAfterLaunch()).toEqual(['before']);
    expect(useRecordReports.getState().findings[0]).toMatch(/last save of "before" was damaged/);
  });

  test('a record from a newer format is left untouched, and so is its older generation', async () => {
    const collection = await launch();
    const record = named('future');
    await collection.save(record);
    await collection.save(record);
    const text = JSON.stringify({ ...record, version: 2, layers: 'changed' });
    await files.write(await newestPath(), text);
    const before = await files.list(folder);

    expect(await namesAfterLaunch()).toEqual([]);
    expect(useRecordReports.getState().findings[0]).toMatch(/newer version/);
    expect([await files.list(folder), textOf(await newestPath())]).toEqual([before, text]);
  });

  test('the last save wins even when the clock has gone back', async () => {
    const collection = await launch();
    const record = named('before');
    await collection.save(record);
    jest.setSystemTime(Date.now() - 86_400_000);
    await collection.save({ ...record, name: 'after' });
    expect(await namesAfterLaunch()).toEqual(['after']);
  });

  test('the newest records are shown before the rest are read', async () => {
    const collection = await launch();
    const records = Array.from({ length: 60 }, (_, day) => ({
      ...named(`${day}`),
      updatedAt: new Date(day * 864e5 + 1).toISOString(),
    }));
    collection.stage(...records);
    await collection.flush();

    const reopened = openCollection({ folder, noun: 'fractal', schema: fractalSchema });
    const shown = [];
    reopened.useStore.subscribe(({ phase }) => phase === 'partial' && shown.push(reopened.all()));
    await reopened.load();
    expect(shown[0]).toEqual(records.slice(-24).reverse());
    expect(reopened.all()).toHaveLength(60);
  });

  test('after any run of overlapping edits, saves and deletes, the disk holds what memory does', async () => {
    const records = ['a', 'b', 'c'].map(named);
    const step = fc.tuple(
      fc.constantFrom('edit', 'save', 'remove', 'flush', 'refresh'),
      fc.constantFrom(...records),
      fc.boolean(),
    );
    const property = fc.asyncProperty(fc.array(step, { maxLength: 14 }), async (steps) => {
      const name = `shelf-${++folders}`;
      const collection = await launch(name);
      const expected = new Map();
      const running = [];
      for (const [index, [action, record, wait]] of steps.entries()) {
        const changed = { ...record, name: `${index}` };
        if (action === 'remove') expected.delete(record.id);
        if (action === 'edit' || action === 'save') expected.set(record.id, changed.name);
        running.push(collection[action]({ remove: record.id, edit: changed, save: changed }[action]));
        if (wait) await running.at(-1);
      }
      await Promise.all(running);
      await collection.flush();
      expect(
        collection
          .all()
          .map((record) => record.name)
          .sort(),
      ).toEqual([...expected.values()].sort());
      expect((await launch(name)).all()).toEqual(collection.all());
    });
    await fc.assert(property, { seed: 3, numRuns: 60 });
  });
});

describe('library', () => {
  const using = (name, source) => ({
    ...named(name),
    layers: [newLayer('2D', { transforms: [], subFlameRef: { fractalId: source.id, matrix: [1, 0, 0, 0, 1, 0] } })],
  });
  const onDisk = async (id) => (await launch('fractals')).get(id);

  test('leaving the foreground saves at once', async () => {
    const fractal = await addFractal(named('before'));
    updateFractal({ ...fractal, name: 'after' });
    setAppState('inactive');
    await jest.advanceTimersByTimeAsync(1);
    expect((await onDisk(fractal.id)).name).toBe('after');
    setAppState('active');
  });

  test("editing a source renews its users' thumbnails, and leaves their edit times", async () => {
    const source = await addFractal(named('source'));
    const user = await addFractal(using('user', source));
    const further = await addFractal(using('further', user));
    const other = await addFractal(named('other'));
    updateFractal({ ...source, camera: { ...source.camera, rotate: 10 } });
    const renewed = [source, user, further, other].map(
      ({ id, thumbnailUri }) => fractals.get(id).thumbnailUri !== thumbnailUri,
    );
    expect(renewed).toEqual([true, true, true, false]);
    expect(fractals.get(user.id).updatedAt).toBe(user.updatedAt);
  });

  test('deleting a source first embeds it in its users, and waits if they cannot be saved', async () => {
    const source = await addFractal(named('source'));
    const user = await addFractal(using('user', source));
    const { layers } = withSubFlames(user);
    const write = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw DISK_FULL;
    });
    await expect(deleteFractal(source.id)).rejects.toThrow(/was not deleted/);
    await expect(deleteFractal(source.id)).rejects.toThrow(/was not deleted/);
    expect(await onDisk(source.id)).toEqual(source);

    write.mockRestore();
    await deleteFractal(source.id);
    expect([await onDisk(source.id), (await onDisk(user.id)).layers]).toEqual([undefined, layers]);
  });
});

describe('files', () => {
  test('a writer honours positions, and its file appears only when closed', async () => {
    const writer = await files.open('a/b/video.mp4');
    await writer.write(Uint8Array.of(1, 2, 3, 4));
    await writer.write(Uint8Array.of(9), 1);
    await writer.write(Uint8Array.of(5));
    expect(await files.uri('a/b/video.mp4')).toBeUndefined();
    await writer.close();
    await writer.abort();
    expect([...(await files.read('a/b/video.mp4'))]).toEqual([1, 9, 3, 4, 5]);
    expect([...(await files.read('a/b/video.mp4', 3, 99))]).toEqual([4, 5]);
    expect([await files.size('a'), await files.list('a/b')]).toEqual([5, ['video.mp4']]);
  });

  test("the cache is in the system's cache folder", async () => {
    await files.write('cache/note.txt', 'x');
    expect(new Directory(Paths.cache, 'cache').info().files).toContain('note.txt');
  });

  test.each([
    ['Ember coil', 'Ember-coil.png'],
    ['../a/b: 50%?#', 'a-b-50.png'],
    ['Пламя 火', 'Пламя-火.png'],
    ['🔥', 'fractal.png'],
  ])('"%s" is saved as %s', (title, name) => expect(fileNameFor(title, 'png')).toBe(name));
});
