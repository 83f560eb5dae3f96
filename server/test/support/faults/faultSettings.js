import { createRandom } from '../../../dev/simulation/createRandom.js';

export const FAULT_SEED = Number(process.env.FAULT_SEED ?? 1);
export const FAULT_COUNT = Number(process.env.FAULT_COUNT ?? 3);
export const FAULT_TIMEOUT_MS = (FAULT_COUNT + 1) * 60_000;

/** Creates a generator whose sequence depends only on FAULT_SEED and `streamName`. */
export function createFaultRandom(streamName) {
  const { sampleUniform } = createRandom(`${FAULT_SEED}:${streamName}`);
  const sampleInteger = (min, max) => min + Math.floor(sampleUniform() * (max - min + 1));
  return { sampleInteger, sampleItem: (items) => items[sampleInteger(0, items.length - 1)] };
}
