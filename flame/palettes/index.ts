export * from './named';
export * from './random-palette';
