import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ControlProviders } from '@/components';
import { HostLost } from '@/engine/protocol';
import { animations } from '@/features/animate/store';
import { backUp } from '@/features/files/back-up';
import { openPack } from '@/features/files/pack';
import { restore } from '@/features/files/restore';
import { addFractal, fractals } from '@/features/library/store';
import { newAnimation, newSequence } from '@/flame/animation';
import { blankFractal } from '@/flame/defaults';
import { readBackupRecords } from '@/flame/formats/backup/read-records';
import { engine } from '@/services/engine';
import { files } from '@/services/files';
import { fileAt } from '@/services/files/device';
import { pickFile } from '@/services/picker';

jest.mock('@/services/engine', () => ({ engine: { call: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test("the picker's copies from earlier runs are removed, and those from this run are kept", async () => {
  const copy = new File(Paths.cache, 'DocumentPicker/song.mp3');
  const isLeftByPicking = async () => {
    copy.create({ intermediates: true });
    getDocumentAsync.mockResolvedValueOnce({ assets: null });
    await pickFile();
    return copy.exists;
  };
  expect([await isLeftByPicking(), await isLeftByPicking()]).toEqual([false, true]);
});

test("a backup goes out through the share sheet, and comes back from the phone's picker with its audio", async () => {
  engine.call.mockImplementation(async (_, request) => readBackupRecords(request.files));
  render(<ControlProviders />);
  const fractal = await addFractal({ ...blankFractal(), name: 'Étoile 🌀' });
  const sound = Uint8Array.from({ length: 3001 }, (_, index) => index % 251);
  const audio = { uri: 'audio/a/b.mp3', envelopeUri: 'audio/a/b-envelope', name: 'Song', durationSec: 1, smoothing: 0 };
  await files.write(audio.uri, sound);
  await files.write(audio.envelopeUri, Uint8Array.of(7));
  const sequence = { ...newSequence(newAnimation(fractal)), audio };
  await animations.save(sequence);

  await act(backUp);
  fireEvent.press(await screen.findByText('Share'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri]] = shareAsync.mock.calls;
  expect(uri).toMatch(/backup-\d{4}-\d\d-\d\d\.tar$/);

  await Promise.all([fractals.remove(fractal.id), animations.remove(sequence.id), files.remove('audio')]);
  const whole = await files.read(uri.slice(uri.lastIndexOf('/backup/')).replace(/^/, 'cache'));
  await files.write('cut.tar', whole.subarray(0, whole.length - 2048));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'cut.tar', uri: fileAt('cut.tar').uri }] });
  await act(() => expect(restore()).rejects.toThrow('Cannot restore cut.tar. The backup is cut short.'));
  expect(fractals.all()).toEqual([]);

  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'backup.tar', uri }] });
  await act(restore);
  expect(fractals.all()).toEqual([{ ...fractal, thumbnailUri: '' }]);
  expect([...(await files.read(animations.get(sequence.id).audio.uri))]).toEqual([...sound]);
});

test('a pack is opened again, once, when the engine has been restarted', async () => {
  let isOpen = false;
  engine.call.mockReset().mockImplementation(async (method, { indexes }) => {
    if (method === 'openPack') return (isOpen = true) && { count: 2 };
    if (!isOpen) throw new HostLost();
    return indexes;
  });
  const pack = await openPack({ content: '', title: '' });
  isOpen = false;
  expect(await Promise.all([pack.read([0]), pack.read([1])])).toEqual([[0], [1]]);
  expect(engine.call.mock.calls.filter(([method]) => method === 'openPack')).toHaveLength(2);
});
