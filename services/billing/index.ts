import { releaseBilling } from './app-store';
import { IS_TEST_EXPORT } from './export-flag';
import { localBilling } from './local';

export * from './types';

export const billing = __DEV__ || IS_TEST_EXPORT ? localBilling : releaseBilling;
