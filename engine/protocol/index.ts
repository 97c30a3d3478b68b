import type { Client } from './channel';
import type { RenderMethods } from './render';

export * from './bridge';
export * from './channel';
export * from './render';

export type EngineMethods = RenderMethods;

export type Engine = Client<EngineMethods>;
