import { navigation } from '../navigation/routes';
import { fractals } from './store';

/** Waits for the whole library, which the Editor needs to resolve sub-flames and to find cycles. */
export async function openEditor(fractalId: string): Promise<void> {
  await fractals.load();
  navigation.navigate('Editor', { fractalId });
}
