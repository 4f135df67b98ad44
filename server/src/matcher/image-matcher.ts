// The real matcher: keeps the index current, and runs each scan's stages in worker threads.
import pLimit from 'p-limit';
import type { FeatureStore } from './feature-store.ts';
import { loadIndex, type CatalogIndex } from './load-index.ts';
import { MatcherBusyError, type Matcher } from './matcher.ts';
import { scoreMatches, type VerifiedImage } from './verify/score-matches.ts';
import type { WorkerPool } from './worker-pool.ts';

/** Running and queued together. At under a second each, no scan waits more than a few seconds. */
export const SCANS_PER_THREAD = 6;

export interface ImageMatcher extends Matcher {
  /** Loads whatever the store has gained. Every scan does this first. */
  refreshIndex(): Promise<CatalogIndex | null>;
  /** The stages of a scan before scoring. */
  collectEvidence(photo: Uint8Array): Promise<VerifiedImage[]>;
}

/** Call `refreshIndex` once to make it ready. Closing it closes `pool`. */
export function createImageMatcher(store: FeatureStore, pool: WorkerPool): ImageMatcher {
  const runExclusively = pLimit(1);
  let currentIndex: CatalogIndex | null = null;
  let isLoaded = false;
  let scanCount = 0;

  const refreshIndex = () =>
    runExclusively(async () => {
      currentIndex = await loadIndex(store, currentIndex);
      isLoaded = true;
      return currentIndex;
    });

  async function collectEvidence(photo: Uint8Array): Promise<VerifiedImage[]> {
    const index = await refreshIndex();
    if (!index) return [];
    const { rgbImage, candidates } = await pool.run('shortlistPhoto', { photo, index });
    const templates = await store.readTemplates(candidates.map((candidate) => candidate.imageId));
    return pool.run('verifyCandidates', {
      rgbImage,
      candidates: candidates.flatMap((candidate) => {
        const stored = templates.find(({ id }) => id === candidate.imageId);
        return stored ? { ...candidate, ...stored } : [];
      }),
    });
  }

  return {
    refreshIndex,
    collectEvidence,
    isReady: () => isLoaded,
    async findMatches(photo) {
      const maximumScanCount = SCANS_PER_THREAD * pool.threadCount;
      if (!isLoaded) throw new MatcherBusyError('The index is still loading');
      if (scanCount >= maximumScanCount)
        throw new MatcherBusyError(`The queue is at its limit of ${maximumScanCount} scans`);
      scanCount++;
      try {
        return scoreMatches(await collectEvidence(photo));
      } finally {
        scanCount--;
      }
    },
    close: () => pool.close(),
  };
}
