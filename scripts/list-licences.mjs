import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const LICENCE_FILE = /^(licen[cs]e|copying|notice)/i;

function paragraphsIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE.test(entry.name))
    .flatMap(({ name }) => readFileSync(join(folder, name), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Every installed package that the app depends on. Texts are indexes into `paragraphs`, since most are the same. */
export function listLicences(root) {
  const { packages: locked } = JSON.parse(readFileSync(join(root, 'package-lock.json'), 'utf8'));
  const indexes = new Map();
  const indexOf = (paragraph) => indexes.get(paragraph) ?? indexes.set(paragraph, indexes.size).size - 1;
  const packages = new Map();
  for (const [path, { dev, optional, devOptional, license }] of Object.entries(locked)) {
    if (!path || dev || optional || devOptional || !existsSync(join(root, path))) continue;
    const name = path.split('node_modules/').at(-1);
    if (!packages.has(name))
      packages.set(name, { name, licence: license, text: paragraphsIn(join(root, path)).map(indexOf) });
  }
  return {
    packages: [...packages.values()].sort((a, b) => a.name.localeCompare(b.name, 'en')),
    paragraphs: [...indexes.keys()],
  };
}
