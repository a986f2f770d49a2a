/** Memoises `compute` by the identity of its argument. */
export function cacheByKey<Key extends object, Value>(compute: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const cachedValue = values.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    values.set(key, value);
    return value;
  };
}

/** Memoises the last result of `compute`, for an argument that seldom changes. */
export function cacheLastResult<Value>(compute: (text: string) => Value) {
  let last: { text: string; value: Value } | undefined;
  return (text: string): Value => {
    if (last?.text !== text) last = { text, value: compute(text) };
    return last.value;
  };
}
