export * from './animation';
export { FORMAT_VERSION } from './fields';
export * from './fractal';
export * from './limits';
export * from './parse';
export * from './script';
