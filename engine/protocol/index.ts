import type { Client } from './channel';
import type { CreateMethods } from './create';
import type { FileMethods } from './files';
import type { RenderMethods } from './render';
import type { ScriptMethods } from './script';
import type { VideoMethods } from './video';

export * from './bridge';
export * from './channel';
export * from './create';
export * from './files';
export * from './render';
export * from './script';
export * from './video';

export type EngineMethods = RenderMethods & FileMethods & VideoMethods & CreateMethods & ScriptMethods;

export type Engine = Client<EngineMethods>;
