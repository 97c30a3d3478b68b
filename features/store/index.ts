export { isUnlocked, useIsUnlocked } from './entitlements';
