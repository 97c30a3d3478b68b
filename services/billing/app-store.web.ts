import type { Billing } from './types';

const refuse = (): Promise<never> => Promise.reject(new Error('Purchases need the phone app.'));

/** A browser has no app store. */
export const releaseBilling: Billing = {
  kind: 'absent',
  getProducts: refuse,
  buy: refuse,
  restore: refuse,
  getEntitlements: refuse,
  listen() {},
};
