import { newId } from '@/flame/defaults';
import { checkedName, withSuffix } from '@/flame/edits';
import { Refusal } from '@/flame/refusal';
import { FORMAT_VERSION, LIMITS, scriptSchema, type Script } from '@/flame/schema';
import { createCollection } from '@/services/records';
import { BUNDLED_SCRIPTS, STARTING_SOURCES } from './bundled';

/** The user's own. */
export const scripts = createCollection({ folder: 'scripts', noun: 'script', schema: scriptSchema });

const bundledWithId = (id: string): Script | undefined => BUNDLED_SCRIPTS.find((script) => script.id === id);

export const findScript = (id: string): Script | undefined => scripts.get(id) ?? bundledWithId(id);
export const useScript = (id: string): Script | undefined => scripts.useRecord(id) ?? bundledWithId(id);

function add(fields: Pick<Script, 'name' | 'kind' | 'source'>): Script {
  const script = {
    ...fields,
    version: FORMAT_VERSION,
    id: newId(),
    bundled: false,
    updatedAt: new Date().toISOString(),
  } as const;
  scripts.edit(script);
  return script;
}

export function newScript(kind: Script['kind']): Script {
  const taken = scripts.all().map(({ name }) => name);
  let number = 1;
  while (taken.includes(`Script ${number}`)) number++;
  return add({ name: `Script ${number}`, kind, source: STARTING_SOURCES[kind] });
}

export const duplicateScript = (script: Script): Script => add({ ...script, name: withSuffix(script.name, ' copy') });

export const renameScript = (script: Script, name: string): void =>
  scripts.edit({ ...script, name: checkedName(name) });

/** Gives the script that now holds the text: a bundled one is copied first. */
export function editSource(script: Script, source: string): Script {
  const { max } = LIMITS.scriptLength;
  if (source.length > max) throw new Refusal(`A script holds at most ${max} characters, so this text is not saved.`);
  const edited = { ...(script.bundled ? duplicateScript(script) : script), source };
  scripts.edit(edited);
  return edited;
}
