import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const LICENCE_FILE = /^(licen[cs]e|copying|notice)/i;
/** The packages of package.json that only build or check the app. */
const TOOLS =
  /^(@types\/|@axe-core\/|@playwright\/|@testing-library\/|@react-native\/jest|eslint|jest|prettier|(acorn|binaryen|esbuild|fast-check|globals|pngjs|react-test-renderer|sirv|typescript)$)/;

/** Where Node finds `name` from the package at `from`, as a key of the lock file. */
function locate(locked, from, name) {
  const path = `${from && `${from}/`}node_modules/${name}`;
  if (path in locked || !from) return path;
  return locate(locked, from.slice(0, Math.max(0, from.lastIndexOf('/node_modules/'))), name);
}

function appPackagePaths(locked) {
  const direct = Object.keys(locked[''].devDependencies).filter((name) => !TOOLS.test(name));
  const paths = new Set(direct.map((name) => locate(locked, '', name)));
  for (const path of paths) {
    for (const name of Object.keys(locked[path].dependencies ?? {})) paths.add(locate(locked, path, name));
  }
  return paths;
}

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
  for (const path of appPackagePaths(locked)) {
    const { license } = locked[path];
    const name = path.split('node_modules/').at(-1);
    if (!packages.has(name))
      packages.set(name, { name, licence: license, text: paragraphsIn(join(root, path)).map(indexOf) });
  }
  return {
    packages: [...packages.values()].sort((a, b) => a.name.localeCompare(b.name, 'en')),
    paragraphs: [...indexes.keys()],
  };
}
