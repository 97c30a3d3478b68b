import { newVariation } from '../../defaults';
import { LIMITS, type Variation } from '../../schema';
import { FLAM3_VARIATIONS, variationNamed } from '../../variations';
import type { Report } from '../report';
import { splitRepeatMark, type Attribute, type Attributes } from './attributes';
import { tidy, type Reading } from './dialect';
import { hasEffect, reportSetting } from './leftovers';
import { amountOffset, parameterSpellings, variationSpelled, type StagedName } from './variation-names';

/** Reads what is left of a transform's attributes once its own have been taken. */
export function readVariations(attributes: Attributes, { dialect, report }: Reading): Variation[] {
  spellOutNumbered(attributes);
  const order = attributes.text('var_order')?.toLowerCase().split(/\s+/, 100) ?? [];
  const known = attributes.rest().flatMap(({ key }) => {
    const { base } = splitRepeatMark(key);
    const staged = variationSpelled(base);
    // Apophysis and JWildfire flatten last, wherever the attribute stands.
    const place = base === 'flatten' && dialect.program !== 'Fractorium' ? order.length : order.indexOf(base);
    return staged ? [{ key, staged, place }] : [];
  });
  known.sort((a, b) => a.place - b.place);
  const variations = known.flatMap(({ key, staged }) => readVariation(attributes, key, staged, report) ?? []);
  const unknown = unknownVariations(attributes, new Set(known.map(({ key }) => splitRepeatMark(key).base)), report);

  const isSummed = ({ stage }: Variation): boolean => stage === 'main';
  // Without a stand-in, a transform that loses its only variation would draw one dot.
  const stoodIn = variations.some(isSummed) ? undefined : unknown.find(({ key }) => !/^(pre|post)_/.test(key));
  for (const attribute of unknown) {
    const { base } = splitRepeatMark(attribute.name);
    if (attribute === stoodIn) report.add('replaced', 'Variations that the app lacks became linear', base);
    else report.add('dropped', 'Variations that the app lacks were left out', base);
  }
  if (stoodIn) {
    return [...variations, newVariation('linear', report.clamped('amount', Number(stoodIn.value), LIMITS.number))];
  }
  // Fractorium passes the point through a transform that has only pre and post variations. Its flatten is neither.
  const passesThrough =
    dialect.program === 'Fractorium' && !variations.some((v) => isSummed(v) || v.name === 'flatten');
  return passesThrough ? [...variations, newVariation('linear')] : variations;
}

/** The oldest files give one variation by its number, or every amount in flam3's order. */
function spellOutNumbered(attributes: Attributes): void {
  const numbers = attributes.numbers('var1', 1) ?? attributes.numbers('var') ?? [];
  const amounts = numbers.length === 1 ? [[numbers[0], 1]] : [...numbers.entries()];
  for (const [index, amount] of amounts) attributes.add(FLAM3_VARIATIONS[index] ?? `number ${index}`, String(amount));
}

function readVariation(
  attributes: Attributes,
  key: string,
  spelled: StagedName,
  report: Report,
): Variation | undefined {
  const { base, mark } = splitRepeatMark(key);
  const parameter = (name: string): number | undefined =>
    attributes.number(...parameterSpellings(base, name).map((spelling) => spelling + mark));
  const amount = attributes.number(key) ?? 0;
  // JWildfire's priority moves a variation to another stage. It may write 0 beside a name that has its own.
  const priority = parameter('fx_priority') ?? 0;
  const stage = priority === 0 ? spelled.stage : priority < 0 ? 'pre' : 'post';
  const values = Object.entries(variationNamed(spelled.name).params).map(
    ([name, { absent }]) => [name, parameter(name) ?? absent] as const,
  );
  const logBase = spelled.name === 'log' ? (parameter('base') ?? Math.E) : Math.E;
  if (amount === 0) return undefined;

  const hasOwnBase = Math.abs(logBase - Math.E) > 1e-4;
  const name = hasOwnBase ? 'log_apo' : spelled.name;
  const params = Object.fromEntries(
    (hasOwnBase ? [['base', logBase] as const] : values).map(([parameterName, value]) => [
      parameterName,
      report.clamped(`${name} ${parameterName}`, value, LIMITS.number),
    ]),
  );
  if (name === 'crackle' && params.distort !== 0) {
    report.add('replaced', "Crackle's cells are scattered in another pattern than the original's");
  }
  const offset = amountOffset({ name, stage });
  return { name, amount: report.clamped(name, offset ? tidy(amount - offset) : amount, LIMITS.number), params, stage };
}

/** The keys that `key` could be a parameter of, longest first. */
function possibleOwners(key: string): string[] {
  const words = splitRepeatMark(key).base.slice(0, 100).split('_');
  return words.slice(1).map((_, dropped) => words.slice(0, -1 - dropped).join('_'));
}

/** Sorts the leftovers: unknown variations are returned, their parameters go with them, and settings are reported. */
function unknownVariations(attributes: Attributes, known: Set<string>, report: Report): Attribute[] {
  const rest = attributes.rest();
  const keys = new Set(rest.map(({ key }) => splitRepeatMark(key).base));
  // Only a variation has a priority, whatever its name starts with.
  const hasPriority = (key: string): boolean => keys.has(`${splitRepeatMark(key).base}_fx_priority`);
  return rest.filter(hasEffect).filter(({ key, name, value }) => {
    if (hasPriority(key)) return Number.isFinite(Number(value));
    const owners = possibleOwners(key);
    if (owners.some((owner) => keys.has(owner) || isParameterOf(owner, key))) return false;
    const isSetting = /^(mod_|var_color|color|wfield_)/.test(key) || !Number.isFinite(Number(value));
    if (!isSetting && !owners.some((owner) => known.has(owner))) return true;
    // auger_half_scale is derived from auger_scale.
    if (!key.endsWith('auger_half_scale')) reportSetting(name, report);
    return false;
  });
}

/** Some programs write the parameters of variations that a transform does not use. */
function isParameterOf(spelling: string, key: string): boolean {
  const name = variationSpelled(spelling)?.name;
  return name !== undefined && Object.keys(variationNamed(name).params).includes(key.slice(spelling.length + 1));
}
