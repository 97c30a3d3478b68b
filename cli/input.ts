import { readFileSync } from 'node:fs';
import { Refusal } from '@/flame/refusal';
import { fractalSchema, parseRecord, type Fractal } from '@/flame/schema';
import { reasonOf } from './report';

export function readInput(path: string): Fractal {
  try {
    return parseRecord(fractalSchema, JSON.parse(readFileSync(path, 'utf8')));
  } catch (error) {
    throw new Refusal(`Cannot read ${path}: ${reasonOf(error)}`);
  }
}
