import type { WritingRequest, WrittenPost } from '../domain/writing/writingRequest';

export interface WritingEngine {
  /** Rejects when `signal` aborts or when no post can be written for `request`. */
  writePost(request: WritingRequest, signal?: AbortSignal): Promise<WrittenPost>;
}
