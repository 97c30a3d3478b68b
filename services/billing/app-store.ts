import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { NO_HOLDINGS, PRODUCTS, type Billing, type Holding, type HoldingListener, type Product } from './types';

/** The non-consumable products' ids in App Store Connect and the Play Console. */
const skuOf = (product: Product): string => `com.fractalartcreator.app.${product}`;
const productOf = (sku: string): Product | undefined => PRODUCTS.find((product) => skuOf(product) === sku);

const codeOf = (error: unknown): unknown => (error as { code?: unknown }).code;

function holdingOf(purchase: Purchase): Holding {
  if ('revocationDateIOS' in purchase && purchase.revocationDateIOS) return 'none';
  return ({ purchased: 'owned', pending: 'pending', unknown: 'none' } as const)[purchase.purchaseState];
}

let listener: HoldingListener | undefined;
let connection: Promise<void> | undefined;
let isListening = false;
/** A purchase ends in an event, and not in the result of the call that began it. */
let buying: { product: Product; resolve(holding: Holding): void; reject(error: unknown): void } | undefined;

async function deliver(purchase: Purchase): Promise<void> {
  const product = productOf(purchase.productId);
  if (!product) return;
  const holding = holdingOf(purchase);
  if (purchase.purchaseState !== 'unknown') await listener?.(product, holding);
  if (buying?.product === product) buying.resolve(holding);
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (purchase.purchaseState !== 'purchased' || isAcknowledged) return;
  // An unfinished purchase comes again at the next launch or query.
  await finishTransaction({ purchase, isConsumable: false }).catch(() => {});
}

async function connect(): Promise<void> {
  if (!isListening) {
    // Before connecting, which is when iOS replays what is unfinished. A refund repeats its purchase's id.
    const hear = (purchase: Purchase): void => void deliver(purchase).catch((error) => buying?.reject(error));
    purchaseUpdatedListener(hear, { dedupeTransactionIOS: false });
    purchaseErrorListener((error) => buying?.reject(error));
    isListening = true;
  }
  if (!(await initConnection())) throw new Error('The store did not connect.');
}

/** After any failure the next call connects again, since Play drops its connection at will. */
async function connected<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    await (connection ??= connect());
    return await work();
  } catch (error) {
    connection = undefined;
    throw error;
  }
}

function purchase(product: Product): Promise<Holding> {
  const sku = skuOf(product);
  return new Promise((resolve, reject) => {
    buying = { product, resolve, reject };
    requestPurchase({ type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } })
      // In case no event follows. Delivering twice does no harm.
      .then((result) => Promise.all([result ?? []].flat().map(deliver)))
      .catch(reject);
  });
}

/** StoreKit and Play Billing. Receipts go to no server. */
export const releaseBilling: Billing = {
  kind: 'app-store',
  getProducts: () =>
    connected(async () => {
      const listed = (await fetchProducts({ skus: PRODUCTS.map(skuOf), type: 'in-app' })) ?? [];
      if (listed.length === 0) throw new Error('The store lists no products.');
      return listed.map(({ id, displayPrice }) => ({ product: productOf(id)!, price: displayPrice }));
    }),
  async buy(product) {
    try {
      return await connected(() => purchase(product));
    } catch (error) {
      const code = codeOf(error);
      if (code === ErrorCode.UserCancelled) return 'none';
      if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
      if (code === ErrorCode.AlreadyOwned) return (await releaseBilling.getEntitlements())[product];
      throw error;
    } finally {
      buying = undefined;
    }
  },
  restore: () => connected(restorePurchases),
  getEntitlements: () =>
    connected(async () => {
      const holdings = { ...NO_HOLDINGS };
      for (const held of await getAvailablePurchases()) {
        const product = productOf(held.productId);
        if (!product || holdings[product] === 'owned') continue;
        holdings[product] = holdingOf(held);
        // Play refunds what is not acknowledged in three days, and sends no event for a payment made while we were closed.
        await deliver(held);
      }
      return holdings;
    }),
  listen(next) {
    listener = next;
  },
};
