// Tasks for testing the worker pool: an empty input ends the worker's thread.
export function createVocabulary(descriptors) {
  if (descriptors.length === 0) process.exit(1);
  return Uint8Array.of(descriptors.length);
}

export default createVocabulary;
