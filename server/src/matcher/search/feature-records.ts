// The compact form in which catalog features are stored and indexed. A record is a key (the word; in
// the index, the image), four bytes for the frame, and four bits for each component of the vector.
import { DESCRIPTOR_LENGTH } from '../features/describe-keypoint.ts';
import type { Features, Frame } from '../features/extract-features.ts';
import { findWord, projectDescriptor, splitRows, VECTOR_LENGTH, type Vocabulary } from './vocabulary.ts';

const CODE_OFFSET = 2;
const COMPONENTS_PER_INTEGER = 8;
/** Lengths and offsets count 32-bit integers. */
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

// For each byte of a code and each of its values, the squared distance to the query in those two
// components. One table per thread: the compiler can then drop most bounds checks from the hottest loop.
const distanceTable = new Float32Array((VECTOR_LENGTH / 2) * LEVEL_COUNT ** 2);
const componentDistances = new Float64Array(VECTOR_LENGTH * LEVEL_COUNT);

/** Sets the vector from which `measureRecordDistance` measures. */
export function setQueryVector({ deviations }: Vocabulary, vector: Float32Array): void {
  for (let index = 0; index < componentDistances.length; index++) {
    const component = index >> 4;
    const levelValue = ((index & 15) + 0.5 - LEVEL_COUNT / 2) * LEVEL_STEP * deviations[component]!;
    componentDistances[index] = (vector[component]! - levelValue) ** 2;
  }
  for (let row = 0; row < distanceTable.length / LEVEL_COUNT; row++) {
    const lowOffset = (row >> 4) * 2 * LEVEL_COUNT;
    const highDistance = componentDistances[lowOffset + LEVEL_COUNT + (row & 15)]!;
    for (let low = 0; low < LEVEL_COUNT; low++) {
      distanceTable[row * LEVEL_COUNT + low] = highDistance + componentDistances[lowOffset + low]!;
    }
  }
}

function sumByteDistances(code: number, tableOffset: number): number {
  return (
    distanceTable[tableOffset + (code & 0xff)]! +
    distanceTable[tableOffset + 256 + ((code >> 8) & 0xff)]! +
    (distanceTable[tableOffset + 512 + ((code >> 16) & 0xff)]! +
      distanceTable[tableOffset + 768 + ((code >> 24) & 0xff)]!)
  );
}

/** The squared distance from the query vector to a record, whose code is five integers long. */
export function measureRecordDistance(records: Int32Array, offset: number): number {
  const start = offset + CODE_OFFSET;
  return (
    sumByteDistances(records[start]!, 0) +
    sumByteDistances(records[start + 1]!, 1024) +
    (sumByteDistances(records[start + 2]!, 2048) + sumByteDistances(records[start + 3]!, 3072)) +
    sumByteDistances(records[start + 4]!, 4096)
  );
}
