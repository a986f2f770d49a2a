import type { WritingEngine } from '../WritingEngine';

/** Android has none: the SDK of its system model sends usage metrics. iOS has its own file. */
export function createSystemWritingEngine(): WritingEngine | null {
  return null;
}
