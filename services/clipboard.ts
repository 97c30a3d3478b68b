import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const clipboard = {
  read: (): Promise<string> => getStringAsync(),
  async write(text: string): Promise<void> {
    if (!(await setStringAsync(text))) throw new Error('The clipboard could not be written to.');
  },
};
