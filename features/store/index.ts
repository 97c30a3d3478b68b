export { isUnlocked, useIsUnlocked } from './entitlements';
export { checkTrial } from './trial';
