// The vocabulary, trained on the catalog: a PCA projection of the descriptors, and two codebooks that
// each quantise half of the projected vector. A word is a pair of centroids (an inverted multi-index).
import { covariance, EigenvalueDecomposition, Matrix } from 'ml-matrix';
import { DESCRIPTOR_LENGTH } from '../features/describe-keypoint.ts';
import { CENTROID_COUNT, findNearestCentroid, trainCentroids } from './k-means.ts';

export const VECTOR_LENGTH = 40;
/** The leading components that select the word; the others only refine distances. */
const WORD_COMPONENT_COUNT = 24;
export const WORD_COUNT = CENTROID_COUNT ** 2;
/** 0 keeps the components' variances and 1 equalises them; matching is best in between. */
const WHITENING = 0.5;
/** Keeps the projection finite when a tiny catalog has components without variance. */
const MINIMUM_VARIANCE = 1e-5;
const PCA_SAMPLE_COUNT = 8000;

export interface Vocabulary {
  mean: Float32Array;
  /** VECTOR_LENGTH rows of DESCRIPTOR_LENGTH weights, scaled so that the mean squared vector length is 1. */
  projection: Float32Array;
  /** The standard deviation of each projected component. */
  deviations: Float32Array;
  codebooks: Float32Array[];
}

export function splitRows(values: Float32Array, rowLength: number): Float32Array[] {
  return Array.from({ length: values.length / rowLength }, (_, row) =>
    values.subarray(row * rowLength, (row + 1) * rowLength),
  );
}

const centered = new Float64Array(DESCRIPTOR_LENGTH);

/** `values.length` is a multiple of 4. */
function computeDotProduct(values: Float64Array, weights: Float32Array, offset: number): number {
  let sum = 0;
  for (let index = 0; index < values.length; index += 4, offset += 4) {
    sum +=
      values[index]! * weights[offset]! +
      values[index + 1]! * weights[offset + 1]! +
      (values[index + 2]! * weights[offset + 2]! + values[index + 3]! * weights[offset + 3]!);
  }
  return sum;
}

/** Projects a descriptor to a unit vector. */
export function projectDescriptor(
  { mean, projection }: Pick<Vocabulary, 'mean' | 'projection'>,
  descriptor: Float32Array,
): Float32Array {
  for (let index = 0; index < centered.length; index++) centered[index] = descriptor[index]! - mean[index]!;
  const vector = new Float32Array(VECTOR_LENGTH);
  let squaredLength = 1e-12;
  for (let component = 0; component < vector.length; component++) {
    const sum = computeDotProduct(centered, projection, component * centered.length);
    vector[component] = sum;
    squaredLength += sum * sum;
  }
  const length = Math.sqrt(squaredLength);
  for (let component = 0; component < VECTOR_LENGTH; component++) vector[component]! /= length;
  return vector;
}

/** The even (`half` 0) or odd (`half` 1) leading components: both halves get a similar variance. */
export function selectHalf(vector: Float32Array, half: number): Float32Array {
  const components = new Float32Array(WORD_COMPONENT_COUNT / 2);
  for (let index = 0; index < components.length; index++) components[index] = vector[2 * index + half]!;
  return components;
}

export function findWord({ codebooks }: Vocabulary, vector: Float32Array): number {
  return codebooks.reduce(
    (word, codebook, half) => word * CENTROID_COUNT + findNearestCentroid(selectHalf(vector, half), codebook),
    0,
  );
}

function trainProjection(descriptors: Float32Array[]): Omit<Vocabulary, 'codebooks'> {
  const stride = Math.ceil(descriptors.length / PCA_SAMPLE_COUNT);
  const samples = new Matrix(descriptors.filter((_, index) => index % stride === 0));
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(covariance(samples), {
    assumeSymmetric: true,
  });
  // Eigenvalues are in ascending order.
  const columns = Array.from({ length: VECTOR_LENGTH }, (_, component) => DESCRIPTOR_LENGTH - 1 - component);
  const inputDeviations = columns.map((column) =>
    Math.sqrt(Math.max(realEigenvalues[column]!, MINIMUM_VARIANCE)),
  );
  const length = Math.hypot(...inputDeviations.map((deviation) => deviation ** (1 - WHITENING)));
  const gains = inputDeviations.map((deviation) => deviation ** -WHITENING / length);
  return {
    mean: Float32Array.from(samples.mean('column')),
    projection: Float32Array.from(
      columns.flatMap((column, component) =>
        eigenvectorMatrix.getColumn(column).map((weight) => weight * gains[component]!),
      ),
    ),
    deviations: Float32Array.from(inputDeviations, (deviation, component) => deviation * gains[component]!),
  };
}

/** `descriptors` has at least two entries. */
export function trainVocabulary(descriptors: Float32Array[]): Vocabulary {
  const pca = trainProjection(descriptors);
  const vectors = descriptors.map((descriptor) => projectDescriptor(pca, descriptor));
  const codebooks = [0, 1].map((half) => trainCentroids(vectors.map((vector) => selectHalf(vector, half))));
  return { ...pca, codebooks };
}
