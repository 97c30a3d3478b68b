/**
 * With TEST_STORE=1, metro.config.js takes export-flag.test-store.ts in this file's place. An inlined environment
 * variable would stay in Metro's cache and reach the next release.
 */
export const IS_TEST_EXPORT: boolean = false;
