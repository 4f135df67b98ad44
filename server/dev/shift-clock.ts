// Lets sample data be created in the past, through the server's own operations.
import { addMilliseconds } from '../src/clock.ts';
import type { Dependencies } from '../src/dependencies.ts';

export function shiftClock(dependencies: Dependencies, ageMs: number): Dependencies {
  return { ...dependencies, clock: { now: () => addMilliseconds(dependencies.clock.now(), -ageMs) } };
}
