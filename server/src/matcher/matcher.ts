// What the rest of the server needs from image matching.

export interface Match {
  pinId: string;
  /** From 0 to 1. From 0.8 a match is nearly always right, and from 0.6 more often than not. */
  score: number;
}

export interface Matcher {
  /** False until the index has been loaded. */
  isReady(): boolean;
  /** Lists each pin once, best first. Rejects with MatcherBusyError when the photo cannot be queued. */
  findMatches(photo: Uint8Array): Promise<Match[]>;
  close(): Promise<void>;
}

export class MatcherBusyError extends Error {}
