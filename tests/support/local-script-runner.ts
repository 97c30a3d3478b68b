import { runInNewContext } from 'node:vm';
import { globalsOf } from '@/engine/script/api';
import { Draft } from '@/engine/script/draft';
import { failureFrom, SCRIPT_FILE } from '@/engine/script/failures';
import { PRELUDE } from '@/engine/script/prelude';
import { answerRequest, describeMembers } from '@/engine/script/requests';
import { seededRandom } from '@/flame/seeded-random';

/** A `ScriptRunner` for screen tests: the real API in Node's own interpreter, with no worker, limits or framing. */
export async function runLocally(source, { print, ...request }) {
  const draft = new Draft({ source, ...request });
  const sandbox = {};
  runInNewContext(`'use strict'; ${PRELUDE}`, sandbox)(
    (text) => answerRequest(draft, text),
    print,
    () => draft.random.next(),
    (seed) => void (draft.random = seededRandom(seed)),
    JSON.stringify(describeMembers(draft)),
    JSON.stringify(globalsOf(draft)),
  );
  try {
    runInNewContext(`'use strict'; ${source}`, sandbox, { filename: SCRIPT_FILE });
    return draft.fractal;
  } catch (error) {
    return failureFrom(error);
  }
}
