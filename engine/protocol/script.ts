import type { Fractal } from '@/flame/schema';
import type { Method } from './channel';

export const SCRIPT_LIMITS = { seconds: 10, megabytes: 50, outputLines: 200, lineLength: 500 } as const;

export interface ScriptRequest {
  source: string;
  seed: number;
  /** The fractal to modify, as the library holds it, and its selected layer. Null to create one. */
  subject: { fractal: Fractal; layerId: string } | null;
  /** What a script may add as sub-flames. Only ids, names and layers are read, so transforms may be left out. */
  library: Fractal[];
}

/** Only a stop at a limit, or a thrown value that is no error, has no line. */
export interface ScriptFailure {
  line?: number;
  message: string;
}

export interface ScriptSuccess {
  fractal: Fractal;
  /** Whether the script called `autoFrame()`. */
  wantsFraming: boolean;
}

export interface ScriptMethods {
  /** Each event is a printed line. */
  script: Method<ScriptRequest, ScriptSuccess | ScriptFailure, string>;
}
