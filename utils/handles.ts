// The rules for a collector's handle, and a first suggestion from their name.
import { LIMITS } from '../api/generatedLimits';
import { normalizeSearchText } from './searchText';

const { handleMinLength, handleMaxLength, handlePattern } = LIMITS;

export const HANDLE_HINT = `${handleMinLength}–${handleMaxLength} characters: a–z, 0–9 and _`;

/** Accepts a handle as people type or paste it: with capitals, spaces around it or a leading "@". */
export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

/** What is wrong with a normalised handle, in the collector's words, or undefined for a valid one. */
export function findHandleProblem(handle: string): string | undefined {
  if (handle !== '' && !new RegExp(handlePattern).test(handle)) return 'Use only a–z, 0–9 and _';
  if (handle.length < handleMinLength) return `Use at least ${handleMinLength} characters.`;
  if (handle.length > handleMaxLength) return `Use at most ${handleMaxLength} characters.`;
  return undefined;
}

export function deriveHandle(displayName: string): string {
  const words = normalizeSearchText(displayName).match(/[a-z0-9]+/g) ?? [];
  return words.join('_').slice(0, handleMaxLength);
}
