import { toSpatial } from '@/flame/matrix';
import type { Transform } from '@/flame/schema';
import { seededRandom, type Random } from '@/flame/seeded-random';
import * as at from '../kernels/layout';
import { CHANCE_UNIT, CHOICE, CHOICE_LOW_BITS, CHOICE_SLOTS, MAP, RECORD, TRANSFORM } from '../kernels/layout';
import type { Machine } from '../machine';
import { aliasTable, followersOf } from './alias-table';
import { passesOf } from './passes';
import type { Run } from './protocol';

/** flam3 takes 15, but its walkers live longer than those of a small render. */
const WARM_UP_STEPS = 100;
/** Keeps a colour that decays towards 0 out of the subnormal numbers, which are slow. */
const COLOR_FLOOR = 1e-20;

const addressOf = (index: number): number => at.TRANSFORMS + index * TRANSFORM.size;

/** Writes alias tables and maps one after another, from TABLES on. */
class TableWriter {
  end = at.TABLES;

  constructor(private readonly machine: Machine) {}

  choices(weights: number[]): number {
    const start = this.end;
    aliasTable(weights, CHOICE_SLOTS).forEach(({ share, alias }, index) => {
      this.machine.setInt(this.end + CHOICE.threshold, Math.round(Math.min(share, 1) * 2 ** CHOICE_LOW_BITS));
      this.machine.setInt(this.end + CHOICE.own, addressOf(index));
      this.machine.setInt(this.end + CHOICE.alias, addressOf(alias));
      this.end += CHOICE.size;
    });
    return start;
  }

  transform(address: number, transform: Transform, spatial: boolean): void {
    const { machine } = this;
    const { affine, color, colorSpeed } = transform;
    machine.setReals(address + TRANSFORM.affine, [
      ...toSpatial(affine),
      1 - colorSpeed,
      color * colorSpeed + COLOR_FLOOR,
    ]);
    machine.setInt(address + TRANSFORM.maps, this.end);
    for (const { kernel, fromOutput, toOutput, keep, numbers } of passesOf(transform, spatial)) {
      machine.setInt(this.end + MAP.kernel, kernel);
      machine.setInt(this.end + MAP.fromOutput, -fromOutput);
      machine.setInt(this.end + MAP.toOutput, -toOutput);
      machine.setInt(this.end + MAP.keep, -keep);
      machine.setReals(this.end + MAP.numbers, numbers);
      this.end += MAP.size;
    }
    machine.setInt(address + TRANSFORM.mapsEnd, this.end);
  }
}

function scatterWalkers(machine: Machine, records: number, weights: number[], random: Random): void {
  const lanes = (min: number): number[] => [0, 0, 0, 0].map(() => random.between(min, 1));
  for (let record = at.WALKERS; record < at.WALKERS + records * RECORD.size; record += RECORD.size) {
    machine.setReals(record, [...lanes(-1), ...lanes(-1), ...lanes(0), 0, 0, 0, 0]);
  }
  // Xaos can split a flame into parts that never meet. Each starts with its weight's share, to the nearest record.
  const [total, offset] = [weights.reduce((sum, weight) => sum + weight, 0), random.next()];
  const boundary = (weightBefore: number): number =>
    at.WALKERS + RECORD.size * Math.floor((weightBefore / total) * records + offset);
  let before = 0;
  weights.forEach((weight, index) => {
    machine.setInt(addressOf(index) + TRANSFORM.group, boundary(before));
    machine.setInt(addressOf(index) + TRANSFORM.groupEnd, boundary((before += weight)));
  });
}

export const stepOf = (machine: Machine, spatial: boolean): ((mode: number) => number) =>
  spatial ? machine.kernels.stepSpatial : machine.kernels.stepFlat;

/** Puts a flame's numbers and warmed-up walkers in the machine. Returns where that state ends. */
export function startRun(machine: Machine, { walk, inking, records, seeds }: Run): number {
  const { transforms, finalTransform, view, spatial } = walk;
  const random = seededRandom(...seeds);
  const tables = new TableWriter(machine);
  const weights = transforms.map(({ weight }) => weight);
  const plainChoices = tables.choices(weights);

  transforms.forEach((transform, index) => {
    const address = addressOf(index);
    const followers = followersOf(transform, weights);
    machine.setInt(address + TRANSFORM.choices, followers ? tables.choices(followers) : plainChoices);
    machine.setInt(address + TRANSFORM.colorRow, inking.transforms[index].row * inking.colors);
    machine.setInt(address + TRANSFORM.chance, Math.round(inking.transforms[index].chance * CHANCE_UNIT));
    machine.setInt(address + TRANSFORM.list, at.LISTS + index * at.LIST_BYTES);
    machine.setInt(address + TRANSFORM.listEnd, at.LISTS + index * at.LIST_BYTES);
    tables.transform(address, transform, spatial);
  });
  if (finalTransform) tables.transform(at.FINAL_TRANSFORM, finalTransform, spatial);
  machine.setInt(at.FINAL_TRANSFORM + TRANSFORM.chance, Math.round((finalTransform?.opacity ?? 0) * CHANCE_UNIT));

  const { color, colorSpeed } = finalTransform ?? { color: 0, colorSpeed: 0 };
  machine.setReals(
    at.COLOR_SCALES,
    [1, 0, 1 - colorSpeed, color * colorSpeed].map((value) => value * inking.colors),
  );
  machine.setReals(at.LAST_COLOR, [inking.colors - 1]);
  machine.setReals(at.VIEW, view);
  machine.setInt(at.TRANSFORMS_END, addressOf(transforms.length));
  machine.setInt(at.RECORD_COUNT, records);
  for (let lane = 0; lane < 16; lane += 4) {
    machine.setInt(at.RANDOM_COUNTERS + lane, random.seed());
    machine.setInt(at.RANDOM_STEPS + lane, random.seed() | 1);
  }

  scatterWalkers(machine, records, weights, random);
  const step = stepOf(machine, spatial);
  for (let count = 0; count < WARM_UP_STEPS; count++) step(at.STEP_MODE.warmUp);
  return tables.end;
}
