export type { EditorDocument } from './document';
export * from './edit-helpers';
export * from './editor-store';
export * from './hooks';
export type { Selection } from './selection';
