interface WritableStore {
  onWrite: ((path: string) => void) | undefined;
}

/**
 * Lets `allowedWriteCount` writes to `stores` succeed and fails all later ones, as a full disk or
 * a terminated process does. Returns the function that makes writes succeed again.
 */
export function failWrites(stores: WritableStore[], allowedWriteCount = 0): () => void {
  let writeCount = 0;
  for (const store of stores) {
    store.onWrite = path => {
      if (writeCount++ >= allowedWriteCount) throw new Error(`ENOSPC: ${path}`);
    };
  }
  return () => {
    for (const store of stores) store.onWrite = undefined;
  };
}
