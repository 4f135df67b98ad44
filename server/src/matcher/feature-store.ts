// Where the matcher reads the catalog's stored features from.

/** Raise this whenever a change makes stored vocabularies, records or templates incompatible. */
export const FEATURE_VERSION = 1;

/** Image ids are positive, and a new image gets a higher id than every earlier one. */
export interface IndexRevision {
  vocabularyId: number;
  lastImageId: number;
}

export interface FeatureStore {
  /** Null while nothing has been indexed. */
  readRevision(): Promise<IndexRevision | null>;
  readVocabulary(vocabularyId: number): Promise<Uint8Array>;
  /** Up to `limit` of the revision's images after `afterImageId`, in ascending order of id. */
  readRecords(
    revision: IndexRevision,
    afterImageId: number,
    limit: number,
  ): Promise<{ id: number; records: Uint8Array }[]>;
  /** Leaves out the images that have been deleted. */
  readTemplates(imageIds: number[]): Promise<{ id: number; pinId: string; template: Uint8Array }[]>;
}
