import { newId } from '../../defaults';
import { Refusal } from '../../refusal';
import type { Animation, Fractal } from '../../schema';
import { embedSubFlames, referencedIds } from '../../sub-flames';
import type { Library } from './layout';

export interface RestorePlan extends Library {
  /** How many records the library already has, unchanged. */
  present: number;
  problems: string[];
}

interface Identified {
  id: string;
}

/** These say where a device keeps its files or how far it got with an export, and not what the user made. */
const DEVICE_FIELDS = new Set(['thumbnailUri', 'outputUri', 'status', 'progress', 'uri', 'envelopeUri']);

function isSame(a: unknown, b: unknown): boolean {
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return a === b;
  const isSameField = (key: string): boolean =>
    DEVICE_FIELDS.has(key) || isSame(Reflect.get(a, key), Reflect.get(b, key));
  return Object.keys(a).every(isSameField) && Object.keys(b).every((key) => key in a || isSameField(key));
}

const byId = <Record extends Identified>(records: readonly Record[]): Map<string, Record> =>
  new Map(records.map((record) => [record.id, record]));

/** The records that the library lacks or has another version of, and the id that each will get. */
function newcomers<Record extends Identified>(
  backup: Map<string, Record>,
  library: Map<string, Record>,
): Map<string, string> {
  const differing = [...backup.values()].filter((record) => !isSame(record, library.get(record.id)));
  return new Map(differing.map(({ id }) => [id, library.has(id) ? newId() : id]));
}

/** A fractal whose source becomes a copy needs to be a copy too, or it would draw the library's version. */
function followSources(ids: Map<string, string>, backup: Map<string, Fractal>): void {
  const users = new Map<string, string[]>();
  for (const fractal of backup.values()) {
    for (const source of referencedIds(fractal)) {
      if (!users.get(source)?.push(fractal.id)) users.set(source, [fractal.id]);
    }
  }
  // A Map's iterator also visits what is added on the way.
  for (const [id, becomes] of ids) {
    for (const user of becomes === id ? [] : (users.get(id) ?? [])) if (!ids.has(user)) ids.set(user, newId());
  }
}

function withIds(fractal: Fractal, idOf: (id: string) => string): Fractal {
  const layers = fractal.layers.map((layer) => {
    const ref = layer.subFlameRef;
    const embedded = ref?.embedded && { embedded: withIds(ref.embedded, idOf) };
    return ref ? { ...layer, subFlameRef: { ...ref, fractalId: idOf(ref.fractalId), ...embedded } } : layer;
  });
  return { ...fractal, id: idOf(fractal.id), layers, parentIds: fractal.parentIds.map(idOf), thumbnailUri: '' };
}

/** What to add so that the library holds everything in the backup. Nothing in the library is replaced. */
export function planRestore(backup: Library, library: Library): RestorePlan {
  const problems: string[] = [];
  let present = 0;
  function additions<Record extends Identified>(records: Map<string, Record>, ids: Map<string, string>): Record[] {
    present += records.size - ids.size;
    return [...records.values()].filter(({ id }) => ids.has(id));
  }

  const [savedFractals, ownFractals] = [byId(backup.fractals), byId(library.fractals)];
  const fractalIds = newcomers(savedFractals, ownFractals);
  followSources(fractalIds, savedFractals);
  const idOf = (id: string): string => fractalIds.get(id) ?? id;
  const moved = byId(additions(savedFractals, fractalIds).map((fractal) => withIds(fractal, idOf)));
  const fractals = [...moved.values()].filter((fractal) => {
    try {
      return embedSubFlames(fractal, (id) => moved.get(id) ?? ownFractals.get(id));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push(`"${fractal.name}" was left out: ${error.message}`);
      return false;
    }
  });

  const savedScripts = byId(backup.scripts);
  const scriptIds = newcomers(savedScripts, byId(library.scripts));
  const scripts = additions(savedScripts, scriptIds).map((script) => ({
    ...script,
    id: scriptIds.get(script.id) ?? script.id,
    bundled: false,
  }));

  const savedAnimations = byId(backup.animations);
  const animationIds = newcomers(savedAnimations, byId(library.animations));
  const animations = additions(savedAnimations, animationIds).map((animation): Animation => ({
    ...animation,
    id: animationIds.get(animation.id) ?? animation.id,
    fractalId: idOf(animation.fractalId),
    status: 'draft',
    progress: 0,
    outputUri: null,
  }));
  return { fractals, scripts, animations, present, problems };
}
