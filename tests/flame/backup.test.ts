import { execFileSync } from 'node:child_process';
import { newAnimation } from '@/flame/animation';
import { blankFractal } from '@/flame/defaults';
import { addSubFlame } from '@/flame/edits';
import { readBackupRecords, readFractals } from '@/flame/formats';
import { planRestore } from '@/flame/formats/backup/plan-restore';
import { ARCHIVE_END, entryHeader, listEntries, paddingAfter } from '@/flame/formats/backup/tar';

const sourceOf = (bytes) => ({ size: bytes.length, read: async (start, end) => bytes.subarray(start, end) });
const library = (parts = {}) => ({ fractals: [], scripts: [], animations: [], ...parts });
const named = (name) => ({ ...blankFractal(), name });

describe('the archive', () => {
  const contents = { 'backup.json': '{}', 'audio/a/b.mp3': 'x'.repeat(1024), 'scripts/s.json': 'é'.repeat(300) };
  const archive = Buffer.concat([
    ...Object.entries(contents).flatMap(([name, text]) => {
      const bytes = Buffer.from(text);
      return [entryHeader(name, bytes.length), bytes, paddingAfter(bytes.length)];
    }),
    ARCHIVE_END,
  ]);

  test.each(Object.entries(contents))("the system's tar and the app both read %s", async (name, text) => {
    expect(execFileSync('tar', ['-xOf', '-', name], { input: archive, encoding: 'utf8' })).toBe(text);
    const entry = (await listEntries(sourceOf(archive))).get(name);
    expect(String(await entry.read(0, 1e6))).toBe(text);
  });

  test('one that is cut anywhere or damaged is refused', async () => {
    for (let length = 512; length < archive.length - 512; length += 128) {
      await expect(listEntries(sourceOf(archive.subarray(0, length)))).rejects.toThrow('cut short');
    }
    await expect(listEntries(sourceOf(archive.map((byte, at) => (at === 1030 ? 0 : byte))))).rejects.toThrow('damaged');
  });

  test('Import points to Restore', () => expect(() => readFractals(archive, 'File')).toThrow('Restore it in Settings'));
});

test('a bad or newer record is named, and the others are read', () => {
  const file = (name, record) => ({ name: `fractals/${name}.json`, bytes: Buffer.from(JSON.stringify(record)) });
  const good = named('Good');
  const read = readBackupRecords([file('a', good), file('b', { ...good, layers: [] }), file('c', { version: 2 })]);
  expect(read.fractals).toEqual([good]);
  expect(read.problems).toEqual([
    expect.stringMatching(/^fractals\/b.*layers/),
    expect.stringMatching(/^fractals\/c.*newer/),
  ]);
});

describe('restoring', () => {
  const source = named('Source');
  const user = addSubFlame(named('User'), source);
  const outer = addSubFlame(named('Outer'), user);
  const script = {
    version: 1,
    id: 's',
    name: 'Mine',
    source: '1',
    kind: 'create',
    bundled: false,
    updatedAt: source.updatedAt,
  };
  const animation = newAnimation(source);
  const backup = library({ fractals: [outer, user, source], scripts: [script], animations: [animation] });

  test('into an empty library keeps every id', () => {
    expect(planRestore(backup, library())).toMatchObject({
      ...backup,
      animations: [{ id: animation.id }],
      present: 0,
      problems: [],
    });
  });

  test('into the same library adds nothing', () => {
    const own = {
      ...backup,
      fractals: backup.fractals.map((fractal) => ({ ...fractal, thumbnailUri: 'cache/a.png' })),
    };
    expect(planRestore(backup, own)).toEqual({ ...library(), present: 5, problems: [] });
  });

  test('a clash gets a new id, and whatever refers to it follows', () => {
    const child = { ...named('Child'), parentIds: [source.id, 'gone'] };
    const own = library({
      fractals: [outer, user, { ...source, name: 'Edited since' }],
      scripts: [{ ...script, source: '2' }],
    });
    const plan = planRestore({ ...backup, fractals: [...backup.fractals, child] }, own);
    const [newOuter, newUser, newSource, newChild] = plan.fractals;
    expect(new Set([...plan.fractals, ...own.fractals].map(({ id }) => id)).size).toBe(7);
    expect(newOuter.layers[1].subFlameRef.fractalId).toBe(newUser.id);
    expect(newUser.layers[1].subFlameRef.fractalId).toBe(newSource.id);
    expect([newChild.id, newChild.parentIds]).toEqual([child.id, [newSource.id, 'gone']]);
    expect(plan.animations[0].fractalId).toBe(newSource.id);
    expect(plan.scripts).toEqual([{ ...script, id: expect.not.stringMatching(/^s$/) }]);
  });

  test('a fractal whose sub-flame is missing or circular is named and left out', () => {
    const plan = planRestore(
      library({ fractals: [user, addSubFlame(source, user), addSubFlame(named('Lost'), named('Gone'))] }),
      library(),
    );
    expect(plan.fractals).toEqual([]);
    expect(plan.problems).toEqual([/cycle/, /cycle/, /"Lost".*missing/].map((line) => expect.stringMatching(line)));
  });

  test("an export's state and file stay behind", () => {
    const exporting = { ...animation, status: 'rendering', progress: 0.5, outputUri: 'exports/a.mp4' };
    expect(planRestore(library({ animations: [exporting] }), library()).animations).toMatchObject([
      { status: 'draft', progress: 0, outputUri: null },
    ]);
  });
});
