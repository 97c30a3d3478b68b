export * from './bindings';
export * from './clips';
export * from './envelope';
export * from './frames';
export * from './loop';
export * from './parameters';
export * from './settings';
export * from './timing';
