/** Never resolves, and rejects when `signal` aborts. */
export function waitUntilAborted(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('The operation was aborted'));
    if (signal.aborted) rejectAsAborted();
    else signal.addEventListener('abort', rejectAsAborted);
  });
}
