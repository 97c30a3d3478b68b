import type { Client } from './channel';
import type { RenderMethods } from './render';
import type { VideoMethods } from './video';

export * from './bridge';
export * from './channel';
export * from './render';
export * from './video';

export type EngineMethods = RenderMethods & VideoMethods;

export type Engine = Client<EngineMethods>;
