export const PRODUCTS = ['gpu', 'sequencer'] as const;
export type Product = (typeof PRODUCTS)[number];

export interface Offer {
  product: Product;
  /** As the store writes it, in the buyer's currency. */
  price: string;
}

/** A pending purchase waits for a parent's approval or a cash payment, and unlocks nothing yet. */
export type Holding = 'owned' | 'pending' | 'none';
export type Holdings = Record<Product, Holding>;

/** Must keep the change before it resolves, because only then is the store told that it was delivered. */
export type HoldingListener = (product: Product, holding: Holding) => Promise<void>;

/** Every call fails when the store is unreachable or refuses. */
export interface Billing {
  readonly kind: 'app-store' | 'local' | 'absent';
  getProducts(): Promise<Offer[]>;
  /** Resolves with `none` when the buyer backs out. */
  buy(product: Product): Promise<Holding>;
  /** Asks the store to look again, which may make the buyer sign in. `getEntitlements` has the result. */
  restore(): Promise<void>;
  getEntitlements(): Promise<Holdings>;
  /** Hears of every purchase, approval and refund, whenever it arrives. */
  listen(listener: HoldingListener): void;
}

export const NO_HOLDINGS: Holdings = { gpu: 'none', sequencer: 'none' };
