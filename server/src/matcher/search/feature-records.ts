// The compact form in which catalog features are stored and indexed. A record is a key (the word; in
// the index, the image), four bytes for the frame, and four bits for each component of the vector.
import { DESCRIPTOR_LENGTH } from '../features/describe-keypoint.ts';
import type { Features, Frame } from '../features/extract-features.ts';
import { findWord, projectDescriptor, splitRows, VECTOR_LENGTH, type Vocabulary } from './vocabulary.ts';

const CODE_OFFSET = 2;
const COMPONENTS_PER_INTEGER = 8;
/** In 32-bit integers. */
export const RECORD_LENGTH = CODE_OFFSET + VECTOR_LENGTH / COMPONENTS_PER_INTEGER;
const LEVEL_COUNT = 16;
/** The step of the optimal uniform 16-level quantiser of a Gaussian, in standard deviations. */
const LEVEL_STEP = 0.335;
const SIGMA_STEPS_PER_OCTAVE = 32;
const ANGLE_STEP = (2 * Math.PI) / 256;

function encodeFrame({ x, y, sigma, angle }: Frame): number {
  const bytes = [x, y, Math.log2(sigma) * SIGMA_STEPS_PER_OCTAVE, angle / ANGLE_STEP];
  return bytes.reduce((packed, value, index) => packed | ((Math.round(value) & 0xff) << (8 * index)), 0);
}

export function decodeFrame(records: Int32Array, offset: number): Frame {
  const packed = records[offset + 1]!;
  return {
    x: packed & 0xff,
    y: (packed >>> 8) & 0xff,
    sigma: 2 ** (((packed >>> 16) & 0xff) / SIGMA_STEPS_PER_OCTAVE),
    angle: (packed >>> 24) * ANGLE_STEP,
  };
}

export function encodeFeatures(vocabulary: Vocabulary, { frames, descriptors }: Features): Int32Array {
  const records = new Int32Array(frames.length * RECORD_LENGTH);
  splitRows(descriptors, DESCRIPTOR_LENGTH).forEach((descriptor, index) => {
    const vector = projectDescriptor(vocabulary, descriptor);
    const offset = index * RECORD_LENGTH;
    records[offset] = findWord(vocabulary, vector);
    records[offset + 1] = encodeFrame(frames[index]!);
    for (let component = 0; component < VECTOR_LENGTH; component++) {
      const steps = Math.floor(vector[component]! / (LEVEL_STEP * vocabulary.deviations[component]!));
      const level = Math.max(0, Math.min(LEVEL_COUNT - 1, steps + LEVEL_COUNT / 2));
      records[offset + CODE_OFFSET + Math.floor(component / COMPONENTS_PER_INTEGER)]! |=
        level << (4 * (component % COMPONENTS_PER_INTEGER));
    }
  });
  return records;
}

/** The squared difference between each component of `vector` and each of its quantisation levels. */
export function createDistanceTable({ deviations }: Vocabulary, vector: Float32Array): Float32Array {
  const table = new Float32Array(VECTOR_LENGTH * LEVEL_COUNT);
  for (let component = 0; component < VECTOR_LENGTH; component++) {
    const step = LEVEL_STEP * deviations[component]!;
    for (let level = 0; level < LEVEL_COUNT; level++) {
      const difference = vector[component]! - (level + 0.5 - LEVEL_COUNT / 2) * step;
      table[component * LEVEL_COUNT + level] = difference * difference;
    }
  }
  return table;
}

/**
 * The squared distance from the table's vector to a record, or some larger value as soon as it exceeds
 * `bound`. Starts with the last components: records of one word differ most in those.
 */
export function measureRecordDistance(
  table: Float32Array,
  records: Int32Array,
  offset: number,
  bound: number,
): number {
  let sum = 0;
  for (let group = RECORD_LENGTH - CODE_OFFSET - 1; group >= 0 && sum < bound; group--) {
    const code = records[offset + CODE_OFFSET + group]!;
    const base = group * COMPONENTS_PER_INTEGER * LEVEL_COUNT;
    sum +=
      table[base + (code & 15)]! +
      table[base + 16 + ((code >>> 4) & 15)]! +
      (table[base + 32 + ((code >>> 8) & 15)]! + table[base + 48 + ((code >>> 12) & 15)]!) +
      (table[base + 64 + ((code >>> 16) & 15)]! +
        table[base + 80 + ((code >>> 20) & 15)]! +
        (table[base + 96 + ((code >>> 24) & 15)]! + table[base + 112 + (code >>> 28)]!));
  }
  return sum;
}
