import { Directory } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Refusal } from '@/flame/refusal';
import { fileAt } from '../files/device';
import { mediaTypeOf, nameOf } from '../files/media-type';
import type { Sharing } from './types';

/** Each system's code for a folder picker that the user closed. */
const PICKER_CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

export const sharing: Sharing = {
  hasShareSheet: true,
  share: (path) => shareAsync(fileAt(path).uri, { mimeType: mediaTypeOf(path) }),
  async saveToPhotos(path) {
    // Add-only: the app never reads the photo library.
    const { granted } = await requestPermissionsAsync(true, []);
    if (granted) await Asset.create(fileAt(path).uri);
    return granted;
  },
  async saveToFiles(path) {
    try {
      await fileAt(path).copy(await Directory.pickDirectoryAsync());
      return true;
    } catch (error) {
      const { code, message } = error as Error & { code: string };
      if (PICKER_CANCELLED.includes(code)) return false;
      if (!/already exists/i.test(message)) throw error;
      throw new Refusal(`That folder already has a file named ${nameOf(path)}. Choose another folder.`);
    }
  },
};
