import { getRandomValues, randomUUID } from 'expo-crypto';
import { createRandomIntegerSource } from '../../domain/random';

/** The planner draws thousands of values, so one native call fetches a batch. */
const BATCH_SIZE = 256;

let unusedValues: number[] = [];

function getRandomUint32(): number {
  const value = unusedValues.pop();
  if (value !== undefined) return value;
  unusedValues = Array.from(getRandomValues(new Uint32Array(BATCH_SIZE)));
  return getRandomUint32();
}

export const getRandomInteger = createRandomIntegerSource(getRandomUint32);

export function generateId(): string {
  return randomUUID();
}
