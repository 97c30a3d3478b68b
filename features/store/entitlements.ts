import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create } from 'zustand';
import { billing, type Holding, type Product } from '@/services/billing';

const holding = z.enum(['owned', 'pending', 'none']).catch('none');

const entitlementsSchema = z.object({
  gpu: holding,
  sequencer: holding,
  trialEndsAt: z.iso.datetime().nullable().catch(null),
  /** Set for good once the clock was seen past `trialEndsAt`. */
  trialEnded: z.boolean().catch(false),
});

export type Entitlements = z.infer<typeof entitlementsSchema>;

/** One for each kind of store, so that a release never reads what the test store gave. */
const STORAGE_KEY = `entitlements.${billing.kind}`;
const NOTHING = entitlementsSchema.parse({});

export const useEntitlements = create<Entitlements & { isLoaded: boolean }>(() => ({ ...NOTHING, isLoaded: false }));

async function readCache(): Promise<Entitlements> {
  try {
    return entitlementsSchema.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
  } catch {
    // The store gives purchases back at the next query.
    return NOTHING;
  }
}

let loading: Promise<void> | undefined;

export const loadEntitlements = (): Promise<void> =>
  (loading ??= readCache().then((cached) => useEntitlements.setState({ ...cached, isLoaded: true })));

/** Takes effect at once, and fails if it cannot be stored. */
export async function changeEntitlements(change: Partial<Entitlements>): Promise<void> {
  await loadEntitlements();
  useEntitlements.setState(change);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(entitlementsSchema.parse(useEntitlements.getState())));
}

export const keepHolding = (product: Product, held: Holding): Promise<void> => changeEntitlements({ [product]: held });

export const isOnTrial = ({ trialEndsAt, trialEnded }: Entitlements): boolean => trialEndsAt !== null && !trialEnded;

const unlocks = (entitlements: Entitlements, product: Product): boolean =>
  entitlements[product] === 'owned' || (product === 'gpu' && isOnTrial(entitlements));

/** Whether the add-on is owned or on trial. */
export const isUnlocked = (product: Product): boolean => unlocks(useEntitlements.getState(), product);

export const useIsUnlocked = (product: Product): boolean => useEntitlements((state) => unlocks(state, product));
