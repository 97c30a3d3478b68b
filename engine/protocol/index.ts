import type { Client } from './channel';
import type { FileMethods } from './files';
import type { RenderMethods } from './render';
import type { VideoMethods } from './video';

export * from './bridge';
export * from './channel';
export * from './files';
export * from './render';
export * from './video';

export type EngineMethods = RenderMethods & FileMethods & VideoMethods;

export type Engine = Client<EngineMethods>;
