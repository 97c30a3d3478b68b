import { create } from 'zustand';
import { showError, showNotice, showSuccess } from '@/components';
import { billing, PRODUCTS, type Offer, type Product } from '@/services/billing';
import { onActiveChange } from '@/services/foreground';
import { changeEntitlements, keepHolding, useEntitlements } from './entitlements';
import { checkTrial } from './trial';

export const UNAVAILABLE = 'Store unavailable, try later';

/** A query that takes longer counts as unreachable. A purchase has no limit, as it waits for the buyer. */
const QUERY_MILLISECONDS = 30_000;

interface Shop {
  offers: Offer[];
  /** What the store is being asked for. */
  waitingFor: Product | 'offers' | 'restore' | null;
  isUnavailable: boolean;
}

export const useShop = create<Shop>(() => ({ offers: [], waitingFor: null, isUnavailable: false }));

/** One request at a time. Resolves with whether the store answered. */
async function ask(waitingFor: Shop['waitingFor'], request: () => Promise<void>): Promise<boolean> {
  if (billing.kind === 'absent' || useShop.getState().waitingFor) return true;
  useShop.setState({ waitingFor, isUnavailable: false });
  const isAnswered = await request().then(
    () => true,
    () => false,
  );
  useShop.setState({ waitingFor: null, isUnavailable: !isAnswered });
  return isAnswered;
}

function inTime<Result>(query: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, QUERY_MILLISECONDS);
    query.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function synchronise(): Promise<void> {
  // Prices first: they need a connection, so an offline store's empty list is never taken for a refund.
  useShop.setState({ offers: await inTime(billing.getProducts()) });
  await changeEntitlements(await inTime(billing.getEntitlements()));
}

export const refreshShop = (): Promise<boolean> => ask('offers', synchronise);

export async function buy(product: Product): Promise<void> {
  const isAnswered = await ask(product, async () => {
    const holding = await billing.buy(product);
    if (holding === 'none') return;
    await keepHolding(product, holding);
    if (holding === 'owned') showSuccess('Unlocked. Thank you!');
    else showNotice('It unlocks once the payment is approved.');
  });
  if (!isAnswered) showError(UNAVAILABLE);
}

export async function restore(): Promise<void> {
  const isAnswered = await ask('restore', async () => {
    await billing.restore();
    await synchronise();
    if (PRODUCTS.some((product) => useEntitlements.getState()[product] === 'owned')) showSuccess('Purchases restored');
    else showNotice('This account has no purchases to restore.');
  });
  if (!isAnswered) showError(UNAVAILABLE);
}

/** At launch: purchases may have been approved or refunded, and the trial may have ended, while the app was closed. */
export function startShop(): void {
  billing.listen(keepHolding);
  void checkTrial().then(refreshShop);
  onActiveChange((active) => active && void checkTrial());
}
