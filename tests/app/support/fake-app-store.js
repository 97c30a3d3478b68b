import { Platform } from 'react-native';

const SKU_PREFIX = 'com.fractalartcreator.app.';
const listeners = {};

/** What stands behind the fake: set `next` to an error code, `pending` or `purchased`. */
export const appStore = {
  reset() {
    Object.assign(appStore, { isOnline: true, next: 'purchased', held: [], finished: [] });
  },
  purchase: (product, fields = {}) => ({
    id: product,
    transactionId: product,
    purchaseToken: product,
    productId: SKU_PREFIX + product,
    purchaseState: 'purchased',
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    transactionDate: 1,
    quantity: 1,
    isAutoRenewing: false,
    ...fields,
  }),
  emit: (event, payload) => listeners[event](payload),
};
appStore.reset();

const failure = (code) => Object.assign(new Error(code), { code });

function requireConnection() {
  if (!appStore.isOnline) throw failure('network-error');
  return true;
}

/** expo-iap's native module, from its types and Swift and Kotlin sources. The library's own JavaScript runs over it. */
export const nativeModule = {
  addListener: (event, listener) => void (listeners[event] = listener),
  initConnection: async () => true,
  syncIOS: async () => requireConnection(),
  async fetchProducts(request, androidSkus) {
    requireConnection();
    return (androidSkus ?? request.skus).map((id) => ({ id, platform: Platform.OS, displayPrice: '5,49 €' }));
  },
  // A store answers from its own cache when offline, and that may be empty.
  getAvailableItems: async () => (appStore.isOnline ? appStore.held : []),
  async requestPurchase({ request, skus }) {
    requireConnection();
    const isAndroid = Platform.OS === 'android';
    const outcome = appStore.next === 'pending' && !isAndroid ? 'deferred-payment' : appStore.next;
    if (outcome !== 'purchased' && outcome !== 'pending') {
      appStore.emit('purchase-error', { code: outcome, message: outcome });
      if (isAndroid) return [];
      throw failure(outcome);
    }
    const product = (isAndroid ? skus[0] : request.apple.sku).slice(SKU_PREFIX.length);
    const purchase = appStore.purchase(product, { purchaseState: outcome });
    appStore.held.push(purchase);
    appStore.emit('purchase-updated', purchase);
    return isAndroid ? [purchase] : purchase;
  },
  finishTransaction: async ({ id }, isConsumable) => appStore.finished.push(isConsumable ? 'consumed' : id),
  acknowledgePurchaseAndroid: async (token) => appStore.finished.push(token),
};
