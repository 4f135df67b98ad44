// What moderation needs to know about one kind of reportable thing.
import type { Executor, Transaction } from '../../db/database.ts';
import type { ReportDecision } from './tables.ts';

export interface Target {
  id: string;
  title: string;
  text: string;
  imageUrl: string | null;
  /** An app link that a moderator can open. */
  path: string | null;
  /** The collector who is responsible for it, and whom "suspend" applies to. */
  ownerId: string | null;
  /** For a private target, the only collectors who may report it. */
  reporterIds?: string[];
  /** The decisions of `effects` that its current state allows. */
  decisions: ReportDecision[];
}

export type TargetEffect = (transaction: Transaction, target: Target, now: Date) => Promise<unknown>;

export interface TargetHandler {
  /** Leaves out the ids that do not exist. */
  loadTargets: (executor: Executor, ids: string[]) => Promise<Target[]>;
  onReport?: TargetEffect;
  effects: Partial<Record<ReportDecision, TargetEffect>>;
}
