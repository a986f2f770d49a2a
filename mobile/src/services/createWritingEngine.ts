import { BUNDLED_TAG_LIST } from '../data/generated/tagList';
import { checkReach } from '../domain/reach/checkReach';
import { composePost } from '../domain/writing/composePost';
import type { WritingRequest, WrittenPost } from '../domain/writing/writingRequest';
import type { WritingEngine } from './WritingEngine';

export const WRITING_TIMEOUT_MS = 12_000;

const localWritingEngine: WritingEngine = {
  writePost: async request => composePost(request),
};

/** Rejects on abort or timeout even if `engine` cannot be interrupted; a late result is discarded. */
function writeWithTimeout(
  engine: WritingEngine,
  request: WritingRequest,
  signal?: AbortSignal,
): Promise<WrittenPost> {
  if (signal?.aborted) return Promise.reject(new Error('writePost was aborted'));
  let removeListeners = () => {};
  return new Promise<WrittenPost>((resolve, reject) => {
    const handleAbort = () => reject(new Error('writePost was aborted'));
    const timer = setTimeout(
      () => reject(new Error(`writePost exceeded ${WRITING_TIMEOUT_MS} ms`)),
      WRITING_TIMEOUT_MS,
    );
    signal?.addEventListener('abort', handleAbort);
    removeListeners = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
    };
    engine.writePost(request, signal).then(resolve, reject);
  }).finally(() => removeListeners());
}

function isValidPost(
  post: WrittenPost,
  { network, format, language, tagList = BUNDLED_TAG_LIST }: WritingRequest,
): boolean {
  return (
    post.hook.trim() !== '' &&
    checkReach({ ...post, network, format, language }, { tagList }).issues.length === 0
  );
}

/**
 * `fallbackEngine` takes over when `systemEngine` is absent, fails, times out or returns an invalid
 * post, but not after the caller aborts.
 */
export function createWritingEngine(
  systemEngine: WritingEngine | null,
  fallbackEngine: WritingEngine = localWritingEngine,
): WritingEngine {
  return {
    async writePost(request, signal) {
      const systemPost =
        systemEngine && (await writeWithTimeout(systemEngine, request, signal).catch(() => null));
      if (systemPost && isValidPost(systemPost, request)) return systemPost;
      return writeWithTimeout(fallbackEngine, request, signal);
    },
  };
}
