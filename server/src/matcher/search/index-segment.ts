// An immutable part of the inverted index. It lives in shared memory, so all workers read one copy.
import { setImmediate } from 'node:timers/promises';
import { RECORD_LENGTH } from './feature-records.ts';
import { WORD_COUNT } from './vocabulary.ts';

const IMAGES_PER_YIELD = 100;

export interface IndexSegment {
  /** Word `w` owns `postings` from `wordOffsets[w]` up to `wordOffsets[w + 1]`. */
  wordOffsets: Int32Array;
  /** Feature records, sorted by word, whose key is the id of their image. */
  postings: Int32Array;
}

function allocateShared(length: number): Int32Array {
  return new Int32Array(new SharedArrayBuffer(length * Int32Array.BYTES_PER_ELEMENT));
}

/** A counting sort of the images' records by word. Yields to the event loop, so that requests are served meanwhile. */
export async function buildIndexSegment(
  images: { id: number; records: Int32Array }[],
): Promise<IndexSegment> {
  const wordOffsets = allocateShared(WORD_COUNT + 1);
  for (const { records } of images) {
    for (let offset = 0; offset < records.length; offset += RECORD_LENGTH) {
      wordOffsets[records[offset]! + 1]! += RECORD_LENGTH;
    }
  }
  for (let word = 0; word < WORD_COUNT; word++) wordOffsets[word + 1]! += wordOffsets[word]!;

  const postings = allocateShared(wordOffsets[WORD_COUNT]!);
  const nextOffsets = Int32Array.from(wordOffsets);
  for (const [index, { id, records }] of images.entries()) {
    if (index % IMAGES_PER_YIELD === 0) await setImmediate();
    for (let offset = 0; offset < records.length; offset += RECORD_LENGTH) {
      const word = records[offset]!;
      const target = nextOffsets[word]!;
      nextOffsets[word] = target + RECORD_LENGTH;
      postings[target] = id;
      for (let field = 1; field < RECORD_LENGTH; field++) postings[target + field] = records[offset + field]!;
    }
  }
  return { wordOffsets, postings };
}
