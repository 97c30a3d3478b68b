import type { Client } from './channel';
import type { CreateMethods } from './create';
import type { FileMethods } from './files';
import type { GpuMethods } from './gpu';
import type { RenderMethods } from './render';
import type { ScriptMethods } from './script';
import type { VideoMethods } from './video';

export * from './bridge';
export * from './channel';
export * from './create';
export * from './files';
export * from './gpu';
export * from './render';
export * from './script';
export * from './video';

export type EngineMethods = RenderMethods & FileMethods & VideoMethods & CreateMethods & ScriptMethods & GpuMethods;

export type Engine = Client<EngineMethods>;
