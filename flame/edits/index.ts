/**
 * Every edit is a pure function that returns a new value, or throws `Refusal` and changes nothing. Each takes the
 * smallest part that it needs; `updateLayer`, `updateTransform` and `updatePalette` lift it to the whole fractal.
 */
export * from './affine';
export * from './dimension';
export * from './layers';
export * from './names';
export * from './palette';
export * from './sub-flames';
export * from './symmetry';
export * from './transforms';
export * from './variations';
export * from './view';
export * from './xaos';
